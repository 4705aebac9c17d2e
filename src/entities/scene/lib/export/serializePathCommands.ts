import { getCommandEnd, PATH_VERB, type PathCommands } from '../geometry/paths';

/** Indexed by verb. */
const RELATIVE_LETTERS = 'mlq cz';
/** Points are rounded to two units, so that their midpoints are whole units too. */
const UNITS_PER_PIXEL = 20;
const MAX_CACHED_UNITS = 1_000;

const formattedOffsets: (string | undefined)[] = Array.from({
  length: 2 * MAX_CACHED_UNITS,
});

function convertToUnits(coordinate = 0): number {
  return 2 * Math.round((coordinate * UNITS_PER_PIXEL) / 2);
}

/** The result starts with a separator: a space or its minus sign. */
function formatOffset(units: number): string {
  const cachedText = formattedOffsets[units + MAX_CACHED_UNITS];
  const text =
    cachedText ?? `${units < 0 ? '' : ' '}${units / UNITS_PER_PIXEL}`;
  if (!cachedText && Math.abs(units) < MAX_CACHED_UNITS) {
    formattedOffsets[units + MAX_CACHED_UNITS] = text;
  }
  return text;
}

/** True when the curve at `index` ends midway between its control point and the next. */
function endsSmoothly(commands: PathCommands, index: number): boolean {
  return (
    commands[index] === PATH_VERB.quad &&
    commands[index + 5] === PATH_VERB.quad &&
    2 * (commands[index + 3] as number) ===
      (commands[index + 1] as number) + (commands[index + 6] as number) &&
    2 * (commands[index + 4] as number) ===
      (commands[index + 2] as number) + (commands[index + 7] as number)
  );
}

/**
 * Returns relative SVG path data, rounded to 0.1. Within a spline, each `t`
 * command implies its control point exactly, so rounding errors do not add up.
 */
export function serializePathCommands(commands: PathCommands): string {
  const tokens: string[] = [];
  let previousLetter = '';
  let startsSmoothly = false;
  let currentX = 0;
  let currentY = 0;
  let subpathX = 0;
  let subpathY = 0;
  for (let index = 0; index < commands.length;) {
    const verb = commands[index] as number;
    const endIndex = getCommandEnd(commands, index);
    const letter = startsSmoothly ? 't' : RELATIVE_LETTERS.charAt(verb);
    if (letter !== previousLetter || verb === PATH_VERB.move) {
      tokens.push((previousLetter = letter));
    }
    if (verb === PATH_VERB.close) {
      currentX = subpathX;
      currentY = subpathY;
    } else {
      for (
        let xIndex = index + 1;
        !startsSmoothly && xIndex < endIndex - 2;
        xIndex += 2
      ) {
        tokens.push(
          formatOffset(convertToUnits(commands[xIndex]) - currentX),
          formatOffset(convertToUnits(commands[xIndex + 1]) - currentY),
        );
      }
      startsSmoothly = endsSmoothly(commands, index);
      const x = startsSmoothly
        ? (convertToUnits(commands[index + 1]) +
            convertToUnits(commands[index + 6])) /
          2
        : convertToUnits(commands[endIndex - 2]);
      const y = startsSmoothly
        ? (convertToUnits(commands[index + 2]) +
            convertToUnits(commands[index + 7])) /
          2
        : convertToUnits(commands[endIndex - 1]);
      tokens.push(formatOffset(x - currentX), formatOffset(y - currentY));
      currentX = x;
      currentY = y;
      if (verb === PATH_VERB.move) {
        subpathX = x;
        subpathY = y;
      }
    }
    index = endIndex;
  }
  return tokens.join('');
}
