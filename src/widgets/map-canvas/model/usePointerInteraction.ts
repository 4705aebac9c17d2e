import { useEffect, useMemo, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { shallowEqual } from 'react-redux';

import type { MapTree } from '@abstract/records/tree';
import { selectTool } from '@entities/editor/model/editorSlice';
import type {
  LiveOverlay,
  LiveStroke,
} from '@entities/scene/lib/shapes/overlayTypes';
import { useAppSelector, useAppStore } from '@shared/lib/store/hooks';

import type { ViewportController } from './createViewportController';
import { createGestureHandlers } from './pointer/createGestureHandlers';

/** Returns the gesture listener and the preview state that it writes. */
export function usePointerInteraction(controller: ViewportController) {
  const store = useAppStore();
  const tool = useAppSelector(selectTool);
  const liveOverlay = useSharedValue<LiveOverlay>({});
  const liveStroke = useSharedValue<LiveStroke | null>(null);
  const [isDraggingSelection, setDraggingSelection] = useState(false);
  const [previewTree, setPreviewTree] = useState<MapTree | null>(null);

  const { handleGesture, clearHover } = useMemo(() => {
    let previousOverlay: LiveOverlay = {};
    return createGestureHandlers({
      store,
      controller,
      setDraggingSelection,
      setPreviewTree,
      setLiveStroke: stroke => liveStroke.set(stroke),
      setLiveOverlay(overlay) {
        if (!shallowEqual(overlay, previousOverlay)) {
          previousOverlay = overlay;
          liveOverlay.set(overlay);
        }
      },
    });
  }, [store, controller, liveOverlay, liveStroke]);

  useEffect(() => clearHover(), [clearHover, tool]);

  return {
    handleGesture,
    liveOverlay,
    liveStroke,
    isDraggingSelection,
    previewTree,
  };
}
