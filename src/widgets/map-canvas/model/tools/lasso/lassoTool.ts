import { toggleElementSelection } from '@entities/editor/model/selectionThunks';
import { getRectCenter } from '@entities/scene/lib/geometry/rects';
import { hitTest } from '@entities/scene/lib/layout/queries/hitTest';

import { createAreaDrag } from '../createAreaDrag';
import { getNodeHoverOverlay } from '../getNodeHoverOverlay';
import { findSelectedElementAt } from '../select/pointerTargets';
import { startElementDrag } from '../select/startElementDrag';
import type { ToolHandler } from '../types';
import { isInPolygon } from './isInPolygon';

/** Selects several elements without a keyboard: a tap toggles, and a drag encloses. */
export const lassoTool: ToolHandler = {
  cursor: 'crosshair',
  startDrag(context, sample) {
    if (findSelectedElementAt(context, sample)) {
      return startElementDrag(context, sample);
    }
    let outline = [sample.point];
    return {
      ...createAreaDrag(
        context,
        point => (outline = [...outline, point]),
        (rect, polygon) => isInPolygon(getRectCenter(rect), polygon),
      ),
      // On a phone, a loop round the outer branches passes the screen's edge.
      hasAutoPan: false,
    };
  },
  handleTap({ store }, { scene, point, tolerance, zoom }) {
    const element = hitTest(scene, point, tolerance, zoom);
    if (element) {
      store.dispatch(toggleElementSelection(element));
    }
  },
  activateElement: toggleElementSelection,
  getHoverOverlay: getNodeHoverOverlay,
};
