import { selectHasEverHadPlus } from '@entities/entitlement/model/selectors';
import { detectPlusContent } from '@entities/map/model/spaceThunks';
import type { AppThunk } from '@shared/lib/store/types';

/** Resolves to `true` when a first upload would replace Plus paper or stickers. */
export function detectSubstitution(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) =>
    !selectHasEverHadPlus(getState()) && (await dispatch(detectPlusContent()));
}
