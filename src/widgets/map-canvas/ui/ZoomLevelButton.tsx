import { useTranslation } from 'react-i18next';

import { Text } from '@shared/ui/Text';
import { Touchable } from '@shared/ui/Touchable';

import type { ViewportController } from '../model/createViewportController';
import { useSettledViewport } from '../model/useSettledViewport';

type Props = { controller: ViewportController; onPress: () => void };

export function ZoomLevelButton({ controller, onPress }: Props) {
  const { t } = useTranslation('canvas');
  const percent = Math.round(useSettledViewport(controller).zoom * 100);

  return (
    <Touchable
      aria-label={t('zoom.reset', { percent })}
      minWidth={48}
      alignItems="center"
      justifyContent="center"
      onPress={onPress}
    >
      <Text fontSize={15}>{t('zoom.level', { percent })}</Text>
    </Touchable>
  );
}
