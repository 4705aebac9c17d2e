import { assertSourceSize } from '@shared/lib/outline/sourceNodes';
import {
  parseXml,
  selectAttributes,
  selectElements,
  selectTexts,
  type XmlElement,
} from '@shared/lib/outline/xml/parseXml';

import type { XmindSheet, XmindTopic } from './types';

type CommentsByTopicId = Map<string | undefined, string[]>;
type StylesById = Map<string | undefined, XmindTopic['style']>;
type Workbook = { comments: CommentsByTopicId; styles: StylesById };

function readComments(text: string | undefined): CommentsByTopicId {
  const comments: CommentsByTopicId = new Map();
  for (const comment of text ? selectElements(parseXml(text), 'comment') : []) {
    const topicId = comment.attributes['object-id'] ?? '';
    comments.set(topicId, [
      ...(comments.get(topicId) ?? []),
      ...selectTexts(comment, 'content'),
    ]);
  }
  return comments;
}

function readStyles(text: string | undefined): StylesById {
  const styles = text ? selectElements(parseXml(text), 'styles', 'style') : [];
  return new Map(
    styles.map(style => [
      style.attributes.id ?? '',
      selectElements(style, 'topic-properties')[0]?.attributes ?? {},
    ]),
  );
}

function readTitle(element: XmlElement): string {
  return selectTexts(element, 'title')[0] ?? '';
}

function readTopic(
  topic: XmlElement,
  workbook: Workbook,
  depth: number,
): XmindTopic {
  assertSourceSize({ depth });
  const { id, href, branch } = topic.attributes;
  return {
    id,
    title: readTitle(topic),
    href,
    isFolded: branch === 'folded',
    notes: [
      selectTexts(topic, 'notes', 'plain')[0] ||
        selectTexts(topic, 'notes', 'html', 'p').join('\n'),
      ...(workbook.comments.get(id) ?? []),
      ...selectTexts(topic, 'boundaries', 'boundary', 'title'),
    ],
    labels: selectTexts(topic, 'labels', 'label'),
    imageUri: selectAttributes(topic, ['img'], 'src')[0],
    markerIds: selectAttributes(
      topic,
      ['marker-refs', 'marker-ref'],
      'marker-id',
    ),
    style: workbook.styles.get(topic.attributes['style-id']) ?? {},
    boundaryRanges: selectAttributes(
      topic,
      ['boundaries', 'boundary'],
      'range',
    ),
    numberFormat: selectAttributes(topic, ['numbering'], 'number-format')[0],
    childGroups: selectElements(topic, 'children', 'topics').map(group => ({
      type: group.attributes.type ?? 'attached',
      topics: selectElements(group, 'topic').map(child =>
        readTopic(child, workbook, depth + 1),
      ),
    })),
  };
}

/** Reads content.xml, comments.xml and styles.xml, which Xmind 8 and earlier write. */
export function readXmlSheets(
  contentText: string,
  commentsText?: string,
  stylesText?: string,
): XmindSheet[] {
  const workbook = {
    comments: readComments(commentsText),
    styles: readStyles(stylesText),
  };
  return selectElements(parseXml(contentText), 'sheet').flatMap(sheet =>
    selectElements(sheet, 'topic').map(rootTopic => ({
      title: readTitle(sheet),
      rootTopic: readTopic(rootTopic, workbook, 0),
      relations: selectElements(sheet, 'relationships', 'relationship').map(
        relationship => ({
          fromKey: relationship.attributes.end1 ?? '',
          toKey: relationship.attributes.end2 ?? '',
          label: readTitle(relationship),
        }),
      ),
    })),
  );
}
