import { Fragment } from 'react';

import { listAncestorNodes, type TreeNode } from '@abstract/records/tree';
import { Icon } from '@shared/ui/Icon';
import { XStack } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';

const MAX_ANCESTOR_COUNT = 4;

type Props = { node: TreeNode };

/** Names the ancestors, which do not all fit on a small canvas. The title stands for the root. */
export function AncestorPath({ node }: Props) {
  const ancestors = listAncestorNodes(node)
    .slice(0, Math.min(MAX_ANCESTOR_COUNT, Math.max(1, node.depth - 1)))
    .reverse();

  return (
    <XStack aria-hidden gap={3} minHeight={20}>
      {ancestors.map(({ id, record }) => (
        <Fragment key={id}>
          <Text variant="secondary" numberOfLines={1} flexShrink={1}>
            {record.text}
          </Text>
          <Icon name="chevron-right" size={14} color="$textSecondary" />
        </Fragment>
      ))}
      <Icon name="help-circle" size={15} color="$textSecondary" />
    </XStack>
  );
}
