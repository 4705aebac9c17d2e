import { formatOmissions } from '@shared/lib/outline/formatOmissions';
import { showToast } from '@shared/ui/showToast';

import { useImport } from './useImport';

/** Imports files as new maps, and opens the map when it is the only one. */
export function useMapImport(onOpenMap: (mapId: string) => void) {
  return useImport(
    async () => (await import('./importFiles')).importFiles,
    ({
      mapIds: [mapId, secondMapId],
      omissions,
      skippedMapCount,
      updatedMapCount,
      divergedMapCount,
    }) => {
      if (
        !mapId ||
        secondMapId ||
        skippedMapCount + updatedMapCount + divergedMapCount > 0
      ) {
        return false;
      }
      onOpenMap(mapId);
      if (omissions.length > 0) {
        showToast({ message: formatOmissions(omissions), isExtended: true });
      }
      return true;
    },
  );
}
