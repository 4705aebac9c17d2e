import type { TranslationKey } from '@shared/lib/i18n/i18n';

export type Shortcut = {
  groupLabel: TranslationKey;
  label: TranslationKey;
  keys: string[];
};

/** Listed with the shortcuts, but handled by an input, the pointer or the active tool. */
export const INPUT_SHORTCUTS: Shortcut[] = [
  {
    groupLabel: 'canvas:shortcuts.groups.selection',
    label: 'canvas:shortcuts.actions.toggleByClick',
    keys: ['Mod'],
  },
  {
    groupLabel: 'canvas:shortcuts.groups.selection',
    label: 'canvas:shortcuts.actions.extendByPointer',
    keys: ['Shift'],
  },
  {
    groupLabel: 'canvas:shortcuts.groups.typing',
    label: 'canvas:shortcuts.actions.lineBreak',
    keys: ['Shift+Enter'],
  },
  {
    groupLabel: 'canvas:shortcuts.groups.tools',
    label: 'canvas:shortcuts.actions.focusTools',
    keys: ['Shift+Tab'],
  },
  {
    groupLabel: 'canvas:shortcuts.groups.tools',
    label: 'canvas:shortcuts.actions.applyTool',
    keys: ['Enter'],
  },
  {
    groupLabel: 'canvas:shortcuts.groups.tools',
    label: 'canvas:shortcuts.actions.moveDecoration',
    keys: ['ArrowLeft', 'ArrowUp', 'ArrowDown', 'ArrowRight'],
  },
];
