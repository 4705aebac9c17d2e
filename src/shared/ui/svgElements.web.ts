// DOM elements keep react-native-svg out of the entry chunk. They accept only
// the props that are also SVG attributes.
export const G = 'g';
export const Path = 'path';
export const Rect = 'rect';
export const Svg = 'svg';
