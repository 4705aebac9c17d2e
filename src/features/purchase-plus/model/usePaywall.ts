import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import {
  selectHasPlus,
  selectPlusState,
} from '@entities/entitlement/model/selectors';
import { useAppSelector, useServices } from '@shared/lib/store/hooks';

import { selectRedundantPlan } from './noticeSelectors';
import { useRestore } from './useRestore';

/**
 * Closes the paywall once Plus arrives by purchase, approval, restore or
 * sign-in, unless a subscription is left to stop.
 */
export function usePaywall() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { billing } = useServices();
  const restoreFlow = useRestore();
  const hasPlus = useAppSelector(selectHasPlus);
  const hasLifetime = useAppSelector(selectPlusState) === 'lifetime';
  const redundantPlan = useAppSelector(selectRedundantPlan);
  const [hadPlusOnOpen] = useState(hasPlus);
  const [hasPurchased, setHasPurchased] = useState(false);

  const isComplete = hasPlus && (hasPurchased || !hadPlusOnOpen);
  const shouldClose =
    isComplete &&
    isFocused &&
    !redundantPlan &&
    !restoreFlow.isRestoring &&
    !restoreFlow.isTransferRequired;

  useEffect(() => {
    if (shouldClose) {
      navigation.goBack();
    }
  }, [shouldClose, navigation]);

  return {
    restoreFlow,
    hasNothingToBuy: isComplete || hasLifetime || (hasPlus && !billing),
    completePurchase: () => setHasPurchased(true),
  };
}
