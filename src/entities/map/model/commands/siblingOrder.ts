import type { TreeNode } from '@abstract/records/tree';
import type { RecordChange } from '@abstract/records/types';

import { createIncidentalUpdate } from './recordChanges';
import type { WriteContext } from './types';

/** Relative to the magnitude of the orders; well above float64 precision. */
const MIN_RELATIVE_ORDER_STEP = 1e-12;

type OrderAllocation = {
  firstOrder: number;
  orderStep: number;
  /** Renumbers `siblings` when the gap has too little precision left. */
  renumberChanges: RecordChange[];
};

/** Allocates `count` increasing `order` values before `siblings[index]`. */
export function allocateOrders(
  context: WriteContext,
  siblings: TreeNode[],
  index = siblings.length,
  count = 1,
): OrderAllocation {
  const clampedIndex = Math.max(0, Math.min(index, siblings.length));
  const nextSiblingOrder = siblings[clampedIndex]?.record.order;
  const previousOrder =
    siblings[clampedIndex - 1]?.record.order ??
    (nextSiblingOrder ?? count) - count - 1;
  const nextOrder = nextSiblingOrder ?? previousOrder + count + 1;
  const orderStep = (nextOrder - previousOrder) / (count + 1);
  if (
    Number.isFinite(orderStep) &&
    orderStep > MIN_RELATIVE_ORDER_STEP * Math.max(1, Math.abs(nextOrder))
  ) {
    return {
      firstOrder: previousOrder + orderStep,
      orderStep,
      renumberChanges: [],
    };
  }
  return {
    firstOrder: clampedIndex,
    orderStep: 1,
    renumberChanges: siblings.flatMap((sibling, siblingIndex) =>
      createIncidentalUpdate(context, 'nodes', sibling.record, {
        order:
          siblingIndex < clampedIndex ? siblingIndex : siblingIndex + count,
      }),
    ),
  };
}
