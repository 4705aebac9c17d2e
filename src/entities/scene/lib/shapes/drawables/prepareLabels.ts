import type { Drawable } from '../types';

/** Shapes the labels of one scene's `drawables` together, which is faster. */
export function prepareLabels(drawables: Drawable[]): void {
  drawables
    .find(({ textEngine }) => textEngine)
    ?.textEngine?.prepareTexts?.(drawables.map(({ text = '' }) => text));
}
