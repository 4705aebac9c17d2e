import type { OutlineNode } from '@abstract/records/outline';
import type { MapDocument, MapStyle } from '@abstract/records/types';
import { createId } from '@shared/lib/createId';
import { createSeededRandom } from '@shared/lib/testing/createSeededRandom';

import {
  createDocument,
  type DocumentContent,
} from '../model/commands/createDocument';

const WORDS =
  'plan budget route museum ticket garden recipe chapter review design sketch market harbour lesson theory sample letter season camera journal'.split(
    ' ',
  );
const ROOT_CHILD_COUNT = 6;

export type GeneratorOptions = {
  /** Includes the root. */
  nodeCount: number;
  seed?: number;
  title?: string;
  style?: Partial<MapStyle>;
  createText?: (nodeIndex: number) => string;
};

export function createTestDocument(content?: DocumentContent): MapDocument {
  return createDocument(
    { time: Date.now(), deviceId: createId(), createId },
    content,
  );
}

/** Returns a map whose shape and texts depend only on `options`. */
export function generateDocument({
  nodeCount,
  seed = 1,
  title = `Map of ${nodeCount}`,
  style,
  createText,
}: GeneratorOptions): MapDocument {
  const { getInteger, pickItem } = createSeededRandom(seed);
  const root: OutlineNode = { text: title, children: [] };
  const descendants: OutlineNode[] = [];
  for (let nodeIndex = 1; nodeIndex < nodeCount; nodeIndex++) {
    const parent = nodeIndex <= ROOT_CHILD_COUNT ? root : pickItem(descendants);
    const words = Array.from({ length: 1 + getInteger(3) }, () =>
      pickItem(WORDS),
    );
    const node = {
      text: createText?.(nodeIndex) ?? words.join(' '),
      children: [],
    };
    parent.children.push(node);
    descendants.push(node);
  }
  return createTestDocument({ root, style });
}
