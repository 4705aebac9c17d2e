import type { Scene } from '@entities/scene/lib/layout/types';
import { getScene } from '@entities/scene/model/getScene';
import { selectCanvasTree } from '@features/study-map/model/selectCanvasTree';
import type { AppThunk } from '@shared/lib/store/types';

/** For event handlers, which can run before React has rendered the last edit. */
export function readScene(): AppThunk<Scene | null> {
  return (_dispatch, getState, { fontStore }) => {
    const tree = selectCanvasTree(getState());
    return tree && getScene(tree, fontStore);
  };
}
