import { useTranslation } from 'react-i18next';

import { TRIAL_REMINDER_DAYS } from '@abstract/entitlement/constants';
import {
  selectSettings,
  settingsActions,
} from '@entities/settings/model/settingsSlice';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';
import { Card } from '@shared/ui/Card';
import { showToast } from '@shared/ui/showToast';
import { Switch } from '@shared/ui/Switch';

import { selectTrial } from '../../model/noticeSelectors';
import { enableTrialNotification } from '../../model/trialNotification';

export function TrialNotificationSwitch() {
  const { t } = useTranslation('plus');
  const dispatch = useAppDispatch();
  const trial = useAppSelector(selectTrial);
  const { notificationsAllowed } = useAppSelector(selectSettings);

  async function setEnabled(isEnabled: boolean) {
    if (!isEnabled) {
      dispatch(settingsActions.updateSettings({ notificationsAllowed: false }));
    } else if (!(await dispatch(enableTrialNotification()))) {
      showToast({ message: t('trialReminder.denied') });
    }
  }

  return (
    trial && (
      <Card paddingHorizontal={16} paddingVertical={10}>
        <Switch
          label={t('trialReminder.switchLabel')}
          description={t('trialReminder.switchDescription', {
            count: TRIAL_REMINDER_DAYS,
          })}
          value={notificationsAllowed}
          onChange={isEnabled => void setEnabled(isEnabled)}
        />
      </Card>
    )
  );
}
