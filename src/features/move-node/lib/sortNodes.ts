import type { TreeNode } from '@abstract/records/tree';
import { groupSiblings } from '@entities/map/lib/groupSiblings';
import {
  createUpdate,
  getLiveNode,
} from '@entities/map/model/commands/recordChanges';
import {
  CommandError,
  type MapCommand,
} from '@entities/map/model/commands/types';

/** Several siblings are sorted among themselves, and a lone node's children. */
export function listSortGroups(nodes: readonly TreeNode[]): TreeNode[][] {
  return groupSiblings(nodes)
    .map(siblings => (siblings.length > 1 ? siblings : siblings[0].children))
    .filter(group => group.length > 1);
}

/** Sorts by text, with numbers in numeric order. `locale` defaults to the device's. */
export function sortNodes(
  nodeIds: readonly string[],
  locale?: string,
): MapCommand {
  return context => {
    const groups = listSortGroups(nodeIds.map(id => getLiveNode(context, id)));
    if (groups.length === 0) {
      throw new CommandError(
        'nothingToSort',
        'nodeIds has neither two siblings nor a node with two children',
      );
    }
    const collator = new Intl.Collator(locale, { numeric: true });
    return groups.flatMap(group => {
      const members = new Set(group);
      const sortedNodes = [...group].sort((first, second) =>
        collator.compare(first.record.text.trim(), second.record.text.trim()),
      );
      if (sortedNodes.every((node, index) => node === group[index])) {
        return [];
      }
      let sortedIndex = 0;
      return (group[0]?.parent?.children ?? []).flatMap((sibling, order) => {
        const { record } =
          (members.has(sibling) && sortedNodes[sortedIndex++]) || sibling;
        return record === sibling.record
          ? createUpdate(context, 'nodes', record, { order }, 'low')
          : createUpdate(context, 'nodes', record, {
              order,
              offsetX: 0,
              offsetY: 0,
            });
      });
    });
  };
}
