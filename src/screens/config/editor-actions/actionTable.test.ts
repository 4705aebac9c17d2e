import {
  selectAllKeys,
  selectHandledKeys,
  selectIsActionAvailable,
} from '@entities/editor/model/actions/actionSelectors';
import { editorActions } from '@entities/editor/model/editorSlice';
import { editSelection } from '@features/edit-node/model/textEditThunks';
import { listMenuActions } from '@widgets/action-menus/model/listMenuActions';
import { createEditorHarness } from '@widgets/map-canvas/testing/createEditorHarness';

import { ACTION_TABLE } from './actionTable';

const actions = Object.values(ACTION_TABLE);

async function createState(action = editorActions.resetTool()) {
  const editor = await createEditorHarness('R(A(A1) B)');
  editor.selectNode('A');
  editor.dispatch(action);
  return editor.getState();
}

it.each([
  ['canvas', undefined],
  ['typing', editSelection()],
  ['outline', editorActions.setOutlineOpen(true)],
  ['study', editorActions.startStudy()],
])('gives no key two actions in mode %s', async (_mode, modeAction) => {
  const state = await createState(modeAction);

  const keys = actions
    .filter(action => selectIsActionAvailable(state, action))
    .flatMap(action => selectHandledKeys(state, action));

  expect(keys).toContain('Mod+k');
  expect(keys).toEqual([...new Set(keys)]);
});

it('writes every key in the form that formatKeyPress returns', async () => {
  const state = await createState();

  for (const key of actions.flatMap(action => selectAllKeys(state, action))) {
    expect(key).toMatch(
      /^(Mod\+)?(Alt\+)?((Shift\+)?([a-z]|[A-Z]\w+)|[^A-Za-z ])$/,
    );
  }
});

it('lists no editing action in the menu of study mode', async () => {
  const state = await createState(editorActions.startStudy());

  const ids = listMenuActions(state, ACTION_TABLE, 'map').flatMap(section =>
    section.actions.map(({ id }) => id),
  );

  expect(ids).toContain('fit');
  expect(ids).not.toContain('resetOffsets');
});
