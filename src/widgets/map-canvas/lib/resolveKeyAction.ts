import type { Point } from '@entities/scene/model/types';

export type KeyPress = {
  key: string;
  code: string;
  altKey: boolean;
  ctrlKey: boolean;
  metaKey: boolean;
  shiftKey: boolean;
};

/** `control` and `field` are buttons and text fields outside the canvas. */
export type FocusScope = 'canvas' | 'control' | 'field';

export type KeyContext = {
  mode: 'idle' | 'editing' | 'study' | 'outline';
  focusScope: FocusScope;
  hasSelection: boolean;
};

export type SimpleKeyAction =
  | 'addChild'
  | 'activateSelection'
  | 'editText'
  | 'replaceText'
  | 'finishText'
  | 'deleteSelection'
  | 'toggleCollapse'
  | 'moveBackward'
  | 'moveForward'
  | 'selectPreviousAttachment'
  | 'selectNextAttachment'
  | 'undo'
  | 'redo'
  | 'openFind'
  | 'openExport'
  | 'openShortcuts'
  | 'fitMap'
  | 'dismiss'
  | 'revealNext'
  | 'coverLast';

type KeyAction =
  | SimpleKeyAction
  | { kind: 'navigate'; direction: Point }
  | { kind: 'zoom'; direction: -1 | 1 };

type KeyTable = Partial<Record<string, KeyAction>>;

const GLOBAL_KEYS: KeyTable = { F1: 'openShortcuts', 'Mod+f': 'openFind' };
const VIEW_KEYS: KeyTable = {
  Escape: 'dismiss',
  'Mod+0': 'fitMap',
  'Mod+-': { kind: 'zoom', direction: -1 },
  'Mod+=': { kind: 'zoom', direction: 1 },
  'Mod++': { kind: 'zoom', direction: 1 },
};
const COMMAND_KEYS: KeyTable = {
  ...GLOBAL_KEYS,
  ...VIEW_KEYS,
  'Mod+z': 'undo',
  'Mod+Shift+z': 'redo',
  'Mod+y': 'redo',
};
const STUDY_VIEW_KEYS: KeyTable = { ...VIEW_KEYS, F1: 'openShortcuts' };

const KEY_TABLES: Record<
  KeyContext['mode'],
  Record<Exclude<FocusScope, 'field'>, KeyTable>
> = {
  idle: {
    control: COMMAND_KEYS,
    canvas: {
      ...COMMAND_KEYS,
      'Mod+e': 'openExport',
      Tab: 'addChild',
      Enter: 'activateSelection',
      F2: 'editText',
      ' ': 'editText',
      Delete: 'deleteSelection',
      Backspace: 'deleteSelection',
      'Mod+/': 'toggleCollapse',
      'Alt+ArrowUp': 'moveBackward',
      'Alt+ArrowDown': 'moveForward',
      PageUp: 'selectPreviousAttachment',
      PageDown: 'selectNextAttachment',
      ArrowUp: { kind: 'navigate', direction: { x: 0, y: -1 } },
      ArrowDown: { kind: 'navigate', direction: { x: 0, y: 1 } },
      ArrowLeft: { kind: 'navigate', direction: { x: -1, y: 0 } },
      ArrowRight: { kind: 'navigate', direction: { x: 1, y: 0 } },
    },
  },
  editing: {
    control: COMMAND_KEYS,
    canvas: { ...COMMAND_KEYS, Tab: 'addChild', Enter: 'finishText' },
  },
  study: {
    control: STUDY_VIEW_KEYS,
    canvas: {
      ...STUDY_VIEW_KEYS,
      ' ': 'revealNext',
      Enter: 'revealNext',
      ArrowRight: 'revealNext',
      PageDown: 'revealNext',
      ArrowLeft: 'coverLast',
      PageUp: 'coverLast',
    },
  },
  outline: { control: GLOBAL_KEYS, canvas: GLOBAL_KEYS },
};

const isCharacterKey = (key: string) => [...key].length === 1;

/** On a non-Latin layout, a letter key is identified by its position. */
function getLatinKey({ key, code }: KeyPress): string {
  return /^[ -~]+$/.test(key) ? key : (/^Key(.)$/.exec(code)?.[1] ?? key);
}

/** Ignores Shift on symbols and digits, which need it on some keyboard layouts. */
function formatKeyPress(keyPress: KeyPress) {
  const { altKey, ctrlKey, metaKey, shiftKey } = keyPress;
  const key = getLatinKey(keyPress);
  const isSymbol = isCharacterKey(key) && !/[a-z]/i.test(key);
  return [
    ctrlKey || metaKey ? 'Mod+' : '',
    altKey ? 'Alt+' : '',
    shiftKey && !isSymbol ? 'Shift+' : '',
    isCharacterKey(key) ? key.toLowerCase() : key,
  ].join('');
}

/** Windows reports AltGr as Ctrl+Alt. */
function isTypedCharacter({ key, altKey, ctrlKey, metaKey }: KeyPress) {
  return isCharacterKey(key) && !metaKey && ctrlKey === altKey;
}

/** Returns `null` for a key that keeps its default behaviour. */
export function resolveKeyAction(
  keyPress: KeyPress,
  { mode, focusScope, hasSelection }: KeyContext,
): KeyAction | null {
  const table =
    focusScope === 'field' ? GLOBAL_KEYS : KEY_TABLES[mode][focusScope];
  const action = table[formatKeyPress(keyPress)] ?? null;
  if (mode !== 'idle' || focusScope !== 'canvas') {
    return action;
  }
  if (!hasSelection) {
    return action === 'addChild' ? null : action;
  }
  return action ?? (isTypedCharacter(keyPress) ? 'replaceText' : null);
}
