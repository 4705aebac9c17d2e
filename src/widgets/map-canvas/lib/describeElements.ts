import type { TFunction } from 'i18next';

import type { TreeNode } from '@abstract/records/tree';
import type { DecorationRecord } from '@abstract/records/types';

export function describeNode(
  t: TFunction<'canvas'>,
  node: TreeNode | undefined,
  coveredNodeIds: ReadonlySet<string> | null,
): string {
  if (node && coveredNodeIds?.has(node.id)) {
    return t('elements.covered');
  }
  return (
    node?.record.text.trim() ||
    t(node?.parent ? 'elements.emptyNode' : 'input.root')
  );
}

export function describeDecoration(
  t: TFunction<'canvas'>,
  record: DecorationRecord,
): string {
  switch (record.kind) {
    case 'note':
      return t('elements.note', { text: record.text });
    case 'sticker':
      return t('elements.sticker', { name: t(`stickers.${record.stickerId}`) });
    case 'stroke':
      return t(`elements.${record.strokeTool}`);
  }
}
