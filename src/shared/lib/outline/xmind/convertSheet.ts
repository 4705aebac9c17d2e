import { compareStrings } from '@abstract/records/versions';

import { assertSourceSize, createSourceNode } from '../sourceNodes';
import type { OmissionKind, SourceNode, SourceOutline } from '../types';
import type { XmindSheet, XmindTopic } from './types';

/** The titles that Xmind generates, which are not the user's text. */
const DEFAULT_SHEET_TITLE_PATTERN =
  /^(?:sheet|(?:mind )?map|blatt|feuille|hoja|シート|(?:マインド)?マップ|画布|畫布|工作表|思维导图|시트) ?\d*$/i;

export function convertSheet(sheet: XmindSheet): SourceOutline {
  const relations = [...sheet.relations];
  const detachedNodes: SourceNode[] = [];
  let nodeCount = 0;

  const convertTopic = (topic: XmindTopic): SourceNode => {
    assertSourceSize({ nodeCount: ++nodeCount });
    const key = topic.id || `#${nodeCount}`;
    const node = createSourceNode(topic.title);
    node.key = key;
    node.collapsed = topic.isFolded;
    node.notes = [...topic.notes, topic.labels.join(', ')];
    node.omissions = new Array<OmissionKind>(topic.markerCount).fill('icon');
    if (topic.hasImage) {
      node.omissions.push('image');
    }
    const linkedTopicId = /^xmind:.*#(.+)/.exec(topic.href ?? '')?.[1];
    if (linkedTopicId) {
      relations.push({ fromKey: key, toKey: linkedTopicId });
    } else if (topic.href) {
      node.links.push(topic.href);
    }
    // Alphabetical order puts attached topics before callouts and summaries.
    const groups = [...topic.childGroups].sort((first, second) =>
      compareStrings(first.type, second.type),
    );
    for (const { type, topics } of groups) {
      const siblings = type === 'detached' ? detachedNodes : node.children;
      topics.forEach(child => siblings.push(convertTopic(child)));
    }
    return node;
  };

  const root = convertTopic(sheet.rootTopic);
  root.children = root.children.concat(detachedNodes);
  if (
    sheet.title !== root.text &&
    !DEFAULT_SHEET_TITLE_PATTERN.test(sheet.title)
  ) {
    root.notes.push(sheet.title);
  }
  return { nodes: [root], relations };
}
