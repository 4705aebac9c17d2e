import type { StrokeRecord, StrokeTool } from '@abstract/records/types';

export const STROKE_WIDTH_NAMES = ['thin', 'medium', 'thick'] as const;

export const STROKE_WIDTHS: Record<
  StrokeTool,
  Record<(typeof STROKE_WIDTH_NAMES)[number], number>
> = {
  highlighter: { thin: 11, medium: 20, thick: 32 },
  pen: { thin: 1.6, medium: 3, thick: 6 },
};

export const NEUTRAL_PRESSURE = 0.5;
/** The change of width, relative to the nominal width, from no pressure to full pressure. */
const PRESSURE_SENSITIVITY = 1.1;

type WidthFields = Pick<
  StrokeRecord,
  'strokeTool' | 'strokeWidth' | 'pressures'
>;

export function getStrokeWidth(
  { strokeTool, strokeWidth }: WidthFields,
  pressure = NEUTRAL_PRESSURE,
): number {
  return (
    (strokeWidth ?? STROKE_WIDTHS[strokeTool].medium) *
    (1 + PRESSURE_SENSITIVITY * (pressure - NEUTRAL_PRESSURE))
  );
}

/** Returns the greatest distance of the stroke's edge from its centreline. */
export function getStrokeRadius(stroke: WidthFields): number {
  return getStrokeWidth(stroke, stroke.pressures ? 1 : NEUTRAL_PRESSURE) / 2;
}
