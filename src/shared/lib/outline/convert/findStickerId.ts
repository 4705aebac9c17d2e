import { FREE_STICKER_IDS } from '@abstract/records/constants';

type FreeStickerId = (typeof FREE_STICKER_IDS)[number];

/** Matches the words of an icon name, such as `button ok` or `star red`. */
const ICON_PATTERNS: Record<FreeStickerId, RegExp> = {
  // FreeMind's star is named bookmark, and its exclamation mark yes.
  star: /\bstar\b|^bookmark$/,
  heart: /\bheart\b/,
  check: /\b(?:check|checkmark|tick|ok|symbol right)\b/,
  cross: /\b(?:cross|cancel|wrong|xmark)\b/,
  question: /\b(?:question|help\b)/,
  exclamation: /\b(?:exclam|warning|alert|important)|^yes$/,
  lightBulb: /\b(?:idea|lightbulb|bulb)\b/,
  flag: /\bflag\b/,
  smile: /\b(?:smile|happy|laugh|ksmiletris)\b/,
  clock: /\b(?:clock|alarm)/,
};

export function findStickerId(iconName: string): FreeStickerId | undefined {
  const words = iconName
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/[\W_]+/g, ' ')
    .toLowerCase();
  return FREE_STICKER_IDS.find(id => ICON_PATTERNS[id].test(words));
}
