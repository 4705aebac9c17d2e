import type { ElementReference } from '@abstract/records/tree';
import {
  selectIsStudying,
  selectTool,
} from '@entities/editor/model/editorSlice';
import { pickRelationEnd } from '@features/link-nodes/model/relationThunks';
import { toggleNodeCover } from '@features/study-map/model/studyThunks';
import type { AppThunk } from '@shared/lib/store/types';

import { selectAndRevealElement } from './navigationThunks';

/** The default action of `element` for a screen reader. */
export function activateElement(element: ElementReference): AppThunk {
  return (dispatch, getState) => {
    if (selectIsStudying(getState())) {
      dispatch(toggleNodeCover(element.id));
    } else if (
      element.kind === 'node' &&
      selectTool(getState()).kind === 'relation'
    ) {
      dispatch(pickRelationEnd(element.id));
    } else {
      dispatch(selectAndRevealElement(element));
    }
  };
}
