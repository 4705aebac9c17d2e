import { addVector } from '@entities/scene/lib/geometry/points';
import { getDistanceToRect } from '@entities/scene/lib/geometry/rects';
import { listHiddenTexts } from '@entities/scene/testing/listHiddenTexts';
import { decorateSelectedNode } from '@features/decorate-node/model/decorateSelectedNode';
import { dropDecoration } from '@features/decorate-node/model/placementThunks';

import { createEditorHarness } from '../../../testing/createEditorHarness';

async function decorateNode(text, tool) {
  const editor = await createEditorHarness('Root(A(A1(X) A2(Y) A3(Z)))');
  editor.selectNode(text);
  editor.setTool(tool);
  editor.store.dispatch(decorateSelectedNode());
  return editor;
}

it('adds a sticker to the selected node inline, until it is dragged to the paper', async () => {
  const { store, getScene, getId } = await decorateNode('A2', {
    kind: 'sticker',
    stickerId: 'star',
  });
  const [{ id, record, position }] = getScene().decorations;
  expect(record).toMatchObject({ nodeId: getId('A2'), isInline: true });

  store.dispatch(
    dropDecoration(getScene(), id, addVector(position, { x: 0, y: 300 })),
  );

  expect(getScene().decorations[0].record).not.toHaveProperty('isInline');
});

it.each(['Root', 'A2', 'Y'])(
  'adds a note next to the selected node %s',
  async text => {
    const scene = (await decorateNode(text, { kind: 'note' })).getScene();
    const [{ node, position }] = scene.decorations;

    expect(node.treeNode.record.text).toBe(text);
    expect(getDistanceToRect(position, node)).toBeLessThan(80);
    expect(listHiddenTexts(scene)).toEqual([]);
  },
);
