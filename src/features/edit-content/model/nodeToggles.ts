import { TEXT_STYLES } from '@abstract/records/constants';
import type { TreeNode } from '@abstract/records/tree';
import type { NodeRecord } from '@abstract/records/types';
import {
  selectSelectedNodes,
  selectTopLevelNodes,
} from '@entities/editor/model/selectionSelectors';
import { mergeCommands } from '@entities/map/model/commands/combineCommands';
import { updateNode } from '@entities/map/model/commands/nodeCommands';
import { executeCommand } from '@entities/map/model/executeCommand';
import type { AppThunk, RootState } from '@shared/lib/store/types';

/** Turns a state on for every selected node, or off when they all have it. */
function createToggle(
  isOn: (record: NodeRecord) => unknown,
  createPatch: (turnsOn: boolean, record: NodeRecord) => Partial<NodeRecord>,
  selectNodes: (state: RootState) => TreeNode[] = selectSelectedNodes,
) {
  const isEnabled = (state: RootState) => selectNodes(state).length > 0;
  const isChecked = (state: RootState) =>
    isEnabled(state) && selectNodes(state).every(({ record }) => isOn(record));
  const thunk: AppThunk = (dispatch, getState) => {
    const turnsOn = !isChecked(getState());
    const commands = selectNodes(getState()).map(({ id, record }) =>
      updateNode(id, createPatch(turnsOn, record)),
    );
    dispatch(executeCommand(mergeCommands(commands)));
  };
  return { isEnabled, isChecked, thunk };
}

export const TASK_TOGGLE = createToggle(
  ({ taskState }) => taskState,
  (turnsOn, { taskState = 'open' }) => ({
    taskState: turnsOn ? taskState : undefined,
  }),
);

export const DONE_TOGGLE = createToggle(
  ({ taskState }) => taskState === 'done',
  turnsOn => ({ taskState: turnsOn ? 'done' : 'open' }),
  state => selectSelectedNodes(state).filter(({ record }) => record.taskState),
);

export const BOUNDARY_TOGGLE = createToggle(
  ({ hasBoundary }) => hasBoundary,
  hasBoundary => ({ hasBoundary }),
  selectTopLevelNodes,
);

export const NUMBERING_TOGGLE = createToggle(
  ({ hasNumberedChildren }) => hasNumberedChildren,
  hasNumberedChildren => ({ hasNumberedChildren }),
  state =>
    selectSelectedNodes(state).filter(
      node => node.descendantCount > 0 || node.record.hasNumberedChildren,
    ),
);

export function createTextStyleToggle(style: (typeof TEXT_STYLES)[number]) {
  return createToggle(
    ({ textStyles }) => textStyles?.includes(style),
    (turnsOn, { textStyles }) => ({
      textStyles: TEXT_STYLES.filter(other =>
        other === style ? turnsOn : textStyles?.includes(other),
      ),
    }),
  );
}
