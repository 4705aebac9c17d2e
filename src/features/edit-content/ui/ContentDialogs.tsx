import { useEffect } from 'react';

import {
  editorActions,
  selectDialog,
} from '@entities/editor/model/editorSlice';
import { selectTree } from '@entities/map/model/documentSlice';
import { reportRejection } from '@entities/map/model/executeCommand';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';

import { DetailsSheet } from './DetailsSheet';
import { LinkDialog } from './LinkDialog';

type Props = { nodeId: string };

/** Shows the open details or link dialog, until its node is deleted elsewhere. */
export function ContentDialogs({ nodeId }: Props) {
  const dispatch = useAppDispatch();
  const dialog = useAppSelector(selectDialog);
  const record = useAppSelector(
    state => selectTree(state)?.nodesById.get(nodeId)?.record,
  );
  const closeDialog = () => dispatch(editorActions.closeDialog());

  useEffect(() => {
    if (!record) {
      dispatch(editorActions.closeDialog());
      dispatch(reportRejection('recordNotFound'));
    }
  }, [dispatch, record]);

  if (!record) {
    return null;
  }
  return dialog?.kind === 'details' ? (
    <DetailsSheet
      record={record}
      selectedRange={dialog.selectedRange}
      onClose={closeDialog}
    />
  ) : (
    <LinkDialog record={record} onClose={closeDialog} />
  );
}
