import { useTranslation } from 'react-i18next';

import { TRIAL_DAYS } from '@abstract/entitlement/constants';

import type { PlanOption } from '../lib/offerRules';

export function usePlanHint({ kind, savingPercent }: PlanOption) {
  const { t } = useTranslation('plus');

  if (kind === 'trial') {
    return t('offers.trialHint', { count: TRIAL_DAYS });
  }
  return savingPercent > 0
    ? t('offers.savingHint', { percent: savingPercent })
    : undefined;
}
