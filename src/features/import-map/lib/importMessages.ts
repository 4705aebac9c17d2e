import { MAX_NODE_COUNT, MAX_NODE_DEPTH } from '@abstract/records/limits';
import { MAX_IMPORT_MEGABYTE_COUNT } from '@shared/config/fileFormats';
import { i18n } from '@shared/lib/i18n/i18n';

import type { ImportFailure, ImportSummary } from '../model/types';

export function formatFailure(failure: ImportFailure): string {
  const cause = i18n.t(`transfer:import.failures.${failure.reason}`, {
    maxNodeCount: MAX_NODE_COUNT,
    maxDepth: MAX_NODE_DEPTH,
    maxMegabyteCount: MAX_IMPORT_MEGABYTE_COUNT,
  });
  const locationKey = (['entryName', 'lineNumber', 'fieldPath'] as const).find(
    key => failure[key],
  );
  return locationKey
    ? i18n.t(`transfer:import.locations.${locationKey}`, {
        cause,
        location: failure[locationKey],
      })
    : cause;
}

/** Returns the title and message of the summary dialog. */
export function formatResult({
  mapIds,
  insertedNodeCount,
  skippedMapCount,
  updatedMapCount,
  divergedMapCount,
}: ImportSummary) {
  const message = [
    updatedMapCount > 0 &&
      i18n.t('transfer:import.updated', { count: updatedMapCount }),
    skippedMapCount > 0 &&
      i18n.t('transfer:import.skipped', { count: skippedMapCount }),
    divergedMapCount > 0 &&
      i18n.t('transfer:import.diverged', { count: divergedMapCount }),
  ]
    .filter(Boolean)
    .join('\n');
  if (mapIds.length > 0) {
    return {
      title: i18n.t('transfer:import.completed', { count: mapIds.length }),
      message,
    };
  }
  if (insertedNodeCount > 0) {
    return {
      title: i18n.t('transfer:import.inserted', { count: insertedNodeCount }),
    };
  }
  if (updatedMapCount > 0) {
    return { title: i18n.t('transfer:import.restored'), message };
  }
  return message
    ? { title: i18n.t('transfer:import.nothingToRestore'), message }
    : {
        title: i18n.t('transfer:import.nothingImported'),
        message: i18n.t('transfer:import.unchanged'),
      };
}
