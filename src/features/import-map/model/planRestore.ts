import type { MapDocument, MapRecord } from '@abstract/records/types';
import {
  selectLibraryStatus,
  selectMapSummaries,
} from '@entities/map/model/librarySlice';
import { loadLibrary, readDocument } from '@entities/map/model/libraryThunks';
import { createId } from '@shared/lib/createId';
import type { AppThunk } from '@shared/lib/store/types';

import { listMapLinks, type MapLink } from '../lib/listMapLinks';
import { listMissingFields, type RecordPatch } from '../lib/listMissingFields';
import { type NodePair, pairEqualNodes } from '../lib/pairEqualNodes';
import type { DocumentSource } from '../lib/parseImportFile';
import {
  hasPlusContent,
  substituteFreeContent,
} from '../lib/substituteFreeContent';

type RestorePlan = {
  /** The maps of the backup that have no equal on the device. */
  missingIndices: number[];
  /** The id on the device of each map of the backup. */
  mapIds: Map<string | undefined, string>;
  /** Add missing fields to the maps on the device, and repair their links to restored maps. */
  patches: RecordPatch[];
  containsPlusContent: boolean;
  skippedMapCount: number;
  updatedMapCount: number;
  divergedMapCount: number;
};

/** Resolves to the map of `localMaps` that equals `document` or an earlier restore of it. */
function findEqualMap(
  document: MapDocument,
  localMaps: Set<MapRecord>,
  onLocalVersion: (localDocument: MapDocument) => void,
): AppThunk<Promise<{ map: MapRecord; nodePairs: NodePair[] } | undefined>> {
  return async dispatch => {
    for (const map of localMaps) {
      const localDocument =
        map.createdAt === document.map.createdAt &&
        map.title === document.map.title &&
        (await dispatch(readDocument(map.id)));
      if (localDocument) {
        onLocalVersion(localDocument);
        const nodePairs =
          pairEqualNodes(localDocument, document) ??
          pairEqualNodes(localDocument, substituteFreeContent(document));
        if (nodePairs) {
          return { map, nodePairs };
        }
      }
    }
    return undefined;
  };
}

/** Compares by content, since a restored map has new ids. Each local map matches once. */
export function planRestore(
  backup: DocumentSource,
  reportProgress: (progress: number) => Promise<void>,
): AppThunk<Promise<RestorePlan>> {
  return async (dispatch, getState) => {
    if (selectLibraryStatus(getState()) !== 'ready') {
      await dispatch(loadLibrary());
    }
    const unmatchedMaps = new Set(
      selectMapSummaries(getState()).flatMap(summary => summary.map ?? []),
    );
    const liveMapIds = new Set<string | undefined>(
      Array.from(unmatchedMaps, map => map.id),
    );
    const mapIds: RestorePlan['mapIds'] = new Map();
    const brokenLinksByNodeId = new Map<string, MapLink>();
    const missingMapsByIndex = new Map<number, MapRecord>();
    const patchesById = new Map<string, RecordPatch>();
    let containsPlusContent = false;
    let updatedMapCount = 0;
    let index = 0;
    for (const document of backup.iterateDocuments()) {
      const match = await dispatch(
        findEqualMap(document, unmatchedMaps, localDocument =>
          listMapLinks(localDocument, document)
            .filter(({ record }) => !liveMapIds.has(record.linkedMapId))
            .forEach(link => brokenLinksByNodeId.set(link.record.id, link)),
        ),
      );
      mapIds.set(document.map.id, match?.map.id ?? createId());
      if (match) {
        unmatchedMaps.delete(match.map);
        const patches = listMissingFields(
          match.map,
          document.map,
          match.nodePairs,
        );
        patches.forEach(patch => patchesById.set(patch.record.id, patch));
        updatedMapCount += Number(patches.length > 0);
      } else {
        missingMapsByIndex.set(index, document.map);
        containsPlusContent ||= hasPlusContent(document);
      }
      await reportProgress(++index / backup.mapCount);
    }
    for (const { record, backupMapId } of brokenLinksByNodeId.values()) {
      const linkedMapId = mapIds.get(backupMapId) ?? record.linkedMapId;
      const fields = { ...patchesById.get(record.id)?.fields, linkedMapId };
      patchesById.set(record.id, { collection: 'nodes', record, fields });
    }
    // Every version of a map has the same `createdAt`.
    const creationTimes = new Set(
      Array.from(unmatchedMaps, map => map.createdAt),
    );
    return {
      mapIds,
      patches: [...patchesById.values()],
      missingIndices: [...missingMapsByIndex.keys()],
      containsPlusContent,
      skippedMapCount:
        backup.mapCount - missingMapsByIndex.size - updatedMapCount,
      updatedMapCount,
      divergedMapCount: [...missingMapsByIndex.values()].filter(map =>
        creationTimes.has(map.createdAt),
      ).length,
    };
  };
}
