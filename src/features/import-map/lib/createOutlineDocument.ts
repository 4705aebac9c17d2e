import { MAX_TITLE_LENGTH } from '@abstract/records/limits';
import type { OutlineNode } from '@abstract/records/outline';
import type { MapDocument, MapStyle } from '@abstract/records/types';
import { createDocument } from '@entities/map/model/commands/createDocument';
import type { WriteContext } from '@entities/map/model/commands/types';
import type { ParsedOutline } from '@shared/lib/outline/types';
import { splitText } from '@shared/lib/text/truncateText';

export type DocumentContext = {
  writeContext: WriteContext;
  style: Partial<MapStyle>;
};

/** Several top-level nodes go under a root named after the document or file. */
function createRootNode(
  { nodes, title }: ParsedOutline,
  fileName: string,
): OutlineNode {
  if (nodes.length === 1 && nodes[0]) {
    return nodes[0];
  }
  const [text = '', ...remainingChunks] = splitText(
    // macOS and iOS report file names in decomposed form.
    title || fileName.replace(/\.\w+$/, '').normalize(),
    MAX_TITLE_LENGTH,
  );
  return {
    text,
    children: [
      ...remainingChunks.map(chunk => ({ text: chunk, children: [] })),
      ...nodes,
    ],
  };
}

export async function createOutlineDocument(
  outline: ParsedOutline,
  fileName: string,
  { writeContext, style }: DocumentContext,
): Promise<MapDocument> {
  const document = createDocument(writeContext, {
    root: createRootNode(outline, fileName),
    relations: outline.relations,
    style,
  });
  if (document.decorations.size === 0) {
    return document;
  }
  const { positionNotes } = await import('./positionNotes');
  return positionNotes(document);
}
