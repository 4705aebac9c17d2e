import {
  Feather,
  type FeatherIconName,
} from '@react-native-vector-icons/feather/static';

type Props = { name: FeatherIconName; size: number; color: string };

export function IconGlyph({ name, size, color }: Props) {
  return (
    <Feather
      aria-hidden
      name={name}
      size={size}
      color={color}
      style={{ width: size, height: size, lineHeight: size, flexShrink: 0 }}
    />
  );
}
