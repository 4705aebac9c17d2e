import Papa from 'papaparse';

import { createHierarchyBuilder, createSourceNode } from '../sourceNodes';
import type { SourceNode } from '../types';
import { findListMarkers } from './findListMarkers';
import { splitStrikethrough } from './splitStrikethrough';
import { splitTableHeader } from './splitTableHeader';

/** A copied cell is quoted only when it contains a line break. */
const QUOTED_CELL_PATTERN = /(?:^|\t)"[^"\t]*(?:""[^"\t]*)*$/;
const INDENT_OR_HEADING_PATTERN = /^(?:[ \u3000]|#+ )/;

/**
 * Returns a document node in which each column is one level. A leading cell that
 * is empty or repeats the cell above it continues that cell's branch. A title
 * becomes the parent of all rows, and header rows become a note.
 */
export function readRows(rows: string[][]): SourceNode {
  const { title, headerRows, bodyRows } = splitTableHeader(
    rows.map(row => row.map(cell => cell.trim())),
  );
  const hierarchy = createHierarchyBuilder();
  const ancestorTexts: string[] = [];
  for (const row of bodyRows) {
    const cells = row.flatMap((text, columnIndex) =>
      text ? { text, columnIndex } : [],
    );
    cells.forEach(({ text, columnIndex }, index) => {
      const normalizedText = text.normalize();
      if (
        normalizedText !== ancestorTexts[columnIndex] ||
        index === cells.length - 1
      ) {
        ancestorTexts.length = columnIndex;
        ancestorTexts.push(normalizedText);
        hierarchy.appendNode(
          createSourceNode('', splitStrikethrough(text)),
          columnIndex,
        );
      }
    });
  }
  const children = hierarchy.nodes;
  return createSourceNode('', {
    children: title ? [createSourceNode(title, { children })] : children,
    notes: headerRows.map(row => row.filter(Boolean).join(' | ')),
    omissions: headerRows.length > 0 ? ['tableHeader'] : [],
  });
}

function parseCopiedRows(lines: string[]): string[][] {
  const result =
    lines.some(line => QUOTED_CELL_PATTERN.test(line)) &&
    Papa.parse<string[]>(lines.join('\n'), { delimiter: '\t' });
  return result && result.errors.length === 0
    ? result.data
    : lines.map(line => line.split('\t'));
}

/** Returns `undefined` unless `lines` are cells copied from a spreadsheet. */
export function readCopiedCells(lines: string[]): SourceNode | undefined {
  if (!lines.some(line => line.trim().includes('\t'))) {
    return undefined;
  }
  const rows = parseCopiedRows(lines);
  const texts = rows.map(row => row.join('\t')).filter(text => text.trim());
  // A word processor also writes a tab, after each list marker.
  const markers = findListMarkers(texts.map(text => text.trim()));
  const plainTexts = texts.filter(
    (text, index) => !markers[index] && !INDENT_OR_HEADING_PATTERN.test(text),
  );
  const tableRowCount = plainTexts.filter(text =>
    text.trim().includes('\t'),
  ).length;
  return tableRowCount > texts.length - plainTexts.length
    ? readRows(rows)
    : undefined;
}
