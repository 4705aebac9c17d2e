/** Patrick Hand's ascent plus its descent, which g, j and y fill. */
const LINE_HEIGHT_RATIO = 1.36;

/** Returns the least line height at which `numberOfLines` clips no descender of a title. */
export function getTitleLineHeight(fontSize: number): number {
  return Math.round(LINE_HEIGHT_RATIO * fontSize);
}
