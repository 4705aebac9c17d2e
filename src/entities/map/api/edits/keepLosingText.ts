import { createImageFields, getNodeImage } from '@abstract/records/images';
import type { CollectionName } from '@abstract/records/types';
import { getVersion } from '@abstract/records/versions';
import { i18n } from '@shared/lib/i18n/i18n';

import { DEFAULT_NODE_FIELDS } from '../../lib/defaultNodeFields';
import type { TypedText } from '../../lib/mergeRecord';
import { getText } from '../../lib/recordContent';
import { createConflictNoteId, hashTextVersion } from '../../lib/textConflicts';
import type { StoredMap } from '../store/types';
import { addConflictNotes } from './addConflictNotes';
import { findNearestLiveNode } from './findNearestLiveNode';
import { writeLocalRecord } from './writeLocalRecord';

/** Keeps a text on conflict notes. Details and images do not fit on those, and get a new node. */
export function keepLosingText(
  storedMap: StoredMap,
  collection: CollectionName,
  { record, field }: TypedText,
): void {
  const parent =
    ['details', 'imageId'].includes(field) &&
    findNearestLiveNode(storedMap, record.id);
  if (!parent || !('parentId' in record)) {
    addConflictNotes(storedMap, collection, { record, field });
    return;
  }
  const { id: recordId, mapId, updatedAt, updatedBy } = record;
  const value = getText(record, field);
  const image = field === 'imageId' && getNodeImage(record);
  const textHash = hashTextVersion(updatedAt, value);
  const id = createConflictNoteId(
    { collection, recordId, field, textHash, partIndex: 0 },
    updatedBy,
  );
  if (!storedMap.nodes.has(id)) {
    writeLocalRecord(storedMap, {
      collection: 'nodes',
      record: {
        ...DEFAULT_NODE_FIELDS,
        ...getVersion(record),
        id,
        mapId,
        parentId: parent.id,
        order: Date.parse(updatedAt),
        text:
          parent.id === recordId ? i18n.t('conflicts:caption') : record.text,
        ...(image ? createImageFields(image) : { details: value }),
        deletedAt: null,
      },
    });
  }
}
