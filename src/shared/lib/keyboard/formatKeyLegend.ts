import { hasAppleKeyboard } from './hasAppleKeyboard';

type Legends = Partial<Record<string, string>>;

const LEGENDS: Legends = {
  Mod: 'Ctrl',
  Escape: 'Esc',
  PageUp: 'PgUp',
  PageDown: 'PgDn',
  ArrowLeft: '←',
  ArrowUp: '↑',
  ArrowDown: '↓',
  ArrowRight: '→',
  '-': '−',
};
const APPLE_LEGENDS: Legends = { ...LEGENDS, Mod: '⌘', Alt: '⌥', Shift: '⇧' };

/** Returns `combination` as this device's keyboard labels it: `Ctrl+Z` or `⌘Z`. */
export function formatKeyLegend(combination: string): string {
  const isApple = hasAppleKeyboard();
  return combination
    .split(/\+(?=.)/)
    .map(
      key =>
        (isApple ? APPLE_LEGENDS : LEGENDS)[key] ??
        (key.length === 1 ? key.toUpperCase() : key),
    )
    .join(isApple ? '' : '+');
}
