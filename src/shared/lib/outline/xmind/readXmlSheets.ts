import { assertSourceSize } from '../sourceNodes';
import {
  parseXml,
  selectElements,
  selectTexts,
  type XmlElement,
} from '../xml/parseXml';
import type { XmindSheet, XmindTopic } from './types';

type CommentsByTopicId = Map<string | undefined, string[]>;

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

function readTitle(element: XmlElement): string {
  return selectTexts(element, 'title')[0] ?? '';
}

function readTopic(
  topic: XmlElement,
  comments: CommentsByTopicId,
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
      ...(comments.get(id) ?? []),
      ...selectTexts(topic, 'boundaries', 'boundary', 'title'),
    ],
    labels: selectTexts(topic, 'labels', 'label'),
    hasImage: selectElements(topic, 'img').length > 0,
    markerCount: selectElements(topic, 'marker-refs', 'marker-ref').length,
    childGroups: selectElements(topic, 'children', 'topics').map(group => ({
      type: group.attributes.type ?? 'attached',
      topics: selectElements(group, 'topic').map(child =>
        readTopic(child, comments, depth + 1),
      ),
    })),
  };
}

/** Reads content.xml and comments.xml, which Xmind 8 and earlier write. */
export function readXmlSheets(
  contentText: string,
  commentsText?: string,
): XmindSheet[] {
  const comments = readComments(commentsText);
  return selectElements(parseXml(contentText), 'sheet').flatMap(sheet =>
    selectElements(sheet, 'topic').map(rootTopic => ({
      title: readTitle(sheet),
      rootTopic: readTopic(rootTopic, comments, 0),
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
