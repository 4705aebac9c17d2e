import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import mixPlugin from 'colord/plugins/mix';

import type { PaperColor } from '@abstract/records/types';
import { INK_COLOR, PAPER_COLOR_VALUES } from '@shared/config/mapColors';

import type { Shape } from './types';

extend([a11yPlugin, mixPlugin]);

const MIN_TEXT_CONTRAST = 4.55;
/** The fraction of its added weight that a wholly faded label loses. */
const MAX_WEIGHT_LOSS = 0.8;

const palestColors: Partial<Record<PaperColor, string>> = {};

function findPalestColor(paper: string): string {
  let color = colord(paper).mix(INK_COLOR, 0.5);
  while (color.contrast(paper) < MIN_TEXT_CONTRAST) {
    color = color.mix(INK_COLOR, 0.02);
  }
  return color.toHex();
}

/** Moves the text of `label` towards the palest legible grey. `fade` is from 0 to 1. */
export function fadeLabel(
  label: Shape[],
  fade: number,
  paperColor: PaperColor,
): Shape[] {
  if (fade === 0) {
    return label;
  }
  const palestColor = (palestColors[paperColor] ??= findPalestColor(
    PAPER_COLOR_VALUES[paperColor],
  ));
  return label.map(shape =>
    'runs' in shape
      ? {
          ...shape,
          color: colord(shape.color).mix(palestColor, fade).toHex(),
          runs: shape.runs.map(run => ({
            ...run,
            outlineWidth: run.outlineWidth * (1 - MAX_WEIGHT_LOSS * fade),
          })),
        }
      : shape,
  );
}
