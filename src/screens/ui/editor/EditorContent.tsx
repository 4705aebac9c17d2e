import {
  editorActions,
  selectIsOutlineOpen,
} from '@entities/editor/model/editorSlice';
import { selectCanvasTree } from '@features/study-map/model/selectCanvasTree';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';
import type { ViewportController } from '@widgets/map-canvas/model/createViewportController';
import { MapCanvas } from '@widgets/map-canvas/ui/MapCanvas';
import { OutlineEditor } from '@widgets/outline-editor/ui/OutlineEditor';

type Props = { controller: ViewportController; topInset: number };

export function EditorContent({ controller, topInset }: Props) {
  const dispatch = useAppDispatch();
  const isOutlineOpen = useAppSelector(selectIsOutlineOpen);
  const tree = useAppSelector(state =>
    isOutlineOpen ? null : selectCanvasTree(state),
  );

  return isOutlineOpen ? (
    <OutlineEditor
      topInset={topInset}
      onClose={() => dispatch(editorActions.setOutlineOpen(false))}
    />
  ) : (
    tree && <MapCanvas controller={controller} tree={tree} />
  );
}
