import {
  assertSourceSize,
  createSourceNode,
} from '@shared/lib/outline/sourceNodes';
import type { SourceNode, SourceOutline } from '@shared/lib/outline/types';
import {
  parseXml,
  selectElements,
  type XmlElement,
} from '@shared/lib/outline/xml/parseXml';

import {
  createSingleRootDocument,
  formatFields,
  readTaskPercentage,
} from './sourceFields';

const TASK_FIELD_NAMES = [
  'task-start',
  'task-due',
  'task-priority',
  'task-effort',
  'resources',
  'cost',
];
const IMAGE_NAME_PATTERN = /\.(?:png|jpe?g|gif|tiff?|heic)$/i;

function readTopic(element: XmlElement, depth: number): SourceNode {
  assertSourceSize({ depth });
  const { attributes } = element;
  const { uuid, text = '', note = '', link, color, position } = attributes;
  // A negative effort means that none is set.
  const effort = attributes['task-effort']?.replace(/^-.*/, '');
  const node = createSourceNode(text.trim(), {
    key: uuid,
    collapsed: attributes.folded === '1',
    notes: [
      note,
      formatFields({ ...attributes, 'task-effort': effort }, TASK_FIELD_NAMES),
    ],
    links: link ? [link] : [],
    icons: Object.entries(attributes).flatMap(([name, value = '']) =>
      /^icon\d+$/.test(name) ? value : [],
    ),
    color: color && `#${color}`,
    taskState: readTaskPercentage(attributes['task-progress']),
    isBold: /bold/i.test(attributes['text-font'] ?? ''),
    hasBoundary: attributes.boundary === '1',
    children: selectElements(element, 'topic').map(child =>
      readTopic(child, depth + 1),
    ),
  });
  if (position?.startsWith('{-')) {
    node.side = 'L';
  }
  const attachmentName = attributes['att-name'];
  if (attachmentName) {
    const uri = `assets/${attributes['att-id']}/${attachmentName}`;
    if (IMAGE_NAME_PATTERN.test(uri)) {
      node.images.push({ uri });
    } else {
      node.links.push(uri);
    }
  }
  return node;
}

/** Reads mapdata.xml of an iThoughts `.itmz` file. */
export function readIThoughts(text: string): SourceOutline {
  const root = parseXml(text, 'topic');
  const document = createSingleRootDocument(
    selectElements(root, 'topics', 'topic').map(topic => readTopic(topic, 0)),
  );
  document.omissions = selectElements(root, 'groups', 'group').map(
    () => 'boundary',
  );
  return {
    document,
    relations: selectElements(root, 'relationships', 'relationship').map(
      ({ attributes }) => ({
        fromKey: attributes['end1-uuid'] ?? '',
        toKey: attributes['end2-uuid'] ?? '',
        label: ['end1-text', 'center-text', 'end2-text']
          .flatMap(name => attributes[name] || [])
          .join(' '),
      }),
    ),
  };
}
