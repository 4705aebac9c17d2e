import { MAX_NODE_TEXT_LENGTH } from '@abstract/records/limits';
import { parseLinkUrl } from '@abstract/records/links';
import {
  selectEditedElement,
  selectIsOutlineOpen,
} from '@entities/editor/model/editorSlice';
import {
  selectPrimaryElement,
  selectSelectedNode,
} from '@entities/editor/model/selectionSelectors';
import { selectDocument, selectTree } from '@entities/map/model/documentSlice';
import { TEXT_FIELDS } from '@entities/map/model/editableText';
import { reportRejection } from '@entities/map/model/executeCommand';
import { i18n } from '@shared/lib/i18n/i18n';
import type { AppThunk, RootState } from '@shared/lib/store/types';
import type { TextChange } from '@shared/lib/text/describeTextChange';
import type {
  ClipboardContent,
  PasteField,
} from '@shared/services/clipboard/types';
import { showToast } from '@shared/ui/showToast';

import { getLastCopy, restoreAppData } from './lastCopy';
import { pasteContent } from './pasteContent';
import type { PasteTarget } from './pasteOutline';

/** The selected node, else that of the selected decoration, else the root. */
function selectTargetNodeId(state: RootState): string {
  const elementId = selectPrimaryElement(state)?.id ?? '';
  return (
    selectSelectedNode(state)?.id ??
    selectDocument(state)?.decorations.get(elementId)?.nodeId ??
    selectTree(state)?.root.id ??
    ''
  );
}

/** Returns where `content` becomes nodes or a link, or `null` when it is text for `field`. */
function selectPasteTarget(
  state: RootState,
  { text, appData }: ClipboardContent,
  field: PasteField,
): PasteTarget | null {
  const editedKind = selectEditedElement(state)?.kind;
  // In a row, a URL continues a text that ends in a space, and replaces a URL.
  if (
    !editedKind &&
    parseLinkUrl(text) &&
    /\S$/.test(field.text) &&
    !parseLinkUrl(field.text)
  ) {
    return { nodeId: selectTargetNodeId(state) };
  }
  const isOutline =
    Boolean(appData) ||
    /[\r\n]/.test(text.trim()) ||
    (text.length > MAX_NODE_TEXT_LENGTH && !field.text);
  // On the canvas, a paste into a label that has text stays text.
  const acceptsOutline = !editedKind || (editedKind === 'node' && !field.text);
  const remainingText =
    field.remainingText === field.text ? undefined : field.remainingText;
  return isOutline && acceptsOutline
    ? { nodeId: selectTargetNodeId(state), remainingText }
    : null;
}

/**
 * Handles the system's paste command, or returns `null` for its default action.
 * Text that does not fit is rejected before the input spends time on its layout.
 */
export function handlePasteEvent(
  eventContent: ClipboardContent,
  field: PasteField,
): AppThunk<Promise<void> | null> {
  return (dispatch, getState, { services: { clipboard } }) => {
    const state = getState();
    const content = restoreAppData(clipboard, eventContent);
    const editedKind = selectEditedElement(state)?.kind;
    const target =
      editedKind || selectIsOutlineOpen(state)
        ? selectPasteTarget(state, content, field)
        : { nodeId: selectTargetNodeId(state) };
    if (target) {
      return dispatch(pasteContent(target, content));
    }
    if (
      field.remainingText.length + content.text.length >
      TEXT_FIELDS[editedKind ?? 'node'].maxLength
    ) {
      dispatch(reportRejection('pasteLengthLimit'));
      return Promise.resolve();
    }
    return null;
  };
}

/**
 * A phone reports a paste only as a text change. Returns false when the caller
 * is to store `change.text`: dictation is on no clipboard, so what fits is kept.
 */
export function pasteTextChange(change: TextChange): AppThunk<boolean> {
  return (dispatch, getState, { services: { clipboard } }) => {
    const { previousText, insertedText: text, remainingText } = change;
    // Elsewhere, typed text can equal the last copy by chance.
    const canBeLastCopy =
      text.length > 1 && selectSelectedNode(getState())?.record.text === '';
    const content = canBeLastCopy
      ? restoreAppData(clipboard, { text })
      : { text };
    const target = selectPasteTarget(getState(), content, {
      text: previousText,
      remainingText,
    });
    if (target) {
      void dispatch(pasteContent(target, content));
    } else if (change.isTruncated) {
      dispatch(reportRejection('inputLengthLimit'));
    }
    return target !== null;
  };
}

/** `pasteWithoutText` runs when the clipboard has no text, and resolves to whether it pasted. */
export function pasteIntoSelection(
  pasteWithoutText?: AppThunk<Promise<boolean>>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { clipboard } }) => {
    const nodeId = selectTargetNodeId(getState());
    const content = await clipboard.readText().then(
      text => restoreAppData(clipboard, { text }),
      () => getLastCopy(clipboard),
    );
    if (
      !content?.text &&
      pasteWithoutText &&
      (await dispatch(pasteWithoutText))
    ) {
      return;
    }
    if (content) {
      await dispatch(pasteContent({ nodeId }, content));
    } else {
      showToast({
        message: i18n.t('transfer:clipboard.readDenied'),
        tone: 'error',
      });
    }
  };
}
