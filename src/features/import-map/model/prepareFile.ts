import type {
  CollectionName,
  MapDocument,
  RecordChange,
} from '@abstract/records/types';
import { copyDocument } from '@entities/map/lib/copyDocument';
import { createDocument } from '@entities/map/model/commands/createDocument';
import { createIncidentalUpdate } from '@entities/map/model/commands/recordChanges';
import { createWriteContext } from '@entities/map/model/executeCommand';
import { selectMapSummary } from '@entities/map/model/librarySlice';
import { getDefaultMapFont } from '@shared/lib/i18n/getDefaultMapFont';
import type { AppThunk } from '@shared/lib/store/types';

import { collapseToOverview } from '../lib/collapseToOverview';
import type { DocumentSource, FileContent } from '../lib/parseImportFile';
import { hasPlusContent } from '../lib/substituteFreeContent';
import { planRestore } from './planRestore';
import type { ImportSummary } from './types';

/** The documents have new ids. */
type PreparedFile = DocumentSource &
  Partial<
    Pick<
      ImportSummary,
      'omissions' | 'skippedMapCount' | 'updatedMapCount' | 'divergedMapCount'
    >
  > & {
    containsPlusContent?: boolean;
    /** Changes to the maps that are already on the device. */
    localChanges?: RecordChange[];
  };

/** Validates every map of a file, so that a faulty file is refused whole. */
export function prepareFile(
  content: FileContent,
  reportProgress: (progress: number) => Promise<void>,
): AppThunk<Promise<PreparedFile>> {
  return async (dispatch, getState, dependencies) => {
    const writeContext = createWriteContext(dependencies);
    if (content.kind === 'export') {
      return {
        mapCount: 1,
        iterateDocuments: () => [copyDocument(content.document, writeContext)],
        containsPlusContent: hasPlusContent(content.document),
      };
    }
    if (content.kind === 'backup') {
      const { missingIndices, mapIds, patches, ...plan } = await dispatch(
        planRestore(content, reportProgress),
      );
      return {
        ...plan,
        mapCount: missingIndices.length,
        localChanges: patches.flatMap(({ collection, record, fields }) =>
          createIncidentalUpdate<CollectionName>(
            writeContext,
            collection,
            record,
            fields,
          ),
        ),
        *iterateDocuments() {
          const copiedIds = new Set<string>();
          for (const document of content.iterateDocuments(missingIndices)) {
            // A map that the archive holds twice needs two ids.
            const isIdInUse =
              selectMapSummary(getState(), mapIds.get(document.map.id) ?? '') ??
              copiedIds.has(document.map.id);
            copiedIds.add(document.map.id);
            yield copyDocument(document, writeContext, {
              mapIds: isIdInUse ? undefined : mapIds,
              isReplacement: true,
            });
          }
        },
      };
    }
    const { outlines } = content;
    const style = { font: getDefaultMapFont() };
    const documents: MapDocument[] = [];
    for (const {
      nodes: [root],
      relations,
    } of outlines) {
      await reportProgress((documents.length + 0.5) / outlines.length);
      documents.push(
        collapseToOverview(
          createDocument(writeContext, { root, relations, style }),
        ),
      );
    }
    return {
      mapCount: documents.length,
      iterateDocuments: () => documents,
      omissions: outlines.flatMap(outline => outline.omissions),
    };
  };
}
