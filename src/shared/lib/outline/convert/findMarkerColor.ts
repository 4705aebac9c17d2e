import type { MarkerColor } from '@abstract/records/types';
import { MARKER_COLOR_VALUES } from '@shared/config/mapColors';

/** Each marker's upper hue in degrees, and the CSS colour names nearest to it. */
const HUE_RANGES: [color: MarkerColor, maxHue: number, names: RegExp][] = [
  ['red', 15, /red|crimson|tomato|salmon|maroon|firebrick/],
  ['orange', 41, /orange|coral|peach/],
  ['yellow', 66, /yellow|gold|khaki|lemon/],
  ['lime', 100, /lime|chartreuse|olive/],
  ['green', 160, /green/],
  ['teal', 188, /teal|cyan|aqua|turquoise/],
  ['sky', 212, /sky|lightblue/],
  ['blue', 248, /blue|navy/],
  ['violet', 295, /violet|purple|indigo|lavender|plum|orchid/],
  ['pink', 346, /pink|magenta|fuchsia|rose/],
];
const NEUTRAL_NAME_PATTERN = /^$|none|transparent|black|white|gr[ae]y|silver/;
/** The difference between the channels, out of 255, below which a colour is grey. */
const MIN_CHROMA = 32;
const MAX_BROWN_CHANNEL = 180;

function findNearestMarker(red = 0, green = 0, blue = 0): MarkerColor | null {
  const maxChannel = Math.max(red, green, blue);
  if (maxChannel - Math.min(red, green, blue) < MIN_CHROMA) {
    return null;
  }
  const angle = Math.atan2(
    Math.sqrt(3) * (green - blue),
    2 * red - green - blue,
  );
  const hue = ((angle * 180) / Math.PI + 360) % 360;
  const color = HUE_RANGES.find(([, maxHue]) => hue < maxHue)?.[0] ?? 'red';
  return color === 'orange' && maxChannel <= MAX_BROWN_CHANNEL
    ? 'brown'
    : color;
}

/**
 * Returns the marker nearest in hue. `null` stands for no colour, which includes
 * the black, white and grey of default styles, and `undefined` for an unknown one.
 */
export function findMarkerColor(color = ''): MarkerColor | null | undefined {
  const name = color.toLowerCase();
  if (name === MARKER_COLOR_VALUES.gray.toLowerCase()) {
    return 'gray';
  }
  if (/^#(?:[\da-f]{3}|(?:[\da-f]{2}){3,4})$/.test(name)) {
    const digits = name.length === 4 ? name.replace(/\w/g, '$&$&') : name;
    const [red, green, blue, alpha] = (digits.match(/\w\w/g) ?? []).map(pair =>
      parseInt(pair, 16),
    );
    return alpha === 0 ? null : findNearestMarker(red, green, blue);
  }
  return NEUTRAL_NAME_PATTERN.test(name)
    ? null
    : HUE_RANGES.find(([, , names]) => names.test(name))?.[0];
}

/** Returns the first of a node's fill, line and text colours that is not neutral. */
export function selectSourceColor(
  ...colors: (string | undefined)[]
): string | undefined {
  return colors.find(color => findMarkerColor(color) !== null);
}
