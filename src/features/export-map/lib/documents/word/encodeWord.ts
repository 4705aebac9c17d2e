import { getNodeImage } from '@abstract/records/images';
import { getLinkUrl } from '@abstract/records/links';
import type { MapTree, TreeNode } from '@abstract/records/tree';

import { encodeUrl } from '../../encoders/escaping';
import { PAPER_SIZES } from '../../print/pageGeometry';
import type { PrintOptions } from '../../print/types';
import {
  type ArchiveOptions,
  createArchive,
  listNoteTexts,
  traverseTree,
} from '../archives';
import {
  createNumbering,
  FIRST_LIST_DEPTH,
  serializeContinuationProperties,
} from './createNumbering';
import { createPackageParts, type Relationship } from './packageParts';
import { serializePictureRun, serializeTextRun } from './runs';
import { STYLES } from './styles';

const HEADING_STYLE_IDS = ['Title', 'Heading1'];
const CHECKBOXES = { open: '☐ ', done: '☒ ' };
const TWIPS_PER_POINT = 20;

/** Returns a line such as `→ Target (label)` for each relation, by `fromNodeId`. */
function describeRelations({ relations, nodesById }: MapTree) {
  const linesByNodeId = new Map<string, string[]>();
  for (const { fromNodeId, toNodeId, label } of relations) {
    const target = nodesById.get(toNodeId)?.record.text ?? '';
    const lines = linesByNodeId.get(fromNodeId) ?? [];
    lines.push(`→ ${target}${label ? ` (${label})` : ''}`);
    linesByNodeId.set(fromNodeId, lines);
  }
  return linesByNodeId;
}

function serializeSection(paperSize: PrintOptions['paperSize']): string {
  const { width, height } = PAPER_SIZES[paperSize === 'a3' ? 'a4' : paperSize];
  return `<w:sectPr><w:pgSz w:w="${Math.round(width * TWIPS_PER_POINT)}" w:h="${Math.round(height * TWIPS_PER_POINT)}"/><w:pgMar w:top="1440" w:right="1440" w:bottom="1440" w:left="1440" w:header="720" w:footer="720" w:gutter="0"/></w:sectPr>`;
}

/** Writes the root as the title, its children as headings and the rest as nested lists. */
export async function encodeWord(
  tree: MapTree,
  options: ArchiveOptions & Pick<PrintOptions, 'paperSize'>,
): Promise<Uint8Array> {
  const paragraphs: string[] = [];
  const relationships: Relationship[] = [];
  const numbering = createNumbering();
  const relationLines = describeRelations(tree);

  const serializeLabel = ({ record }: TreeNode) => {
    const { text, textStyles, taskState } = record;
    const checkbox = taskState ? serializeTextRun(CHECKBOXES[taskState]) : '';
    const url = getLinkUrl(record);
    if (!url) {
      return checkbox + serializeTextRun(text, undefined, textStyles);
    }
    const target = encodeUrl(url);
    const number = relationships.push({ type: 'hyperlink', target });
    return `${checkbox}<w:hyperlink r:id="rId${number}">${serializeTextRun(text || url, 'Hyperlink', textStyles)}</w:hyperlink>`;
  };

  const appendNode = (node: TreeNode, imagePath: string | undefined) => {
    const { id, record, depth } = node;
    const isListItem = depth >= FIRST_LIST_DEPTH;
    const style = `<w:pStyle w:val="${HEADING_STYLE_IDS[depth] ?? 'ListParagraph'}"/>`;
    const appendParagraph = (properties: string, runs: string) =>
      paragraphs.push(`<w:p><w:pPr>${properties}</w:pPr>${runs}</w:p>`);

    appendParagraph(
      style + (isListItem ? numbering.serializeItemProperties(node) : ''),
      serializeLabel(node),
    );
    const bodyProperties = isListItem
      ? style + serializeContinuationProperties(node)
      : '';
    const image = getNodeImage(record);
    if (image && imagePath) {
      const target = imagePath.replace('word/', '');
      const number = relationships.push({ type: 'image', target });
      appendParagraph(
        bodyProperties,
        serializePictureRun(image, number, record.text),
      );
    }
    for (const text of [
      ...(record.details?.split('\n\n') ?? []),
      ...listNoteTexts(node),
      ...(relationLines.get(id) ?? []),
    ]) {
      appendParagraph(bodyProperties, serializeTextRun(text, 'Details'));
    }
  };

  const images = await traverseTree(tree, 'word/media', appendNode, options);
  return createArchive(
    createPackageParts({
      title: tree.map.title,
      relationships,
      parts: {
        document: `<w:body>${paragraphs.join('\n')}${serializeSection(options.paperSize)}</w:body>`,
        styles: STYLES,
        numbering: numbering.serializeLists(),
      },
    }),
    images,
  );
}
