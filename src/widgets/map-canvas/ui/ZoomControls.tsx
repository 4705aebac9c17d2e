import { useTranslation } from 'react-i18next';

import { useAction } from '@entities/editor/model/actions/useAction';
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
  const resetZoom = () =>
    dispatch(editorActions.requestViewport({ kind: 'zoom', direction: 0 }));

  return (
    <Panel
      role="group"
      aria-label={t('zoom.group')}
      flexDirection="row"
      padding={1}
    >
      <IconButton {...useAction('zoomOut')} icon="minus" />
      <ZoomLevelButton controller={controller} onPress={resetZoom} />
      <IconButton {...useAction('zoomIn')} icon="plus" />
      <IconButton {...useAction('fit')} />
    </Panel>
  );
}
