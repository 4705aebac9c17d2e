import { selectionActions } from '@entities/editor/model/selectionSlice';
import { undoEdit } from '@entities/map/model/history/historyThunks';
import { createTypingHarness } from '@widgets/map-canvas/testing/createTypingHarness';

import { pickRelationEnd, startEndMove } from './relationThunks';

const listEnds = editor =>
  editor
    .getTree()
    .relations.map(({ fromNodeId, toNodeId }) => [fromNodeId, toNodeId]);

it('takes a new source after an undo deletes the first', async () => {
  const editor = await createTypingHarness('R(A B)');
  const nodeIds = ['A', 'B'].map(editor.getId);
  editor.addNode('R', 'C');
  editor.dispatch(pickRelationEnd(editor.getId('C')));
  editor.dispatch(undoEdit());

  nodeIds.forEach(id => editor.dispatch(pickRelationEnd(id)));
  expect(listEnds(editor)).toEqual([nodeIds]);
});

it('adds a relation after an undo deletes the one whose end was moved', async () => {
  const editor = await createTypingHarness('R(A B C)');
  editor.addArrow('A', 'B');
  editor.dispatch(selectionActions.setElement({ kind: 'relation', id: 'A-B' }));
  editor.dispatch(startEndMove('to'));
  editor.dispatch(undoEdit());

  editor.dispatch(pickRelationEnd(editor.getId('C')));
  expect(listEnds(editor)).toEqual([['A', 'C'].map(editor.getId)]);
});
