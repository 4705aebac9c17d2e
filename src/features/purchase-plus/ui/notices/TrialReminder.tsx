import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DAY_MS } from '@abstract/entitlement/constants';
import { selectEntitlementTime } from '@entities/entitlement/model/selectors';
import { useDateFormat } from '@shared/lib/i18n/useDateFormat';
import { useAppSelector } from '@shared/lib/store/hooks';
import { ConfirmDialog } from '@shared/ui/ConfirmDialog';

import { describeTrial } from '../../lib/describePlan';
import { selectTrial } from '../../model/noticeSelectors';
import { useNoticeVisibility } from '../../model/useNoticeVisibility';

export function TrialReminder() {
  const { t } = useTranslation(['plus', 'common']);
  const navigation = useNavigation();
  const { formatDate } = useDateFormat();
  const trial = useAppSelector(selectTrial);
  const time = useAppSelector(selectEntitlementTime);
  const { isOpen, closeNotice } = useNoticeVisibility(trial?.isEnding ?? false);

  return (
    trial && (
      <ConfirmDialog
        isOpen={isOpen}
        isNotice
        title={t('trialReminder.title', {
          count: Math.round((Date.parse(trial.endsAt) - time) / DAY_MS),
        })}
        message={describeTrial(t, trial, formatDate(trial.endsAt))}
        cancelLabel={t('common:ok')}
        confirmLabel={t('trialReminder.review')}
        onCancel={closeNotice}
        onConfirm={() => {
          closeNotice();
          navigation.navigate('Plus');
        }}
      />
    )
  );
}
