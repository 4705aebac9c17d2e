import type { StrokeTool } from '@abstract/records/types';

export const STROKE_STYLES: Record<
  StrokeTool,
  { width: number; opacity: number }
> = {
  highlighter: { width: 20, opacity: 0.52 },
  pen: { width: 3, opacity: 1 },
};
