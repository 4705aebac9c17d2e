import { StorageWarning } from '@entities/map/ui/StorageWarning';
import { useBackup } from '@features/export-map/model/useBackup';
import { ReviewFooter } from '@features/review-map/ui/ReviewFooter';
import { ReviewHeader } from '@features/review-map/ui/ReviewHeader';
import { useToolbarLayout } from '@widgets/canvas-toolbar/model/useToolbarLayout';

import { BarStack } from './BarStack';
import type { BarsProps } from './types';

const MAX_BAR_WIDTH = 560;

export function ReviewBars({ onInsetsChange }: BarsProps) {
  const isPhone = useToolbarLayout() === 'phone';
  const { backUpMaps } = useBackup();

  return (
    <>
      <BarStack edge="top" onHeightChange={top => onInsetsChange({ top })}>
        <ReviewHeader maxWidth={MAX_BAR_WIDTH} />
        <StorageWarning onExport={() => void backUpMaps()} />
      </BarStack>
      <BarStack
        edge="bottom"
        isDocked={isPhone}
        onHeightChange={bottom => onInsetsChange({ bottom })}
      >
        <ReviewFooter maxWidth={MAX_BAR_WIDTH} isDocked={isPhone} />
      </BarStack>
    </>
  );
}
