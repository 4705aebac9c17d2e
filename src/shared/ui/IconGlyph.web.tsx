import glyphMap from '@react-native-vector-icons/feather/glyphmaps/Feather.json';

type Props = { name: keyof typeof glyphMap; size: number; color: string };

/**
 * The library's component calls `require('react-native')`, which keeps every
 * unused module of react-native-web in the entry chunk.
 */
export function IconGlyph({ name, size, color }: Props) {
  return (
    <div
      aria-hidden
      style={{
        position: 'relative',
        flexShrink: 0,
        width: size,
        height: size,
        font: `${size}px/1 Feather`,
        color,
        userSelect: 'none',
      }}
    >
      {String.fromCodePoint(glyphMap[name])}
    </div>
  );
}
