import { StyleSheet } from 'react-native';
import { Defs, Path, Pattern, Rect, Svg } from 'react-native-svg';

/** Light in both themes, since the ink of a map is dark. */
export function TransparencyGrid() {
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern
          id="transparency-grid"
          width={16}
          height={16}
          patternUnits="userSpaceOnUse"
        >
          <Rect width={16} height={16} fill="#FFFFFF" />
          <Path d="M0 0h8v16h8V8H0z" fill="#E9EAEE" />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#transparency-grid)" />
    </Svg>
  );
}
