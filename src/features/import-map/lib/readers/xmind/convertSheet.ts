import { compareStrings } from '@abstract/records/versions';
import { selectSourceColor } from '@shared/lib/outline/convert/findMarkerColor';
import {
  assertSourceSize,
  createSourceNode,
} from '@shared/lib/outline/sourceNodes';
import type { SourceNode, SourceOutline } from '@shared/lib/outline/types';

import type { XmindSheet, XmindTopic } from './types';

/** The titles that Xmind generates, which are not the user's text. */
const DEFAULT_SHEET_TITLE_PATTERN =
  /^(?:sheet|(?:mind )?map|blatt|feuille|hoja|シート|(?:マインド)?マップ|画布|畫布|工作表|思维导图|시트) ?\d*$/i;

function readTopicContent(topic: XmindTopic): SourceNode {
  const { style, markerIds, imageUri, numberFormat } = topic;
  const taskMarkerId = markerIds.find(id => id.startsWith('task-'));
  return createSourceNode(topic.title, {
    collapsed: topic.isFolded,
    notes: [...topic.notes, topic.labels.join(', ')],
    images: imageUri ? [{ uri: imageUri.replace(/^xap:/, '') }] : [],
    icons: markerIds.filter(id => id !== taskMarkerId),
    ...(taskMarkerId && {
      taskState: taskMarkerId === 'task-done' ? 'done' : 'open',
    }),
    color: selectSourceColor(style.fill, style['line-color'], style.color),
    isBold: /bold|[6-9]00/.test(style['font-weight'] ?? ''),
    isStruckThrough: style['text-decoration']?.includes('line-through'),
    hasBoundary: topic.boundaryRanges.includes('master'),
    hasNumberedChildren:
      Boolean(numberFormat) && !numberFormat?.endsWith('none'),
  });
}

export function convertSheet(sheet: XmindSheet): SourceOutline {
  const relations = [...sheet.relations];
  const detachedNodes: SourceNode[] = [];
  let nodeCount = 0;

  const convertTopic = (topic: XmindTopic): SourceNode => {
    assertSourceSize({ nodeCount: ++nodeCount });
    const key = topic.id || `#${nodeCount}`;
    const node = { ...readTopicContent(topic), key };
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
    for (const range of topic.boundaryRanges) {
      const [firstIndex = 0, lastIndex = -1] =
        range.match(/\d+/g)?.map(Number) ?? [];
      node.children
        .slice(firstIndex, lastIndex + 1)
        .forEach(child => (child.hasBoundary = true));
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
  return { document: createSourceNode('', { children: [root] }), relations };
}
