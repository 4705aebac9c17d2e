import type {
  CollectionName,
  MapDocument,
  MapRecord,
  RecordByCollection,
  RecordChange,
  RecordEntry,
} from '@abstract/records/types';

import { createNextVersion } from './documentVersions';
import { setEntries } from './overlayMap';

/** Returns `document` with `entries` written. Untouched collections are shared. */
export function applyRecordEntries(
  document: MapDocument,
  entries: Iterable<RecordEntry>,
): MapDocument {
  let map = document.map;
  const nodes = new Map<string, RecordByCollection['nodes']>();
  const decorations = new Map<string, RecordByCollection['decorations']>();
  const relations = new Map<string, RecordByCollection['relations']>();
  for (const { collection, record } of entries) {
    if (collection === 'maps') {
      map = record;
    } else if (collection === 'nodes') {
      nodes.set(record.id, record);
    } else if (collection === 'decorations') {
      decorations.set(record.id, record);
    } else {
      relations.set(record.id, record);
    }
  }
  return createNextVersion(document, {
    map,
    nodes: setEntries(document.nodes, nodes),
    decorations: setEntries(document.decorations, decorations),
    relations: setEntries(document.relations, relations),
  });
}

export function assembleDocument(
  map: MapRecord,
  entries: Iterable<RecordEntry>,
): MapDocument {
  return applyRecordEntries(
    { map, nodes: new Map(), decorations: new Map(), relations: new Map() },
    entries,
  );
}

export function getChangeEntry(change: RecordChange): RecordEntry {
  return { collection: change.collection, record: change.after } as RecordEntry;
}

/** Lists every record except the Map record. */
export function listContentEntries(document: Omit<MapDocument, 'map'>) {
  const entries: RecordEntry<Exclude<CollectionName, 'maps'>>[] = [];
  document.nodes.forEach(record =>
    entries.push({ collection: 'nodes', record }),
  );
  document.decorations.forEach(record =>
    entries.push({ collection: 'decorations', record }),
  );
  document.relations.forEach(record =>
    entries.push({ collection: 'relations', record }),
  );
  return entries;
}

export function listRecordEntries(document: MapDocument): RecordEntry[] {
  return [
    { collection: 'maps', record: document.map },
    ...listContentEntries(document),
  ];
}

export function listInsertChanges(document: MapDocument): RecordChange[] {
  return listRecordEntries(document).map(
    ({ collection, record }) =>
      ({ collection, before: null, after: record }) as RecordChange,
  );
}

export function findRecord<Name extends CollectionName>(
  document: MapDocument,
  collection: Name,
  id: string,
): RecordByCollection[Name] | undefined {
  const name: CollectionName = collection;
  const record = name === 'maps' ? document.map : document[name].get(id);
  return record?.id === id ? (record as RecordByCollection[Name]) : undefined;
}
