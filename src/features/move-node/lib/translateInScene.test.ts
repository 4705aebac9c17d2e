import { selectionActions } from '@entities/editor/model/selectionSlice';
import { addDecoration } from '@entities/map/model/commands/decorationCommands';
import { createEditorHarness } from '@widgets/map-canvas/testing/createEditorHarness';

import { dropNode, translateSelection } from '../model/moveThunks';

it.each(['A1', 'A2'])(
  'leaves %s at the drop position when the space of a note is freed',
  async text => {
    const { store, runCommand, getId, getPoint } =
      await createEditorHarness('Root(A(A1 A2) B C)');
    runCommand(
      addDecoration({
        id: 'note',
        kind: 'note',
        color: 'yellow',
        text: 'Note',
        nodeId: getId('A1'),
        dx: 0,
        dy: 70,
      }),
    );
    const expectedPoint = getPoint(text, 300, 20);

    store.dispatch(dropNode(getId(text), null, { x: 300, y: 20 }));

    expect(getPoint(text)).toEqual(expectedPoint);
  },
);

it('takes a selected inline sticker off the label of an unselected node', async () => {
  const { store, runCommand, getId, getDocument } =
    await createEditorHarness('Root(A B)');
  runCommand(
    addDecoration({
      id: 'sticker',
      kind: 'sticker',
      stickerId: 'star',
      color: 'ink',
      isInline: true,
      nodeId: getId('A'),
      dx: 0,
      dy: 0,
    }),
  );
  store.dispatch(
    selectionActions.setElements([
      { kind: 'node', id: getId('B') },
      { kind: 'decoration', id: 'sticker' },
    ]),
  );

  store.dispatch(translateSelection({ x: 0, y: 200 }));

  const sticker = getDocument().decorations.get('sticker');
  expect(sticker.isInline).toBeUndefined();
  expect(sticker.dy).toBeGreaterThan(180);
});
