import type { RelationRecord } from '@abstract/records/types';

import { getLiveText, listTextFields } from '../../lib/recordContent';
import type { StoredMap } from '../store/types';
import { addConflictNotes } from './addConflictNotes';

/**
 * A relation is not drawn while either end is deleted. Puts the label on a
 * conflict note where `isHiddenBy` holds for the relation and one of its ends.
 */
export function keepHiddenLabels(
  storedMap: StoredMap,
  isHiddenBy: (relation: RelationRecord, nodeId: string) => boolean,
): void {
  for (const record of storedMap.relations.values()) {
    if (
      isHiddenBy(record, record.fromNodeId) ||
      isHiddenBy(record, record.toNodeId)
    ) {
      listTextFields(record)
        .filter(field => getLiveText(record, field).trim() !== '')
        .forEach(field =>
          addConflictNotes(storedMap, 'relations', { record, field }),
        );
    }
  }
}

export const isNodeDeleted = ({ nodes }: StoredMap, nodeId: string) =>
  !!nodes.get(nodeId)?.deletedAt;
