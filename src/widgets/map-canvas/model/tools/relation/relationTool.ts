import { findNodeAt } from '@entities/scene/lib/layout/queries/hitTest';
import {
  pickRelationEnd,
  selectMovedEnd,
  selectRelationSourceId,
  setRelationSource,
} from '@features/link-nodes/model/relationThunks';

import { selectAndRevealElement } from '../../navigationThunks';
import { createPreviewDrag } from '../createPreviewDrag';
import type { ToolHandler } from '../types';

export const relationTool: ToolHandler = {
  cursor: 'crosshair',
  pansOnPaper: true,
  startDrag(context, { scene, point, tolerance }) {
    const { store } = context;
    const node = findNodeAt(scene, point, tolerance);
    if (!node) {
      return null;
    }
    if (selectMovedEnd(store.getState())) {
      return createPreviewDrag(context, relationTool);
    }
    const previousSourceId = selectRelationSourceId(store.getState());
    store.dispatch(setRelationSource(node.id));
    return {
      ...createPreviewDrag(context, relationTool),
      cancelDrag() {
        if (selectRelationSourceId(store.getState()) === node.id) {
          store.dispatch(setRelationSource(previousSourceId));
        }
      },
    };
  },
  handleTap({ store }, { scene, point, tolerance }) {
    const node = findNodeAt(scene, point, tolerance);
    if (node) {
      store.dispatch(pickRelationEnd(node.id));
    }
  },
  activateElement: element =>
    element.kind === 'node'
      ? pickRelationEnd(element.id)
      : selectAndRevealElement(element),
  getHoverOverlay(state, { scene, point, tolerance }) {
    const fromNodeId = selectRelationSourceId(state);
    const isReversed = selectMovedEnd(state)?.end === 'from';
    return {
      targetNodeId: findNodeAt(scene, point, tolerance)?.id,
      relationPreview: fromNodeId
        ? { fromNodeId, end: point, isReversed }
        : null,
    };
  },
};
