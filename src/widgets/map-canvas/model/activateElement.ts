import { normalizeElement } from '@abstract/records/drawings';
import type { ElementReference } from '@abstract/records/tree';
import { selectTree } from '@entities/map/model/documentSlice';
import type { AppThunk } from '@shared/lib/store/types';

import { selectAndRevealElement } from './navigationThunks';
import { selectToolHandler } from './tools/selectToolHandler';

/** The default action of `element` for a screen reader. */
export function activateElement(element: ElementReference): AppThunk {
  return (dispatch, getState) => {
    const createThunk =
      selectToolHandler(getState()).activateElement ?? selectAndRevealElement;
    const decorations = selectTree(getState())?.decorations ?? [];
    dispatch(createThunk(normalizeElement(decorations, element)));
  };
}
