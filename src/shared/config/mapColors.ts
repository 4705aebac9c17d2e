import type {
  MarkerColor,
  NoteColor,
  PaperColor,
  StrokeColor,
} from '@abstract/records/types';

export const INK_COLOR = '#26303F';
export const ON_INK_COLOR = '#FFFDF7';
export const SHADOW_COLOR = '#4A3B1E';
export const STRUCK_TEXT_COLOR = '#4F596A';
export const LINK_COLOR = '#2350B8';
export const LINK_FILL_COLOR = '#E6EEFC';
export const RELATION_COLOR = '#D2372F';
export const SELECTION_COLOR = '#2F62D6';
export const CHANGE_COLORS = { removed: '#D8342B', edited: '#D97B06' } as const;
export const SELECTION_ON_INK_COLOR = '#8FB2FF';
/** Diluted ink, for a Felt tip branch that has no marker colour. */
export const UNCOLORED_MARKER_COLOR = '#727D90';

export const MARKER_COLOR_VALUES: Record<MarkerColor, string> = {
  red: '#F2685F',
  orange: '#F79A43',
  yellow: '#F5CE3E',
  lime: '#A9CF4F',
  green: '#4FB878',
  teal: '#36B5AB',
  sky: '#5BB8EC',
  blue: '#5585E5',
  violet: '#9474E0',
  pink: '#F28DBB',
  brown: '#B0835B',
  gray: '#909AA6',
};

export const STROKE_COLOR_VALUES: Record<StrokeColor, string> = {
  ink: INK_COLOR,
  ...MARKER_COLOR_VALUES,
};

export const NOTE_COLOR_VALUES: Record<NoteColor, string> = {
  yellow: '#FFEC99',
  orange: '#FFD5A3',
  pink: '#FFCFE0',
  green: '#CDEDB9',
  sky: '#C3E6FA',
  violet: '#DED2FA',
};

export const PAPER_COLOR_VALUES: Record<PaperColor, string> = {
  cream: '#FCF9F0',
  white: '#FFFFFF',
  lemon: '#FFF6C9',
  peach: '#FDEBDD',
  rose: '#FCEAF0',
  lavender: '#F0ECFB',
  sky: '#E8F3FB',
  mint: '#EEF6EE',
  kraft: '#E6D3B3',
};

/** Colour of the grid, dots or lines on each paper. */
export const RULING_COLOR_VALUES: Record<PaperColor, string> = {
  cream: '#C9DBE6',
  white: '#C9DBE6',
  lemon: '#D9D5A4',
  peach: '#E8C9B6',
  rose: '#E8C5D4',
  lavender: '#CFC8EA',
  sky: '#B9D3E6',
  mint: '#BFDBCD',
  kraft: '#C4AB82',
};
