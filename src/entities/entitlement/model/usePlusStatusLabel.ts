import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@shared/lib/store/hooks';
import type { RootState } from '@shared/lib/store/types';

import {
  selectHasPlus,
  selectPendingProduct,
  selectPlusState,
  selectSubscription,
} from './selectors';

function selectStatusKey(state: RootState) {
  if (selectPendingProduct(state) && !selectHasPlus(state)) {
    return 'pending';
  }
  const plusState = selectPlusState(state);
  switch (plusState) {
    case 'free':
    case 'lifetime':
      return plusState;
    case 'trial':
    case 'trialEnding':
      return 'trial';
    case 'active': {
      const subscription = selectSubscription(state);
      return subscription?.isPlanKnown ? subscription.product : 'subscribed';
    }
    default:
      return 'ended';
  }
}

export function usePlusStatusLabel(): string {
  const { t } = useTranslation('plus');
  return t(`status.${useAppSelector(selectStatusKey)}`);
}
