import { createSourceNode } from '@shared/lib/outline/sourceNodes';
import type { SourceNode } from '@shared/lib/outline/types';

/** Returns a document whose root is the first of `roots`, with the others as its last children. */
export function createSingleRootDocument([
  root,
  ...floatingNodes
]: SourceNode[]): SourceNode {
  return createSourceNode('', {
    children: root
      ? [{ ...root, children: root.children.concat(floatingNodes) }]
      : [],
  });
}

/** A `percentage` outside 0 to 100 marks a node that is no task. */
export function readTaskPercentage(
  percentage: string | undefined,
): SourceNode['taskState'] {
  const value = parseFloat(percentage ?? '');
  if (value === 100) {
    return 'done';
  }
  return value >= 0 && value < 100 ? 'open' : undefined;
}

/** Writes one `name: value` line for each of `names` that `values` has. */
export function formatFields(
  values: Partial<Record<string, string>>,
  names: string[],
): string {
  return names
    .flatMap(name => (values[name] ? `${name}: ${values[name]}` : []))
    .join('\n');
}
