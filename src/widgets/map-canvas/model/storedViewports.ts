import type { Point, Viewport } from '@entities/scene/lib/geometry/types';
import {
  selectSettings,
  settingsActions,
} from '@entities/settings/model/settingsSlice';
import type { AppThunk, RootState } from '@shared/lib/store/types';

import { alignPoints, convertToMapPoint } from '../lib/viewportMath';

const MAX_STORED_COUNT = 30;

export function selectStoredViewport(
  state: RootState,
  mapId: string,
  screenCenter: Point,
): Viewport | undefined {
  const entry = selectSettings(state).mapViewports.find(
    candidate => candidate.mapId === mapId,
  );
  return entry && alignPoints(entry, screenCenter, entry.zoom);
}

/** Stores the map point at `screenCenter`, so any window size can restore it. */
export function storeViewport(
  mapId: string,
  viewport: Viewport,
  screenCenter: Point,
): AppThunk {
  return (dispatch, getState) => {
    const mapViewports = [
      {
        mapId,
        ...convertToMapPoint(viewport, screenCenter),
        zoom: viewport.zoom,
      },
      ...selectSettings(getState()).mapViewports.filter(
        entry => entry.mapId !== mapId,
      ),
    ].slice(0, MAX_STORED_COUNT);
    dispatch(settingsActions.updateSettings({ mapViewports }));
  };
}
