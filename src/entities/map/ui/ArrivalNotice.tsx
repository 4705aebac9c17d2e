import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';
import { Banner } from '@shared/ui/Banner';

import {
  selectIsOpenMapArriving,
  stopAwaitingUpload,
} from '../model/arrivingMaps';

export function ArrivalNotice() {
  const { t } = useTranslation('storage');
  const dispatch = useAppDispatch();

  return (
    useAppSelector(selectIsOpenMapArriving) && (
      <Banner
        icon="download-cloud"
        title={t('arriving.title')}
        message={t('arriving.message')}
        action={{
          label: t('arriving.action'),
          onPress: () => dispatch(stopAwaitingUpload()),
        }}
      />
    )
  );
}
