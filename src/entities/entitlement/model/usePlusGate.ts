import { useNavigation } from '@react-navigation/native';

import type { PlusFeature } from '@abstract/entitlement/plusFeatures';
import { useAppSelector } from '@shared/lib/store/hooks';

import { selectHasFeature } from './selectors';

export function usePlusGate(feature: PlusFeature) {
  const navigation = useNavigation();
  const isLocked = !useAppSelector(state => selectHasFeature(state, feature));
  const openPaywall = () => navigation.navigate('Paywall', { feature });

  return {
    isLocked,
    openPaywall,
    /** Runs `action` when `feature` is granted; otherwise opens the paywall. */
    requirePlus: (action: () => void) => (isLocked ? openPaywall() : action()),
  };
}
