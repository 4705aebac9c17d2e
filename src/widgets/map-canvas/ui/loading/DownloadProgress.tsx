import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getDownloadProgress,
  subscribeToDownloadProgress,
} from '@entities/scene/lib/renderers/skia/downloadProgress';
import { Card } from '@shared/ui/Card';
import { ProgressBar } from '@shared/ui/ProgressBar';
import { Text } from '@shared/ui/Text';

/** The rest is the code that loads after CanvasKit. */
const CANVASKIT_FRACTION = 0.95;

export function DownloadProgress() {
  const { t } = useTranslation('canvas');
  const progress = useSyncExternalStore(
    subscribeToDownloadProgress,
    getDownloadProgress,
  );

  return (
    <Card paddingHorizontal={14} paddingVertical={10} gap={6}>
      <Text aria-hidden variant="caption" textAlign="center">
        {t('loadingRenderer')}
      </Text>
      <ProgressBar
        label={t('loadingRenderer')}
        progress={progress * CANVASKIT_FRACTION}
      />
    </Card>
  );
}
