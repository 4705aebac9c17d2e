import type { TreeDecoration } from '@abstract/records/tree';
import type { MapDocument, NodeRecord } from '@abstract/records/types';

import { DEFAULT_NODE_FIELDS } from '../defaultNodeFields';
import { assembleSubtrees, type NodeDraft } from './assembleSubtrees';
import type { StaleLinks } from './types';

/** Represents the root of a document whose root record is not stored. */
function createSubstituteRoot({ map }: MapDocument): NodeRecord {
  return {
    ...DEFAULT_NODE_FIELDS,
    id: map.id,
    mapId: map.id,
    text: map.title,
    updatedAt: map.createdAt,
    updatedBy: map.updatedBy,
    deletedAt: null,
  };
}

/** Visits the records with `ids`, or all of `records` without `ids`. */
function visitRecords<Type>(
  records: ReadonlyMap<string, Type>,
  ids: ReadonlySet<string> | undefined,
  visitRecord: (record: Type | undefined) => void,
): void {
  if (ids) {
    ids.forEach(id => visitRecord(records.get(id)));
  } else {
    records.forEach(visitRecord);
  }
}

/**
 * Attaches the `stale` records of `document` to their parents, and shares every
 * other subtree with `stale.tree`. Without `stale`, attaches all records.
 */
export function linkRecords(document: MapDocument, stale?: StaleLinks) {
  const drafts = new Map<string, NodeDraft>();
  const addDraft = (record: NodeRecord) => {
    const draft: NodeDraft = {
      record,
      parent: null,
      pendingCount: 0,
      newChildren: null,
      newDecorations: null,
    };
    drafts.set(record.id, draft);
    return draft;
  };

  let storedRoot: NodeDraft | undefined;
  visitRecords(document.nodes, stale?.nodeIds, record => {
    if (record?.deletedAt === null) {
      const draft = addDraft(record);
      if (
        record.parentId === null &&
        (!storedRoot || record.id < storedRoot.record.id)
      ) {
        storedRoot = draft;
      }
    }
  });
  const root = storedRoot ?? addDraft(createSubstituteRoot(document));

  const draftNearestLiveNode = (nodeId: string | null): NodeDraft => {
    // The step count bounds a cycle of tombstones.
    for (let id = nodeId, stepCount = 0; id !== null; stepCount++) {
      const draft = drafts.get(id);
      if (draft) {
        return draft;
      }
      const record = document.nodes.get(id);
      if (!record || stepCount > document.nodes.size) {
        break;
      }
      if (record.deletedAt === null) {
        return addDraft(record);
      }
      id = record.parentId;
    }
    return root;
  };

  const newDecorations: TreeDecoration[] = [];
  const reattachedDecorations = new Map<string, string>();
  visitRecords(document.decorations, stale?.decorationIds, record => {
    if (record?.deletedAt === null) {
      const owner = draftNearestLiveNode(record.nodeId);
      const nodeId = owner.record.id;
      (owner.newDecorations ??= []).push(record);
      newDecorations.push({ record, nodeId });
      if (nodeId !== record.nodeId) {
        reattachedDecorations.set(record.id, nodeId);
      }
    }
  });

  const reattachedNodes = new Map<string, string>();
  // The iteration also visits the ancestors that it adds.
  drafts.forEach((draft, id) => {
    if (draft !== root) {
      const parent = draftNearestLiveNode(draft.record.parentId);
      draft.parent = parent;
      parent.pendingCount++;
      if (parent.record.id !== draft.record.parentId) {
        reattachedNodes.set(id, parent.record.id);
      }
    }
  });

  const { rootSubtree, cycleCutRecords } = assembleSubtrees(
    drafts,
    root,
    stale,
  );
  cycleCutRecords.forEach(({ id }) => reattachedNodes.set(id, root.record.id));
  return {
    rootSubtree,
    cycleCutRecords,
    newDecorations,
    reattachedNodes,
    reattachedDecorations,
  };
}
