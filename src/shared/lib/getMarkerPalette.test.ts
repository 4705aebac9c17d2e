import { colord } from 'colord';

import { MARKER_COLORS, PAPER_COLORS } from '@abstract/records/constants';

import { PAPER_COLOR_VALUES } from '../config/mapColors';
import { getMarkerPalette } from './getMarkerPalette';

it.each(PAPER_COLORS)(
  'gives every marker a legible text colour of its own hue on %s paper',
  paperColor => {
    for (const markerColor of MARKER_COLORS) {
      const { pigment, text } = getMarkerPalette(markerColor, paperColor);
      expect(
        colord(text).contrast(PAPER_COLOR_VALUES[paperColor]),
      ).toBeGreaterThanOrEqual(5.3);
      expect(colord(text).hue()).toBeCloseTo(colord(pigment).hue(), -1);
    }
  },
);
