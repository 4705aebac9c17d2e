import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { settingsActions } from '@entities/settings/model/settingsSlice';
import { isWebKit } from '@shared/lib/isWebKit';
import {
  useAppDispatch,
  useAppSelector,
  useServices,
} from '@shared/lib/store/hooks';
import { Banner } from '@shared/ui/Banner';

import { selectIsReminderDue } from '../model/selectors';
import { StorageRiskSheet } from './StorageRiskSheet';

/** Only WebKit evicts on a schedule, so only there does the map list warn. */
export function StorageRiskBanner() {
  const { t } = useTranslation('browser', { keyPrefix: 'storageRisk' });
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isDue = useAppSelector(
    state => isWebKit() && selectIsReminderDue(state, clock.getTime()),
  );

  return (
    <>
      {isDue && (
        <Banner
          tone="warning"
          message={t('inactivity')}
          action={{ label: t('title'), onPress: () => setIsSheetOpen(true) }}
          onDismiss={() =>
            dispatch(
              settingsActions.updateSettings({
                storageRiskDismissTime: clock.getTime(),
              }),
            )
          }
        />
      )}
      {isSheetOpen && (
        <StorageRiskSheet onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
