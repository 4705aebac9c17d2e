import { MAX_RELATION_LABEL_LENGTH } from '@abstract/records/limits';
import type { OutlineNode, OutlineRelation } from '@abstract/records/outline';

import { normalizeText } from '../../text/normalizeText';
import { truncateText } from '../../text/truncateText';
import { attachDetails } from './attachText';

/** Returns the relations that a map allows. The label of any other goes into details. */
export function convertRelations(
  sourceRelations: OutlineRelation[],
  nodesByKey: Map<string, OutlineNode>,
  fallbackNode: OutlineNode,
): OutlineRelation[] {
  const relationsByEnds = new Map<string, OutlineRelation>();
  for (const { fromKey, toKey, label: sourceLabel = '' } of sourceRelations) {
    const from = nodesByKey.get(fromKey);
    const to = nodesByKey.get(toKey);
    const ends = JSON.stringify([fromKey, toKey]);
    let label = normalizeText(sourceLabel).trim();
    if (
      !from ||
      !to ||
      from === to ||
      from.children.includes(to) ||
      to.children.includes(from) ||
      relationsByEnds.has(ends)
    ) {
      attachDetails(from ?? to ?? fallbackNode, [label]);
      continue;
    }
    if (label.length > MAX_RELATION_LABEL_LENGTH) {
      attachDetails(from, [label]);
      label = `${truncateText(label, MAX_RELATION_LABEL_LENGTH - 1)}…`;
    }
    relationsByEnds.set(ends, { fromKey, toKey, label });
  }
  return [...relationsByEnds.values()];
}
