import { PresentationBar } from '@features/present-map/ui/PresentationBar';

import { BarStack } from './BarStack';
import type { BarsProps } from './types';

/** The empty stack measures the top safe area. */
export function PresentationBars({ onInsetsChange }: BarsProps) {
  return (
    <>
      <BarStack edge="top" onHeightChange={top => onInsetsChange({ top })}>
        {null}
      </BarStack>
      <BarStack
        edge="bottom"
        onHeightChange={bottom => onInsetsChange({ bottom })}
      >
        <PresentationBar />
      </BarStack>
    </>
  );
}
