import { useMemo } from 'react';
import { Platform, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import type { Size } from '@entities/scene/lib/geometry/types';
import type {
  LiveOverlay,
  LiveStroke,
} from '@entities/scene/lib/shapes/overlayTypes';
import { SceneView } from '@entities/scene/ui/SceneView';
import { copySubtree } from '@features/copy-node/model/copyThunks';
import { PAPER_COLOR_VALUES } from '@shared/config/mapColors';
import { createKeyDownProps } from '@shared/lib/keyboard/createKeyDownProps';
import { formatKeyPress } from '@shared/lib/keyboard/formatKeyPress';
import { useAppDispatch } from '@shared/lib/store/hooks';

import { handlePreviewKey } from '../../model/preview/handlePreviewKey';
import type { PreviewContent } from '../../model/preview/types';
import { usePreview } from '../../model/preview/usePreview';
import { useSharedViewport } from '../../model/useSharedViewport';
import { PreviewControls } from './PreviewControls';
import { PreviewElements } from './PreviewElements';
import { PreviewLegend } from './PreviewLegend';
import { PreviewSurface } from './PreviewSurface';

const MARGIN_X = 12;
/** Clears the legend and the controls. */
const MAX_MARGIN_Y = 56;
const frameStyle: object = {
  flex: 1,
  overflow: Platform.OS === 'web' ? 'clip' : 'hidden',
};

type Props = { content: PreviewContent; size: Size };

/** A read-only canvas for a document other than the open one. */
export function MapPreview({ content, size }: Props) {
  const dispatch = useAppDispatch();
  const { width, height } = size;
  const area = useMemo(() => {
    const [x, y] = [MARGIN_X, Math.min(MAX_MARGIN_Y, height / 6)];
    return { x, y, width: width - 2 * x, height: height - 2 * y };
  }, [width, height]);
  const preview = usePreview(content, area);
  const { controller, scene, selectedNode } = preview;
  const viewport = useSharedViewport(controller);
  const liveOverlay = useSharedValue<LiveOverlay>({});
  const liveStroke = useSharedValue<LiveStroke | null>(null);
  const selectedId = selectedNode?.id;
  const overlay = useMemo(
    () => ({
      removedIds: content.removedIds,
      editedIds: content.editedIds,
      selectedIds: new Set(selectedId ? [selectedId] : []),
    }),
    [content, selectedId],
  );
  const copySelection = () => {
    if (selectedNode) {
      void dispatch(copySubtree(scene.tree, selectedNode.treeNode));
    }
  };

  return (
    <View
      aria-busy={scene.isProvisional}
      style={[
        frameStyle,
        { backgroundColor: PAPER_COLOR_VALUES[scene.tree.map.paperColor] },
      ]}
      {...createKeyDownProps(event =>
        handlePreviewKey(preview, formatKeyPress(event), copySelection),
      )}
    >
      <SceneView
        scene={scene}
        overlay={overlay}
        viewport={viewport}
        liveOverlay={liveOverlay}
        liveStroke={liveStroke}
      />
      <PreviewSurface controller={controller} onTap={preview.handleTap}>
        <PreviewElements preview={preview} content={content} size={size} />
      </PreviewSurface>
      <PreviewLegend
        content={content}
        onNextChange={preview.selectNextChange}
      />
      <PreviewControls preview={preview} onCopy={copySelection} />
    </View>
  );
}
