export type KeyPress = {
  key: string;
  code: string;
  altKey: boolean;
  ctrlKey: boolean;
  metaKey: boolean;
  shiftKey: boolean;
};

const SYMBOLS_BY_CODE: Partial<Record<string, string>> = {
  Slash: '/',
  Minus: '-',
  Equal: '=',
};

const isCharacterKey = (key: string) => [...key].length === 1;

/**
 * On a non-Latin layout, a key is identified by its position on the US layout.
 * Russian and Hebrew layouts have a full stop at the position of the slash.
 */
function getLatinKey({ key, code }: KeyPress): string {
  if (/^[ -~]+$/.test(key) && !(key === '.' && code === 'Slash')) {
    return key;
  }
  return /^(?:Key|Digit)(.)$/.exec(code)?.[1] ?? SYMBOLS_BY_CODE[code] ?? key;
}

/**
 * Returns a key combination such as `Mod+Alt+Shift+z`. Ignores Shift on symbols
 * and digits, which need it on some keyboard layouts.
 */
export function formatKeyPress(keyPress: KeyPress): string {
  const { altKey, ctrlKey, metaKey, shiftKey } = keyPress;
  const key = getLatinKey(keyPress);
  const isSymbol = isCharacterKey(key) && !/[a-z]/i.test(key);
  return [
    ctrlKey || metaKey ? 'Mod+' : '',
    altKey ? 'Alt+' : '',
    shiftKey && !isSymbol ? 'Shift+' : '',
    isCharacterKey(key) ? key.toLowerCase().replace(' ', 'Space') : key,
  ].join('');
}

/** Windows reports AltGr as Ctrl+Alt. */
export function isTypedCharacter({
  key,
  altKey,
  ctrlKey,
  metaKey,
}: KeyPress): boolean {
  return isCharacterKey(key) && !metaKey && ctrlKey === altKey;
}
