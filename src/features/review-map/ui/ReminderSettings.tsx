import { useTranslation } from 'react-i18next';

import { getLocalTime } from '@abstract/records/reviewStates';
import {
  selectSettings,
  settingsActions,
} from '@entities/settings/model/settingsSlice';
import { getLanguage } from '@shared/lib/i18n/i18n';
import {
  useAppDispatch,
  useAppSelector,
  useServices,
} from '@shared/lib/store/hooks';
import { Card } from '@shared/ui/Card';
import { OptionGroup } from '@shared/ui/OptionGroup';
import { showToast } from '@shared/ui/showToast';
import { Switch } from '@shared/ui/Switch';

const HOURS = [8, 12, 18, 21];
const DEFAULT_HOUR = 18;

/** Absent in a browser, which cannot notify after its tab is closed. */
export function ReminderSettings() {
  const { t } = useTranslation('review');
  const dispatch = useAppDispatch();
  const { notifications } = useServices();
  const hour = useAppSelector(
    state => selectSettings(state).reviewReminderHour,
  );
  const setHour = (reviewReminderHour: number | null) =>
    dispatch(settingsActions.updateSettings({ reviewReminderHour }));

  async function setEnabled(isEnabled: boolean) {
    if (isEnabled && !(await notifications.requestPermission())) {
      showToast({ message: t('reminder.denied'), isExtended: true });
    } else {
      setHour(isEnabled ? DEFAULT_HOUR : null);
    }
  }

  return (
    notifications.deliversAfterExit && (
      <Card paddingHorizontal={16} paddingVertical={12} gap={10}>
        <Switch
          label={t('reminder.label')}
          description={t('reminder.description')}
          value={hour !== null}
          onChange={isEnabled => void setEnabled(isEnabled)}
        />
        {hour !== null && (
          <OptionGroup
            label={t('reminder.time')}
            isLabelHidden
            options={HOURS.map(value => ({
              value,
              label: new Date(getLocalTime(1, value)).toLocaleString(
                getLanguage(),
                { hour: 'numeric' },
              ),
            }))}
            value={hour}
            onChange={setHour}
          />
        )}
      </Card>
    )
  );
}
