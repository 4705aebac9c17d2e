import { useNavigationState } from '@react-navigation/native';
import { useState } from 'react';

import { selectMapStatus } from '@entities/map/model/documentSlice';
import type { ScreenProps } from '@shared/config/routes';
import { useAppSelector } from '@shared/lib/store/hooks';

import { EditorSession } from './EditorSession';
import { useWorkspaceModule } from './loadEditorWorkspace';
import { MapEditor } from './MapEditor';
import { useBrowserBack } from './useBrowserBack';

/**
 * Without `params` the screen is preloaded, and mounts its bars ahead of a map.
 * One map is open at a time, so a screen under a linked map reopens its own on return.
 */
export function EditorScreen({
  navigation,
  route: { key, params },
}: ScreenProps<'Editor'>) {
  useBrowserBack();
  const workspace = useWorkspaceModule();
  const mapId = params?.mapId;
  const status = useAppSelector(state => selectMapStatus(state, mapId));
  const isCovered = useNavigationState(({ routes }) =>
    routes
      .filter(({ name }) => name === 'Editor')
      .slice(0, -1)
      .some(route => route.key === key),
  );
  const [wasCovered, setWasCovered] = useState(false);
  if (isCovered && !wasCovered) {
    setWasCovered(true);
  }
  const [firstMapId, setFirstMapId] = useState(mapId);
  if (mapId && !firstMapId) {
    setFirstMapId(mapId);
  }

  return (
    !isCovered && (
      <>
        {(status === 'ready' || status === 'loading') && (
          <MapEditor
            key={mapId === firstMapId ? null : mapId}
            workspace={workspace}
            hasMap={status === 'ready'}
          />
        )}
        {params ? (
          <EditorSession
            navigation={navigation}
            params={wasCovered ? { mapId: params.mapId } : params}
          />
        ) : (
          workspace && <workspace.CanvasWarmUp />
        )}
      </>
    )
  );
}
