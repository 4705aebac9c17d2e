/** Each shortcut is a translation key followed by the legends of its keys. */
export const SHORTCUT_GROUPS = [
  {
    name: 'nodes',
    shortcuts: [
      ['addChild', 'Tab'],
      ['addSibling', 'Enter'],
      ['editText', 'F2'],
      ['navigate', '←', '↑', '↓', '→'],
      ['reorder', 'Alt', '↑ ↓'],
      ['toggleCollapse', 'Ctrl', '/'],
      ['deleteSelection', 'Delete'],
      ['clipboard', 'Ctrl', 'C / X / V'],
    ],
  },
  {
    name: 'typing',
    shortcuts: [
      ['finishText', 'Enter / Esc'],
      ['finishAndAddChild', 'Tab'],
      ['lineBreak', 'Shift', 'Enter'],
    ],
  },
  {
    name: 'tools',
    shortcuts: [
      ['focusTools', 'Shift', 'Tab'],
      ['applyTool', 'Enter'],
      ['selectAttachment', 'PgUp / PgDn'],
      ['moveDecoration', '←', '↑', '↓', '→'],
      ['dismiss', 'Esc'],
    ],
  },
  {
    name: 'map',
    shortcuts: [
      ['undo', 'Ctrl', 'Z'],
      ['redo', 'Ctrl', 'Shift', 'Z'],
      ['openFind', 'Ctrl', 'F'],
      ['openExport', 'Ctrl', 'E'],
      ['zoom', 'Ctrl', '+ / −'],
      ['fitMap', 'Ctrl', '0'],
      ['revealNext', 'Space'],
      ['openShortcuts', 'F1'],
    ],
  },
] as const;
