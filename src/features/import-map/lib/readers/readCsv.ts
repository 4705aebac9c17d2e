import Papa from 'papaparse';

import { ParseError } from '@shared/lib/file-content/ParseError';
import { readRows } from '@shared/lib/outline/text/readSpreadsheet';
import { splitLines } from '@shared/lib/outline/text/textLines';
import type { SourceOutline } from '@shared/lib/outline/types';

/** On a tie, the delimiter that is rarer in prose comes first. */
const DELIMITERS = ['\t', ';', ','];
const SAMPLE_ROW_COUNT = 200;
/** Excel names the delimiter in an optional first line. */
const DECLARATION_PATTERN = /^"?sep=(.)"?(?=\n|$)/;
/** A Markdown code fence around the file, as copied from a chat. */
const FENCE_PATTERN = /^```\w*(\n[^]*\n)```\s*$/;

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
  const content = splitLines(source).join('\n');
  const declaredDelimiter = DECLARATION_PATTERN.exec(content)?.[1];
  // The line breaks stay, so that an error has the file's line number.
  const text = content
    .replace(DECLARATION_PATTERN, '')
    .replace(FENCE_PATTERN, '$1');
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: declaredDelimiter ?? findDelimiter(text),
  });
  if (errors[0]) {
    throw new ParseError('corrupt', errors[0].message, {
      lineNumber: text.slice(0, errors[0].index).split('\n').length,
    });
  }
  return { document: readRows(data) };
}
