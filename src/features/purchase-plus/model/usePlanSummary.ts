import { useTranslation } from 'react-i18next';

import {
  selectEntitlement,
  selectSubscription,
} from '@entities/entitlement/model/selectors';
import { useDateFormat } from '@shared/lib/i18n/useDateFormat';
import { useAppSelector } from '@shared/lib/store/hooks';

import { describeTrial, getSubscriptionMessageKey } from '../lib/describePlan';
import { selectTrial } from './noticeSelectors';

/** Returns the sentence that states the current plan's next date. */
export function usePlanSummary(): string {
  const { t } = useTranslation('plus');
  const { formatDate } = useDateFormat();
  const { product, lapsedAt } = useAppSelector(selectEntitlement);
  const subscription = useAppSelector(selectSubscription);
  const trial = useAppSelector(selectTrial);

  if (lapsedAt) {
    return t('summary.ended', { date: formatDate(lapsedAt) });
  }
  if (product === 'lifetime') {
    return t('summary.lifetime');
  }
  if (trial) {
    return describeTrial(t, trial, formatDate(trial.endsAt));
  }
  return subscription?.expiresAt
    ? t(getSubscriptionMessageKey(subscription), {
        date: formatDate(subscription.expiresAt),
      })
    : t('summary.free');
}
