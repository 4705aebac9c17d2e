import { selectIsOutlineOpen } from '@entities/editor/model/editorSlice';
import { selectCanvasTree } from '@features/study-map/model/selectCanvasTree';
import { useAppSelector } from '@shared/lib/store/hooks';
import { useToolbarLayout } from '@widgets/canvas-toolbar/model/useToolbarLayout';
import { CompactMenu } from '@widgets/canvas-toolbar/ui/selection/CompactMenu';
import type { ViewportController } from '@widgets/map-canvas/model/createViewportController';
import { MapCanvas } from '@widgets/map-canvas/ui/MapCanvas';
import { OutlineEditor } from '@widgets/outline-editor/ui/OutlineEditor';

type Props = { controller: ViewportController; topInset: number };

export function EditorContent({ controller, topInset }: Props) {
  const isOutlineOpen = useAppSelector(selectIsOutlineOpen);
  const hasCompactMenu = useToolbarLayout() !== 'desktop';
  const tree = useAppSelector(state =>
    isOutlineOpen ? null : selectCanvasTree(state),
  );

  return isOutlineOpen ? (
    <OutlineEditor topInset={topInset} />
  ) : (
    tree && (
      <MapCanvas
        controller={controller}
        tree={tree}
        selectionMenu={hasCompactMenu && <CompactMenu />}
      />
    )
  );
}
