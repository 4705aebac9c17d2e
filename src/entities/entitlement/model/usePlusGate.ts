import { useNavigation } from '@react-navigation/native';

import type { PlusFeature } from '@abstract/entitlement/plusFeatures';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';

import { selectHasFeature } from './selectors';

export function usePlusGate(feature: PlusFeature) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isLocked = !useAppSelector(state => selectHasFeature(state, feature));
  const openPaywall = () => navigation.navigate('Paywall', { feature });

  /** Runs `action` now, or on return from the paywall if `feature` is granted by then. */
  function requirePlus(action: () => void) {
    if (!isLocked) {
      return action();
    }
    // A sheet unmounts its content behind the paywall, so the screen holds the listener.
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      if (
        dispatch((_dispatch, getState) => selectHasFeature(getState(), feature))
      ) {
        action();
      }
    });
    openPaywall();
  }

  return { isLocked, openPaywall, requirePlus };
}
