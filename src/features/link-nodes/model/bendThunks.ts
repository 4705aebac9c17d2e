import { setControlOffset } from '@entities/map/model/commands/relationCommands';
import { selectTree } from '@entities/map/model/documentSlice';
import { executeCommand } from '@entities/map/model/executeCommand';
import { getControlOffset } from '@entities/scene/lib/layout/relations/routeBentRelation';
import { getScene } from '@entities/scene/model/getScene';
import type { AppThunk, RootState } from '@shared/lib/store/types';

import { changeBendDepth } from '../lib/bendRelation';
import { selectSelectedRelation } from './relationThunks';

export function selectIsSelectedRelationBent(state: RootState): boolean {
  const record = selectSelectedRelation(state);
  return Boolean(record && getControlOffset(record));
}

export function bendSelectedRelation(
  getDepth: (depth: number) => number,
): AppThunk {
  return (dispatch, getState, { fontStore }) => {
    const tree = selectTree(getState());
    const record = selectSelectedRelation(getState());
    const scene = tree && getScene(tree, fontStore);
    const relation = scene?.relations.find(({ id }) => id === record?.id);
    if (scene && relation) {
      dispatch(executeCommand(changeBendDepth(scene, relation, getDepth)));
    }
  };
}

export function resetSelectedBend(): AppThunk {
  return (dispatch, getState) => {
    const record = selectSelectedRelation(getState());
    if (record) {
      dispatch(executeCommand(setControlOffset(record.id)));
    }
  };
}
