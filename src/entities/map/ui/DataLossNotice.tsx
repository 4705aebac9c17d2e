import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';
import { Banner } from '@shared/ui/Banner';

import { selectMapSummary } from '../model/librarySlice';
import { dismissDataLoss } from '../model/libraryThunks';

export function DataLossNotice() {
  const { t } = useTranslation('storage');
  const dispatch = useAppDispatch();
  const mapId = useAppSelector(state => state.openMap.mapId ?? '');
  const dataLoss = useAppSelector(
    state => selectMapSummary(state, mapId)?.dataLoss,
  );

  return (
    dataLoss && (
      <Banner
        tone="warning"
        message={t(`dataLoss.${dataLoss}`)}
        onDismiss={() => dispatch(dismissDataLoss(mapId))}
      />
    )
  );
}
