import type { MapTree } from '@abstract/records/tree';
import { serializeMarkdown } from '@shared/lib/outline/markdown/serializeMarkdown';

import { loadDocumentEncoders } from '../api/loadEncoders';
import { serializeMapJson } from '../lib/serializeMapJson';
import type { ExportFormat } from './exportFormats';

export type PreviewLine = {
  text: string;
  kind: 'source' | 'heading' | 'item';
  indentLevel?: number;
};

const MAX_LINE_COUNT = 60;

/** Returns `null` for a binary format. Either way, the code of `format` is then loaded. */
async function serializeSource(tree: MapTree, format: ExportFormat) {
  if (format === 'md' || format === 'json') {
    return format === 'md' ? serializeMarkdown(tree) : serializeMapJson(tree);
  }
  const { serializeMermaid, serializeOpml } = await loadDocumentEncoders();
  if (format === 'mmd') {
    return serializeMermaid(tree);
  }
  return format === 'opml' ? serializeOpml(tree) : null;
}

/** Returns the start of a text file, or the start of the outline that a binary file holds. */
export async function listPreviewLines(
  tree: MapTree,
  format: ExportFormat,
): Promise<PreviewLine[]> {
  const nodes = tree.nodes.slice(0, MAX_LINE_COUNT + 1);
  const source = await serializeSource({ ...tree, nodes }, format);
  const lines: PreviewLine[] = source
    ? source
        .trimEnd()
        .split('\n')
        .map(text => ({ text, kind: 'source' }))
    : nodes.map(({ record: { text }, depth }) =>
        depth < 2
          ? { text, kind: 'heading' }
          : { text: `• ${text}`, kind: 'item', indentLevel: depth - 1 },
      );
  return lines.length > MAX_LINE_COUNT
    ? [...lines.slice(0, MAX_LINE_COUNT), { text: '…', kind: 'item' }]
    : lines;
}
