import { shallowEqual } from 'react-redux';

import { areValuesEqual } from '@abstract/records/fields/fieldValues';
import type { MapDocument, RecordEntry } from '@abstract/records/types';

import { createNextVersion } from './documentVersions';

function shareCollection<Type extends RecordEntry['record']>(
  previous: ReadonlyMap<string, Type>,
  next: ReadonlyMap<string, Type>,
): ReadonlyMap<string, Type> {
  let isChanged = previous.size !== next.size;
  let shared: Map<string, Type> | undefined;
  next.forEach((record, id) => {
    const previousRecord = previous.get(id);
    if (!previousRecord || !areValuesEqual(previousRecord, record)) {
      isChanged = true;
    } else if (previousRecord !== record) {
      (shared ??= new Map(next)).set(id, previousRecord);
    }
  });
  return isChanged ? (shared ?? next) : previous;
}

/**
 * Returns the content of `next`, reusing each equal record and collection of
 * `previous` so that caches keyed on identity stay valid.
 */
export function shareRecords(
  previous: MapDocument,
  next: MapDocument,
): MapDocument {
  const shared = {
    map: areValuesEqual(previous.map, next.map) ? previous.map : next.map,
    nodes: shareCollection(previous.nodes, next.nodes),
    decorations: shareCollection(previous.decorations, next.decorations),
    relations: shareCollection(previous.relations, next.relations),
  };
  return shallowEqual(previous, shared)
    ? previous
    : createNextVersion(previous, shared);
}
