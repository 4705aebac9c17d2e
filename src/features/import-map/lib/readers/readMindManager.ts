import type { OutlineRelation } from '@abstract/records/outline';
import { selectSourceColor } from '@shared/lib/outline/convert/findMarkerColor';
import { readRichText } from '@shared/lib/outline/html/richText';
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

import {
  createSingleRootDocument,
  formatFields,
  readTaskPercentage,
} from './sourceFields';

/** Subtopics, then callouts and floating topics, then the summary of a boundary. */
const CHILD_PATHS = [
  ['subtopics'],
  ['floatingtopics'],
  ['oneboundary', 'boundary', 'onesummarytopic'],
];
const TASK_FIELD_NAMES = ['startdate', 'deadlinedate', 'resources'];

function readTopic(topic: XmlElement, depth: number): SourceNode {
  assertSourceSize({ depth });
  const getAttributes = (...path: string[]) =>
    selectElements(topic, ...path)[0]?.attributes ?? {};
  const { fillcolor, linecolor } = getAttributes('color');
  const font = getAttributes('text', 'font');
  const task = getAttributes('task');
  const node = createSourceNode(getAttributes('text').plaintext?.trim(), {
    key: topic.attributes.oid,
    collapsed:
      getAttributes('topicviewgroup', 'collapsed').collapsed === 'true',
    links: [['hyperlink'], ['hyperlinkgroup', 'indexedhyperlink']].flatMap(
      path => selectAttributes(topic, path, 'url'),
    ),
    images: selectTexts(topic, 'oneimage', 'image', 'imagedata', 'uri').map(
      uri => ({ uri: uri.replace('mmarch://', '') }),
    ),
    icons: [
      ...selectElements(topic, 'iconsgroup', 'icons', 'icon').map(
        icon => icon.attributes.icontype ?? '',
      ),
      ...(task.taskpriority ? [task.taskpriority] : []),
    ],
    // The digits are in the order AARRGGBB.
    color: selectSourceColor(
      ...[fillcolor, linecolor, font.color].map(color =>
        color?.replace(/^(..)(.{6})$/, '#$2$1'),
      ),
    ),
    taskState: readTaskPercentage(task.taskpercentage),
    isBold: font.bold === 'true',
    isStruckThrough: font.strikethrough === 'true',
    hasBoundary: selectElements(topic, 'oneboundary').length > 0,
    hasNumberedChildren:
      selectAttributes(topic, ['custom'], 'numbering').length > 0,
    omissions: [
      ...selectElements(topic, 'attachmentgroup', 'attachmentdata').map(
        () => 'fileLink' as const,
      ),
      ...selectElements(topic, 'businessdatagroup').map(
        () => 'attribute' as const,
      ),
    ],
    children: CHILD_PATHS.flatMap(path =>
      selectElements(topic, ...path, 'topic'),
    ).map(child => readTopic(child, depth + 1)),
  });
  node.notes = [
    ...selectElements(topic, 'notesgroup', 'notesxhtmldata').map(
      note =>
        readRichText(note, node) ||
        (note.attributes.previewplaintext ?? '').replace(/<br>/g, '\n'),
    ),
    selectAttributes(topic, ['textlabels', 'textlabel'], 'textlabelname').join(
      ', ',
    ),
    ...selectAttributes(topic, ['comments', 'comment'], 'text'),
    formatFields(task, TASK_FIELD_NAMES),
  ];
  return node;
}

/** The label of a relationship is a topic, so it can have notes and subtopics. */
function listTexts({ text, notes, links, children }: SourceNode): string[] {
  return [text, ...notes, ...links, ...children.flatMap(listTexts)];
}

function readRelationship(relationship: XmlElement): OutlineRelation {
  const [fromKey = '', toKey = ''] = selectAttributes(
    relationship,
    ['connectiongroup', 'connection', 'objectreference'],
    'oidref',
  );
  const labels = selectElements(
    relationship,
    'floatingtopics',
    'topic',
  ).flatMap(topic => listTexts(readTopic(topic, 0)));
  return { fromKey, toKey, label: labels.filter(Boolean).join('\n') };
}

/** Reads Document.xml of a MindManager `.mmap` file, or an `.xmmap` file. */
export function readMindManager(text: string): SourceOutline {
  const root = parseXml(text, 'Topic');
  return {
    document: createSingleRootDocument(
      selectElements(root, 'onetopic', 'topic').map(topic =>
        readTopic(topic, 0),
      ),
    ),
    relations: selectElements(root, 'relationships', 'relationship').map(
      readRelationship,
    ),
  };
}
