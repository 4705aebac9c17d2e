import { getLinkUrl } from '@abstract/records/links';
import type { MapTree, TreeNode } from '@abstract/records/tree';
import type { MapLayout } from '@abstract/records/types';
import { MARKER_COLOR_VALUES } from '@shared/config/mapColors';

import {
  type ArchiveOptions,
  createArchive,
  listNoteTexts,
  traverseTree,
} from './archives';

type Topic = ReturnType<typeof createTopicContent> & {
  children?: { attached: Topic[] };
  boundaries?: { id: string; range: string }[];
};

const STRUCTURE_CLASSES: Record<MapLayout, string> = {
  balanced: 'org.xmind.ui.map.clockwise',
  right: 'org.xmind.ui.logic.right',
  left: 'org.xmind.ui.logic.left',
  down: 'org.xmind.ui.org-chart.down',
};
const TASK_MARKER_IDS = { open: 'task-start', done: 'task-done' };

function createStyle({ id, record, depth }: TreeNode) {
  const { markerColor, textStyles = [] } = record;
  const color = markerColor ? MARKER_COLOR_VALUES[markerColor] : undefined;
  const properties = {
    'line-color': color,
    'svg:fill': depth === 1 ? color : undefined,
    ...(textStyles.includes('bold') && { 'fo:font-weight': 'bold' }),
    ...(textStyles.includes('strikethrough') && {
      'fo:text-decoration': 'line-through',
    }),
    ...(textStyles.includes('box') && {
      'shape-class': 'org.xmind.topicShape.rect',
    }),
  };
  return color || textStyles.length > 0
    ? { id: `${id}-style`, type: 'topic', properties }
    : undefined;
}

/** `JSON.stringify` omits the undefined properties. */
function createTopicContent(node: TreeNode, imagePath: string | undefined) {
  const { id, record, descendantCount } = node;
  const { details, taskState, imageWidth: width, imageHeight: height } = record;
  const content = [details || [], listNoteTexts(node)].flat().join('\n\n');
  return {
    id,
    class: 'topic',
    title: record.text,
    href: getLinkUrl(record),
    style: createStyle(node),
    branch: record.collapsed && descendantCount > 0 ? 'folded' : undefined,
    notes: content ? { plain: { content } } : undefined,
    markers: taskState && [{ markerId: TASK_MARKER_IDS[taskState] }],
    image: imagePath && { src: `xap:${imagePath}`, width, height },
    numbering: record.hasNumberedChildren
      ? { numberFormat: 'org.xmind.numbering.arabic' }
      : undefined,
  };
}

/** Returns a workbook of one sheet, in the JSON format that Xmind writes since 2018. */
export async function encodeXmind(
  tree: MapTree,
  options: ArchiveOptions,
): Promise<Uint8Array> {
  const { map, root, relations } = tree;
  const topics = new Map<TreeNode | null, Topic>();
  const addTopic = (node: TreeNode, imagePath: string | undefined) => {
    const topic: Topic = createTopicContent(node, imagePath);
    topics.set(node, topic);
    const parent = topics.get(node.parent);
    let range = 'master';
    if (parent) {
      parent.children ??= { attached: [] };
      const index = parent.children.attached.push(topic) - 1;
      range = `(${index},${index})`;
    }
    if (node.record.hasBoundary) {
      const owner = parent ?? topic;
      (owner.boundaries ??= []).push({ id: `${node.id}-boundary`, range });
    }
  };
  const images = await traverseTree(tree, 'resources', addTopic, options);

  const sheet = {
    id: `${map.id}-sheet`,
    class: 'sheet',
    title: map.title,
    rootTopic: {
      structureClass: STRUCTURE_CLASSES[map.layout],
      ...topics.get(root),
    },
    relationships: relations.map(({ id, fromNodeId, toNodeId, label }) => ({
      id,
      class: 'relationship',
      end1Id: fromNodeId,
      end2Id: toNodeId,
      title: label,
      // The schema requires both. Empty ones leave the curve to Xmind.
      controlPoints: { 0: {}, 1: {} },
    })),
  };
  const paths = [
    'content.json',
    'metadata.json',
    ...[...images.values()].map(({ path }) => path),
  ];
  return createArchive(
    {
      'content.json': JSON.stringify([sheet]),
      'metadata.json': JSON.stringify({ creator: { name: 'Inksprig' } }),
      'manifest.json': JSON.stringify({
        'file-entries': Object.fromEntries(paths.map(path => [path, {}])),
      }),
    },
    images,
  );
}
