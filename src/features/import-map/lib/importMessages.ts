import { MAX_NODE_COUNT, MAX_NODE_DEPTH } from '@abstract/records/limits';
import { MAX_IMPORT_MEGABYTE_COUNT } from '@shared/config/fileFormats';
import { i18n } from '@shared/lib/i18n/i18n';
import { OMISSION_KINDS, type OmissionKind } from '@shared/lib/outline/types';

import type { ImportFailure } from '../model/types';

export function formatOmissions(omissions: OmissionKind[]): string {
  const items = OMISSION_KINDS.flatMap(kind => {
    const count = omissions.filter(omission => omission === kind).length;
    return count > 0
      ? i18n.t(`transfer:import.omissions.${kind}`, { count })
      : [];
  });
  return i18n.t('transfer:import.omitted', {
    items: items.join(i18n.t('transfer:import.listSeparator')),
  });
}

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
