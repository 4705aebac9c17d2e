import { getScene } from '@entities/scene/model/getScene';
import type { Scene } from '@entities/scene/model/types';
import { selectCanvasTree } from '@features/study-map/model/selectCanvasTree';
import type { RootState } from '@shared/lib/store/types';

/** For event handlers, which can run before React has rendered the last edit. */
export function selectScene(state: RootState): Scene | null {
  const tree = selectCanvasTree(state);
  return tree && getScene(tree);
}
