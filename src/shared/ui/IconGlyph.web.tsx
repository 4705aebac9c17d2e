import glyphMap from '@react-native-vector-icons/feather/glyphmaps/Feather.json';
import { StyleSheet, Text, type TextProps } from 'react-native';

type Props = TextProps & {
  name: keyof typeof glyphMap;
  size: number;
  color: string;
};

/**
 * The library's component calls `require('react-native')`, which keeps every
 * unused module of react-native-web in the entry chunk.
 */
export function IconGlyph({ name, size, color, style, ...textProps }: Props) {
  return (
    <Text
      {...textProps}
      style={[styles.glyph, { fontSize: size, color }, style]}
    >
      {String.fromCodePoint(glyphMap[name])}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: {
    fontFamily: 'Feather',
    fontStyle: 'normal',
    fontWeight: 'normal',
    userSelect: 'none',
  },
});
