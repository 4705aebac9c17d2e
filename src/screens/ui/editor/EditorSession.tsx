import { useTranslation } from 'react-i18next';

import type { EditorParameters, ScreenProps } from '@shared/config/routes';
import { Button } from '@shared/ui/Button';
import { EmptyState } from '@shared/ui/EmptyState';
import { LoadingState } from '@shared/ui/LoadingState';

import { useEditorSession } from './useEditorSession';
import { useReplacementMap } from './useReplacementMap';
import { useUntouchedMapExit } from './useUntouchedMapExit';

type Props = {
  navigation: ScreenProps<'Editor'>['navigation'];
  params: EditorParameters;
};

/** Keeps the map open, and shows its status unless it is ready. */
export function EditorSession({ navigation, params }: Props) {
  const { t } = useTranslation('canvas');
  const status = useEditorSession(params);
  const isLeaving = useUntouchedMapExit(params.mapId);
  useReplacementMap(navigation);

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
  return status !== 'ready' && <LoadingState />;
}
