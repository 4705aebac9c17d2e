import { setMapStyle } from '@entities/map/model/commands/mapCommands';

import { createEditorHarness } from '../testing/createEditorHarness';

it.each([
  ['A', 'ArrowDown', 'A1'],
  ['A1', 'ArrowDown', 'A2'],
  ['A2', 'ArrowUp', 'A1'],
  ['A1', 'ArrowUp', 'A'],
  ['A2', 'ArrowRight', 'B1'],
])(
  'in stacked leaves, moves from %s with %s to %s',
  async (text, key, expectedText) => {
    const editor = await createEditorHarness('Root(A(A1 A2 A3) B(B1 B2))');
    editor.runCommand(setMapStyle({ layout: 'down', branchStyle: 'marker' }));
    editor.selectNode(text);

    editor.pressKey(key);

    expect(editor.getSelectedText()).toBe(expectedText);
  },
);
