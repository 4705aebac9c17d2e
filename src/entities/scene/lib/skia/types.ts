import type { Point } from '../../model/types';

export type ParagraphRun = {
  /** Offset of one of the run's characters in the UTF-8 text. */
  byteOffset: number;
  glyphIds: number[];
  /** In paragraph coordinates. */
  positions: Point[];
};
