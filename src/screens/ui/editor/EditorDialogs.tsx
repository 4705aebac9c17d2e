import {
  editorActions,
  selectDialog,
} from '@entities/editor/model/editorSlice';
import { CollapseDepthDialog } from '@features/edit-node/ui/CollapseDepthDialog';
import { DeleteNodeDialog } from '@features/edit-node/ui/DeleteNodeDialog';
import { ExportSheet } from '@features/export-map/ui/ExportSheet';
import { MapStyleSheet } from '@features/style-map/ui/MapStyleSheet';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';
import type { SheetInset } from '@shared/ui/Sheet';
import { SelectionMenu } from '@widgets/canvas-toolbar/ui/SelectionMenu';
import { ShortcutSheet } from '@widgets/map-canvas/ui/ShortcutSheet';

type Props = { onSheetInsetChange: (inset: SheetInset) => void };

export function EditorDialogs({ onSheetInsetChange }: Props) {
  const dispatch = useAppDispatch();
  const dialog = useAppSelector(selectDialog);
  const closeDialog = () => dispatch(editorActions.closeDialog());

  return (
    <>
      <MapStyleSheet
        isOpen={dialog?.kind === 'style'}
        onClose={closeDialog}
        onInsetChange={onSheetInsetChange}
      />
      {dialog?.kind === 'export' && (
        <ExportSheet isOpen onClose={closeDialog} />
      )}
      {dialog?.kind === 'shortcuts' && <ShortcutSheet onClose={closeDialog} />}
      {dialog?.kind === 'collapseDepth' && <CollapseDepthDialog />}
      {dialog?.kind === 'deleteNode' && (
        <DeleteNodeDialog nodeId={dialog.nodeId} />
      )}
      {dialog?.kind === 'contextMenu' && (
        <SelectionMenu anchor={dialog.anchor} onClose={closeDialog} />
      )}
    </>
  );
}
