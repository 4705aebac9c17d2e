import type { Glyph } from 'opentype.js';

export const GLYPH_UNITS_PER_EM = 1000;

/** Returns compact SVG path data for `glyph`, with its baseline at y = 0. */
export function serializeGlyph(glyph: Glyph, originX = 0): string {
  let pathData = '';
  let currentX = 0;
  let currentY = 0;
  const formatRelativePoint = (x: number, y: number) =>
    `${Math.round(x) - currentX} ${Math.round(y) - currentY}`;

  for (const command of glyph.getPath(originX, 0, GLYPH_UNITS_PER_EM)
    .commands) {
    if (command.type === 'Z') {
      continue;
    }
    const end = formatRelativePoint(command.x, command.y);
    if (command.type === 'Q') {
      pathData += `q${formatRelativePoint(command.x1, command.y1)} ${end}`;
    } else if (command.type === 'M') {
      pathData += `${pathData && 'z'}M${Math.round(command.x)} ${Math.round(command.y)}`;
    } else if (end !== '0 0') {
      pathData += `l${end}`;
    }
    currentX = Math.round(command.x);
    currentY = Math.round(command.y);
  }
  return pathData && `${pathData.replace(/ -/g, '-')}z`;
}
