import { ParseError } from '@shared/lib/file-content/ParseError';
import { selectSourceColor } from '@shared/lib/outline/convert/findMarkerColor';
import {
  assertSourceSize,
  createSourceNode,
} from '@shared/lib/outline/sourceNodes';
import type { SourceNode, SourceOutline } from '@shared/lib/outline/types';
import {
  parseXml,
  selectAttributes,
  selectElements,
  selectTexts,
  type XmlElement,
} from '@shared/lib/outline/xml/parseXml';

import { readSimpleMindLabel, readSimpleMindNote } from './simpleMindText';
import { createSingleRootDocument } from './sourceFields';

const ROOT_PARENT_ID = '-1';

function readColor({ attributes: { r, g, b } }: XmlElement): string {
  return `#${[r, g, b].map(channel => Number(channel).toString(16).padStart(2, '0')).join('')}`;
}

/** Returns the callouts of a topic, or the labels of a line. */
function readAnnotations(element: XmlElement): string[] {
  return selectElements(element, 'children', 'text', 'note').map(
    readSimpleMindNote,
  );
}

function readTopic(topic: XmlElement): SourceNode {
  const { id, icon, date = '' } = topic.attributes;
  const isSet = (name: string) => /^true$/i.test(topic.attributes[name] ?? '');
  const imageNames = [
    ['children', 'image'],
    ['images', 'image'],
    ['embedded-image'],
  ].flatMap(path => selectAttributes(topic, path, 'name'));
  const node = createSourceNode('', {
    key: id,
    collapsed: isSet('collapsed'),
    notes: [
      ...selectTexts(topic, 'note'),
      ...[topic, ...selectElements(topic, 'parent-relation')].flatMap(
        readAnnotations,
      ),
      date,
    ],
    links: ['urllink', 'cloudmapref'].flatMap(name =>
      selectAttributes(topic, ['link'], name),
    ),
    images: Array.from(new Set(imageNames), name => ({
      uri: `images/${name}.png`,
    })),
    icons: icon ? [icon] : [],
    color: selectSourceColor(
      ...['fillcolor', 'strokecolor'].flatMap(name =>
        selectElements(topic, 'style', name).map(readColor),
      ),
    ),
    isBold: selectAttributes(topic, ['style', 'font'], 'bold').some(value =>
      /^true$/i.test(value),
    ),
  });
  node.text = readSimpleMindLabel(topic, node);
  if (isSet('checkbox')) {
    node.taskState =
      isSet('checked') || topic.attributes.progress === '100' ? 'done' : 'open';
  }
  return node;
}

/** Reads document/mindmap.xml of a SimpleMind `.smmx` file, whose topics are a flat list. */
export function readSimpleMind(text: string): SourceOutline {
  const root = parseXml(text, 'topic');
  const topicsByParentId = new Map<string | undefined, XmlElement[]>();
  const topics = selectElements(root, 'mindmap', 'topics', 'topic');
  const topicIds = new Set(topics.map(topic => topic.attributes.id));
  for (const topic of topics) {
    const { parent = ROOT_PARENT_ID } = topic.attributes;
    const parentId = topicIds.has(parent) ? parent : ROOT_PARENT_ID;
    const siblings = topicsByParentId.get(parentId) ?? [];
    siblings.push(topic);
    topicsByParentId.set(parentId, siblings);
  }

  const readChildren = (
    parentId: string | undefined,
    depth: number,
  ): SourceNode[] => {
    const children = topicsByParentId.get(parentId) ?? [];
    topicsByParentId.delete(parentId);
    return children.map(topic => {
      assertSourceSize({ depth });
      return {
        ...readTopic(topic),
        children: readChildren(topic.attributes.id, depth + 1),
      };
    });
  };
  const document = createSingleRootDocument(readChildren(ROOT_PARENT_ID, 0));
  if (topicsByParentId.size > 0) {
    throw new ParseError('corrupt', 'the parent attributes form a cycle');
  }
  document.omissions = selectElements(
    root,
    'mindmap',
    'node-groups',
    'node-group',
  ).map(() => 'boundary');
  return {
    document,
    relations: selectElements(root, 'mindmap', 'relations', 'relation').map(
      relation => ({
        fromKey: relation.attributes.source ?? '',
        toKey: relation.attributes.target ?? '',
        label: readAnnotations(relation).join(' '),
      }),
    ),
  };
}
