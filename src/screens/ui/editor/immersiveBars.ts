import type { ComponentType } from 'react';

import type { ImmersiveMode } from '@entities/editor/model/types';

import { PresentationBars } from './PresentationBars';
import { ReviewBars } from './ReviewBars';
import type { BarsProps } from './types';

/** What each immersive mode shows in place of the editor's header and footer. */
export const IMMERSIVE_BARS: Record<ImmersiveMode, ComponentType<BarsProps>> = {
  present: PresentationBars,
  review: ReviewBars,
};
