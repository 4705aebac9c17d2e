import { memo } from 'react';

import {
  editorActions,
  selectDialog,
} from '@entities/editor/model/editorSlice';
import { ContentDialogs } from '@features/edit-content/ui/ContentDialogs';
import { ImageDialogs } from '@features/edit-image/ui/ImageDialogs';
import { CollapseDepthDialog } from '@features/edit-node/ui/CollapseDepthDialog';
import { DeleteSelectionDialog } from '@features/edit-node/ui/DeleteSelectionDialog';
import { ExportSheet } from '@features/export-map/ui/ExportSheet';
import { PrintDialog } from '@features/export-map/ui/PrintDialog';
import { MapStyleSheet } from '@features/style-map/ui/MapStyleSheet';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';
import { ActionMenu } from '@widgets/action-menus/ui/ActionMenu';
import { CommandSearch } from '@widgets/action-menus/ui/CommandSearch';
import { ShortcutSheet } from '@widgets/action-menus/ui/ShortcutSheet';

import type { BarsProps } from './types';
import { VersionDialog } from './versions/VersionDialog';

export const EditorDialogs = memo(function EditorDialogs({
  onInsetsChange,
}: Pick<BarsProps, 'onInsetsChange'>) {
  const dispatch = useAppDispatch();
  const dialog = useAppSelector(selectDialog);
  const closeDialog = () => dispatch(editorActions.closeDialog());

  return (
    <>
      <MapStyleSheet
        isOpen={dialog?.kind === 'style'}
        onClose={closeDialog}
        onInsetChange={sheet => onInsetsChange({ sheet })}
      />
      {dialog?.kind === 'export' && <ExportSheet onClose={closeDialog} />}
      {dialog?.kind === 'print' && <PrintDialog onClose={closeDialog} />}
      {dialog?.kind === 'versions' && <VersionDialog onClose={closeDialog} />}
      {dialog?.kind === 'commandSearch' && (
        <CommandSearch onClose={closeDialog} />
      )}
      {dialog?.kind === 'shortcuts' && <ShortcutSheet onClose={closeDialog} />}
      {dialog?.kind === 'collapseDepth' && <CollapseDepthDialog />}
      {dialog?.kind === 'deleteSelection' && <DeleteSelectionDialog />}
      {(dialog?.kind === 'details' || dialog?.kind === 'link') && (
        <ContentDialogs nodeId={dialog.nodeId} />
      )}
      {dialog?.kind === 'image' && <ImageDialogs {...dialog} />}
      {dialog?.kind === 'menu' && (
        <ActionMenu
          menuId={dialog.menuId}
          anchor={dialog.anchor}
          onClose={closeDialog}
        />
      )}
    </>
  );
});
