import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { selectMapSummary } from '@entities/map/model/librarySlice';
import { selectSettings } from '@entities/settings/model/settingsSlice';
import { useAppSelector, useAppStore } from '@shared/lib/store/hooks';

/**
 * Leaves the editor when a launch asks for a new map that was left untouched,
 * and so never stored. Returns whether it is leaving.
 */
export function useUntouchedMapExit(mapId: string): boolean {
  const navigation = useNavigation();
  const store = useAppStore();
  const [wasOpen] = useState(() => store.getState().openMap.mapId === mapId);
  const isUntouched = useAppSelector(
    state =>
      !wasOpen &&
      state.openMap.mapId === mapId &&
      state.openMap.status === 'notFound' &&
      !state.openMap.replacementMapId &&
      !selectMapSummary(state, mapId) &&
      selectSettings(state).lastNewMapId === mapId,
  );

  useEffect(() => {
    if (isUntouched) {
      navigation.goBack();
    }
  }, [isUntouched, navigation]);

  return isUntouched;
}
