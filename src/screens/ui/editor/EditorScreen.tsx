import { useNavigationState } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@shared/config/routes';
import { Button } from '@shared/ui/Button';
import { EmptyState } from '@shared/ui/EmptyState';
import { LoadingState } from '@shared/ui/LoadingState';

import { useWorkspaceModule } from './loadEditorWorkspace';
import { MapEditor } from './MapEditor';
import { useBrowserBack } from './useBrowserBack';
import { useEditorSession } from './useEditorSession';
import { useReplacementMap } from './useReplacementMap';
import { useUntouchedMapExit } from './useUntouchedMapExit';

type Props = ScreenProps<'Editor'>;

type SessionProps = Pick<Props, 'navigation'> & Pick<Props['route'], 'params'>;

function EditorSession({ navigation, params }: SessionProps) {
  const { t } = useTranslation('canvas');
  const status = useEditorSession(params);
  const isLeaving = useUntouchedMapExit(params.mapId);
  useReplacementMap(navigation);
  const workspace = useWorkspaceModule();

  if (status === 'ready') {
    return <MapEditor key={params.mapId} workspace={workspace} />;
  }
  if ((status === 'notFound' && !isLeaving) || status === 'unreadable') {
    return (
      <EmptyState
        icon={status === 'notFound' ? 'trash-2' : 'alert-triangle'}
        title={t(`${status}.title`)}
        message={t(`${status}.message`)}
      >
        <Button label={t('backToList')} onPress={() => navigation.goBack()} />
      </EmptyState>
    );
  }
  return <LoadingState />;
}

/** One map is open at a time, so a screen under a linked map reopens its own on return. */
export function EditorScreen({ navigation, route: { key, params } }: Props) {
  useBrowserBack();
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

  return (
    !isCovered && (
      <EditorSession
        navigation={navigation}
        params={wasCovered ? { mapId: params.mapId } : params}
      />
    )
  );
}
