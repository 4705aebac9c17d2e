import { selectSelectedNodes } from '@entities/editor/model/selectionSelectors';
import type { RootState } from '@shared/lib/store/types';

/** For an action on every selected node, where `primaryElement` may be a decoration. */
export const selectIncludesNode = (state: RootState) =>
  selectSelectedNodes(state).length > 0;
