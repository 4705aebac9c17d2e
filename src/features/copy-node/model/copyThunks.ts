import { listSubtreeImageIds } from '@abstract/records/images';
import type { MapTree, TreeNode } from '@abstract/records/tree';
import type { DecorationRecord } from '@abstract/records/types';
import { selectIsOutlineOpen } from '@entities/editor/model/editorSlice';
import {
  selectSelectedIds,
  selectSelectedNodes,
  selectTopLevelNodes,
} from '@entities/editor/model/selectionSelectors';
import { selectRemainingNode } from '@entities/editor/model/selectionThunks';
import { describeDeletions } from '@entities/map/lib/describeDeletions';
import {
  extractDecoration,
  extractOutline,
  findExceededLimit,
} from '@entities/map/lib/extractOutline';
import { deleteElements } from '@entities/map/model/commands/deleteElements';
import {
  selectDocument,
  selectWholeTree,
} from '@entities/map/model/documentSlice';
import {
  executeCommand,
  reportRejection,
} from '@entities/map/model/executeCommand';
import { showUndoToast } from '@entities/map/model/reportDeletions';
import { i18n } from '@shared/lib/i18n/i18n';
import { serializeIndentedText } from '@shared/lib/outline/text/serializeIndentedText';
import type { AppThunk, RootState } from '@shared/lib/store/types';
import { abbreviateText } from '@shared/lib/text/abbreviateText';
import type { ClipboardContent } from '@shared/services/clipboard/types';
import { showToast } from '@shared/ui/showToast';

import { serializeHtmlList } from '../lib/serializeHtmlList';
import { recordLastCopy } from './lastCopy';

type ClipboardOperation = 'copy' | 'cut';

type CopySource = {
  tree: MapTree | null;
  nodes: readonly TreeNode[];
  decorations: DecorationRecord[];
};

/** The root can be copied, and then contains the rest of the selection. */
function selectCopiedRecords(
  state: RootState,
  operation: ClipboardOperation,
): CopySource {
  const tree = selectWholeTree(state);
  const root = selectSelectedNodes(state).find(({ parent }) => !parent);
  if (root && operation === 'copy') {
    return { tree, nodes: [root], decorations: [] };
  }
  const { nodeIds, decorationIds } = selectSelectedIds(state);
  return {
    tree,
    nodes: nodeIds.length > 0 ? selectTopLevelNodes(state) : [],
    decorations: decorationIds.flatMap(
      id => selectDocument(state)?.decorations.get(id) ?? [],
    ),
  };
}

/** Deletes the selection, names what went, and returns whether it did. */
function removeSelection(nodes: readonly TreeNode[]): AppThunk<boolean> {
  return (dispatch, getState) => {
    const result = dispatch(
      executeCommand(deleteElements(selectSelectedIds(getState()))),
    );
    if (!result.isApplied) {
      return false;
    }
    const [node, secondNode] = nodes;
    const text = node && !secondNode && abbreviateText(node.record.text.trim());
    const content = text
      ? [
          i18n.t('editing:quotedText', { text }),
          describeDeletions(result.changes, [node.id]),
        ]
          .filter(Boolean)
          .join(i18n.t('editing:separator'))
      : describeDeletions(result.changes);
    const message = i18n.t(text ? 'editing:cutNode' : 'editing:cut', {
      content,
    });
    // In the text view, the user may have meant to cut only text.
    if (selectIsOutlineOpen(getState())) {
      dispatch(showUndoToast(message, result.changes));
    } else {
      showToast({ message });
    }
    if (node) {
      dispatch(selectRemainingNode(node));
    }
    return true;
  };
}

/** Returns the clipboard content of `source`, by default the selection; `null` when `operation` is rejected. */
export function captureSelection(
  operation: ClipboardOperation,
  source?: CopySource,
): AppThunk<ClipboardContent | null> {
  return (dispatch, getState, { imageStore, services }) => {
    const { tree, nodes, decorations } =
      source ?? selectCopiedRecords(getState(), operation);
    if (!tree || nodes.length + decorations.length === 0) {
      return null;
    }
    const exceededLimit = findExceededLimit(nodes);
    if (exceededLimit) {
      dispatch(reportRejection(exceededLimit));
      return null;
    }
    // A cut and a paste within one map are a move, which keeps every arrow.
    const outline = extractOutline(tree, nodes, {
      includesOuterRelations: operation === 'cut',
    });
    const isList =
      nodes.length > 1 || nodes.some(node => node.descendantCount > 0);
    const content = {
      text: [
        serializeIndentedText(nodes),
        ...decorations.map(record =>
          record.kind === 'note' ? record.text : '',
        ),
      ]
        .filter(Boolean)
        .join('\n'),
      html: isList ? serializeHtmlList(outline.nodes) : undefined,
      appData: JSON.stringify({
        ...outline,
        decorations: decorations.map(extractDecoration),
      }),
    };
    if (operation === 'cut' && !dispatch(removeSelection(nodes))) {
      return null;
    }
    recordLastCopy(services.clipboard, content);
    // After a failure, the images still last as long as their map.
    imageStore.retainCopiedImages(listSubtreeImageIds(nodes)).catch(() => {});
    return content;
  };
}

function writeSelection(
  operation: ClipboardOperation,
  source?: CopySource,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const isNode =
      (source?.nodes ?? selectTopLevelNodes(getState())).length === 1;
    const content = dispatch(captureSelection(operation, source));
    if (!content) {
      return;
    }
    try {
      await services.clipboard.writeText(content.text, content.html);
      if (operation === 'copy') {
        showToast({
          message: i18n.t(isNode ? 'editing:copiedNode' : 'editing:copied'),
        });
      }
    } catch {
      showToast({ message: i18n.t('transfer:clipboard.writeDenied') });
    }
  };
}

export const copySelection = () => writeSelection('copy');
export const cutSelection = () => writeSelection('cut');

/** Copies `node` of `tree`, which need not be the open map. */
export const copySubtree = (tree: MapTree, node: TreeNode) =>
  writeSelection('copy', { tree, nodes: [node], decorations: [] });
