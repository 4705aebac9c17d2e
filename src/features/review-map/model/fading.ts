import { millisecondsInHour } from 'date-fns/constants';
import { useMemo } from 'react';

import { getScheduledState } from '@abstract/records/reviewStates';
import type { NodeRecord } from '@abstract/records/types';
import { selectImmersiveMode } from '@entities/editor/model/editorSlice';
import {
  selectSettings,
  settingsActions,
} from '@entities/settings/model/settingsSlice';
import { i18n } from '@shared/lib/i18n/i18n';
import { useAppSelector, useServices } from '@shared/lib/store/hooks';
import type { AppThunk, RootState } from '@shared/lib/store/types';
import { showToast } from '@shared/ui/showToast';

import { computeFade } from '../lib/scheduler';

export const selectShowsFading = (state: RootState) =>
  selectSettings(state).showsFading;

/** A presentation, like an export, shows no review progress. */
export const selectIsFadingDrawn = (state: RootState) =>
  selectShowsFading(state) && selectImmersiveMode(state) !== 'present';

export function toggleFading(): AppThunk {
  return (dispatch, getState) => {
    const showsFading = !selectShowsFading(getState());
    dispatch(settingsActions.updateSettings({ showsFading }));
    if (showsFading) {
      showToast({ message: i18n.t('review:fadingHint') });
    }
  };
}

/** Returns `SceneOverlay.getLabelFade`. It changes hourly, since each change redraws the canvas. */
export function useLabelFade() {
  const { clock } = useServices();
  const hour = useAppSelector(state =>
    selectIsFadingDrawn(state)
      ? Math.floor(clock.getTime() / millisecondsInHour)
      : null,
  );
  return useMemo(() => {
    const time = clock.getTime();
    return hour === null
      ? undefined
      : (record: NodeRecord) => computeFade(getScheduledState(record), time);
  }, [clock, hour]);
}
