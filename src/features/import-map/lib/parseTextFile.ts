import type { MapDocument } from '@abstract/records/types';
import { getTree } from '@entities/map/lib/buildTree';
import { ParseError } from '@shared/lib/file-content/ParseError';
import { parseJson } from '@shared/lib/file-content/parseJson';
import { assertSourceSize } from '@shared/lib/outline/sourceNodes';
import type { SourceOutline } from '@shared/lib/outline/types';

import { decodeText } from './decodeText';
import { detectTextFormat, findExtensionFormat } from './detectTextFormat';
import { parseJsonImages } from './images/exportedImages';
import type { ExportedImages } from './images/types';
import { parseMapJson } from './parseMapJson';
import { readJsonOutline } from './readers/readJsonOutline';

/** Excludes flowcharts and other diagrams. MultiMarkdown also uses `.mmd`. */
const MIND_MAP_LINE_PATTERN =
  /^[ \t]*(?:mindmap[ \t]*$|@start(?:mindmap|wbs)|# )/m;

type JsonExport = { document: MapDocument; images: ExportedImages };

function parseJsonExport(json: unknown): JsonExport {
  const document = parseMapJson(json, { limitsNodeCount: true });
  assertSourceSize({ depth: getTree(document).root.subtree.levelCount - 1 });
  return { document, images: parseJsonImages(json) };
}

/** Returns the content of a JSON export, or the outline of any other text file. */
export async function parseTextFile(
  bytes: Uint8Array,
  extension: string,
): Promise<JsonExport | SourceOutline> {
  const failureReason = findExtensionFormat(extension)
    ? 'encoding'
    : 'unsupportedFormat';
  const text = decodeText(bytes, failureReason);
  if (text.includes('\0')) {
    throw new ParseError(failureReason, 'text contains U+0000');
  }
  if (!text.trim()) {
    throw new ParseError('empty', 'text contains only white space');
  }
  const format = detectTextFormat(text, extension);
  if (!format || (format === 'diagram' && !MIND_MAP_LINE_PATTERN.test(text))) {
    throw new ParseError(
      'unsupportedFormat',
      `text with extension ${extension} is not an outline`,
    );
  }
  if (format === 'json') {
    const json = parseJson(text);
    return (await readJsonOutline(json)) ?? parseJsonExport(json);
  }
  if (format === 'xml') {
    const { readXmlOutline } = await import('./readers/readXmlOutline');
    return readXmlOutline(text);
  }
  if (format === 'csv') {
    const { readCsv } = await import('./readers/readCsv');
    return readCsv(text);
  }
  const { readTextOutline } =
    await import('@shared/lib/outline/readTextOutline');
  return readTextOutline(text, format === 'markdown');
}
