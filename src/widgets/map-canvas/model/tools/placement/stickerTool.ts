import { editorActions } from '@entities/editor/model/editorSlice';
import { selectionActions } from '@entities/editor/model/selectionSlice';
import { findDecoration } from '@entities/scene/lib/layout/queries/findElements';
import { hitTest } from '@entities/scene/lib/layout/queries/hitTest';

import type { PointerSample } from '../../pointer/types';
import { createPreviewDrag } from '../createPreviewDrag';
import { startHandleDrag } from '../handles/startHandleDrag';
import { startElementDrag } from '../select/startElementDrag';
import type { ToolHandler } from '../types';
import { placementTool } from './placementTool';

function findStickerAt({ scene, point }: PointerSample) {
  const element = hitTest(scene, point, 0);
  return element && findDecoration(scene, element.id)?.record.kind === 'sticker'
    ? element
    : null;
}

/** Adds a sticker for each tap, until one is tapped. Elements can still be dragged. */
export const stickerTool: ToolHandler = {
  cursor: 'crosshair',
  startDrag: (context, sample) =>
    startHandleDrag(context, sample) ??
    startElementDrag(context, sample) ??
    createPreviewDrag(context, placementTool),
  handleTap(context, sample) {
    const sticker = findStickerAt(sample);
    if (sticker) {
      context.store.dispatch(editorActions.resetTool());
      context.store.dispatch(selectionActions.setElement(sticker));
    } else {
      placementTool.handleTap(context, sample);
    }
  },
  getHoverOverlay: (state, sample) =>
    (findStickerAt(sample)
      ? null
      : placementTool.getHoverOverlay?.(state, sample)) ?? {},
};
