import { MAX_TITLE_LENGTH } from '@abstract/records/limits';
import type { MapSummary } from '@entities/map/api/types';
import { getDisplayTitle } from '@entities/map/lib/getDisplayTitle';
import { duplicateMap } from '@entities/map/model/libraryThunks';
import { i18n } from '@shared/lib/i18n/i18n';
import type { AppThunk } from '@shared/lib/store/types';
import { showToast } from '@shared/ui/showToast';

export function duplicateWithTitle(
  summary: MapSummary,
): AppThunk<Promise<string | null>> {
  return async dispatch => {
    const title = getDisplayTitle(summary);
    const copyTitle = i18n.t('library:duplicate.title', { title });
    const copyId = await dispatch(
      duplicateMap(
        summary.id,
        copyTitle.length > MAX_TITLE_LENGTH ? title : copyTitle,
      ),
    );
    if (copyId === null) {
      showToast({ message: i18n.t('library:duplicate.error'), tone: 'error' });
    }
    return copyId;
  };
}
