import Papa from 'papaparse';

import { ParseError } from '@shared/lib/file-content/ParseError';
import { readRows } from '@shared/lib/outline/text/readSpreadsheet';
import { splitLines } from '@shared/lib/outline/text/textLines';
import type { SourceOutline } from '@shared/lib/outline/types';

/** On a tie, the delimiter that is rarer in prose comes first. */
const DELIMITERS = ['\t', ';', ','];
const SAMPLE_ROW_COUNT = 200;

/**
 * Returns the delimiter that splits the most rows. Papa Parse's own guess needs
 * rows of equal length, which an outline does not have.
 */
function findDelimiter(text: string): string | undefined {
  const rowCounts = DELIMITERS.map(delimiter => {
    const { data, errors } = Papa.parse<string[]>(text, {
      delimiter,
      preview: SAMPLE_ROW_COUNT,
    });
    return data.filter(row => row.length > 1).length - errors.length;
  });
  return DELIMITERS[rowCounts.indexOf(Math.max(...rowCounts))];
}

/** Reads a CSV or TSV file like cells pasted from a spreadsheet. */
export function readCsv(source: string): SourceOutline {
  const lines = splitLines(source);
  // Excel names the delimiter in an optional first line.
  const declaredDelimiter = /^"?sep=(.)"?$/.exec(lines[0] ?? '')?.[1];
  const text = lines.slice(declaredDelimiter ? 1 : 0).join('\n');
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: declaredDelimiter ?? findDelimiter(text),
  });
  if (errors[0]) {
    throw new ParseError('corrupt', errors[0].message, {
      lineNumber:
        text.slice(0, errors[0].index).split('\n').length +
        (declaredDelimiter ? 1 : 0),
    });
  }
  return { document: readRows(data) };
}
