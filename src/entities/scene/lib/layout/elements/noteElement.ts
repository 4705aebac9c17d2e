import { getRandomValue, getRecordSeed } from '../../geometry/noise';
import { ORIGIN } from '../../geometry/points';
import {
  createCenteredRect,
  getDistanceToRect,
  translateRect,
} from '../../geometry/rects';
import type { TextAlign } from '../../text/types';
import { isRightToLeft } from '../../text/unicode';
import { isConcealed } from '../queries/questions';
import { getNoteStyle } from '../styles/layoutStyles';
import type { MeasureContext } from '../types';
import { createLabelFrame } from './createLabelFrame';
import type { DecorationDefinition } from './types';

/** Returns the geometry of a note that is centred on the origin. */
export function measureNote(
  text: string,
  { textEngine, layoutStyle }: MeasureContext,
) {
  const style = getNoteStyle(layoutStyle, text);
  const startAlign = isRightToLeft(text) ? 'right' : 'left';
  const textAlign: TextAlign = style.isStartAligned ? startAlign : 'center';
  const { minSize, padding } = style;
  const textSize = textEngine.measureText(text, style);
  return {
    style,
    textAlign,
    textRect: createCenteredRect(ORIGIN, textSize),
    bounds: createCenteredRect(ORIGIN, {
      width: Math.max(minSize.width, textSize.width + 2 * padding.x),
      height: Math.max(minSize.height, textSize.height + 2 * padding.y),
    }),
  };
}

/** Returns a rotation of 1.4 to 3.2 degrees in either direction, in radians. */
export function getNoteRotation(seed: number): number {
  const value = getRandomValue(seed, 0);
  return Math.sign(value) * 0.025 + value * 0.03;
}

export const noteElement: DecorationDefinition<'note'> = {
  measureContent({ text }, context) {
    const { bounds, textRect } = measureNote(text, context);
    const isExclusive = !context.layoutStyle.allowsMarginOverlap;
    return { bounds, body: { cover: bounds, text: textRect, isExclusive } };
  },
  getBounds: ({ bounds }) => bounds,
  getRotation: ({ record }) => getNoteRotation(getRecordSeed(record)),
  getHitLayer: ({ bounds }, point, tolerance) =>
    getDistanceToRect(point, bounds) <= tolerance ? 'opaque' : null,
  getLabelFrame({ record, position }, context) {
    const { textRect, style, textAlign } = measureNote(record.text, context);
    return createLabelFrame(
      record.text,
      translateRect(textRect, position),
      style,
      {
        textAlign,
        rotation: getNoteRotation(getRecordSeed(record)),
      },
    );
  },
  getAccessibleText: (note, { t, question }) =>
    t('elements.note', {
      text: isConcealed(note, question)
        ? t('elements.concealed')
        : note.record.text,
    }),
};
