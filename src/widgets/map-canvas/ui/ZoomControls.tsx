import { useTranslation } from 'react-i18next';

import { editorActions } from '@entities/editor/model/editorSlice';
import { useAppDispatch } from '@shared/lib/store/hooks';
import { IconButton } from '@shared/ui/IconButton';
import { Panel } from '@shared/ui/Panel';

import type { ViewportController } from '../model/createViewportController';
import { ZoomLevelButton } from './ZoomLevelButton';

type Props = { controller: ViewportController };

export function ZoomControls({ controller }: Props) {
  const { t } = useTranslation('canvas');
  const dispatch = useAppDispatch();
  const stepZoom = (direction: -1 | 0 | 1) =>
    dispatch(editorActions.requestViewport({ kind: 'zoom', direction }));

  return (
    <Panel
      role="group"
      aria-label={t('zoom.group')}
      flexDirection="row"
      padding={1}
    >
      <IconButton
        icon="minus"
        label={t('zoom.out')}
        onPress={() => stepZoom(-1)}
      />
      <ZoomLevelButton controller={controller} onPress={() => stepZoom(0)} />
      <IconButton
        icon="plus"
        label={t('zoom.in')}
        onPress={() => stepZoom(1)}
      />
      <IconButton
        icon="maximize"
        label={t('zoom.fit')}
        onPress={() => dispatch(editorActions.requestViewport({ kind: 'fit' }))}
      />
    </Panel>
  );
}
