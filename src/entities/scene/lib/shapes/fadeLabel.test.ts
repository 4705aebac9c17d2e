import { colord } from 'colord';

import { MARKER_COLORS } from '@abstract/records/constants';
import { INK_COLOR, PAPER_COLOR_VALUES } from '@shared/config/mapColors';
import { getMarkerPalette } from '@shared/lib/getMarkerPalette';

import { fadeLabel } from './fadeLabel';

it.each(Object.entries(PAPER_COLOR_VALUES))(
  'keeps every faded label legible on %s paper',
  (paperColor, paper) => {
    const colors = MARKER_COLORS.map(
      marker => getMarkerPalette(marker, paperColor).text,
    );
    for (const color of [INK_COLOR, ...colors]) {
      const contrasts = [0.25, 0.5, 0.75, 1].map(fade =>
        colord(
          fadeLabel([{ color, runs: [] }], fade, paperColor)[0].color,
        ).contrast(paper),
      );
      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
      expect(contrasts[3]).toBeLessThan(4.8);
    }
  },
);
