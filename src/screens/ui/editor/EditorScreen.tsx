import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@shared/config/routes';
import { Button } from '@shared/ui/Button';
import { EmptyState } from '@shared/ui/EmptyState';
import { LoadingState } from '@shared/ui/LoadingState';

import { useWorkspaceModule } from './loadEditorWorkspace';
import { MapEditor } from './MapEditor';
import { useEditorSession } from './useEditorSession';

type Props = ScreenProps<'Editor'>;

export function EditorScreen({ navigation, route: { params } }: Props) {
  const { t } = useTranslation('canvas');
  const status = useEditorSession(params);
  const Workspace = useWorkspaceModule()?.EditorWorkspace ?? null;

  if (status === 'ready') {
    return <MapEditor key={params.mapId} Workspace={Workspace} />;
  }
  if (status === 'notFound' || status === 'unreadable') {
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
