import { pickCopiedValues } from '@abstract/records/fields/fieldValues';
import { NODE_FIELDS } from '@abstract/records/fields/nodeFields';
import type { FieldTable } from '@abstract/records/fields/types';
import type { OutlineNode } from '@abstract/records/outline';
import type { NodeRecord } from '@abstract/records/types';

const nodeFields: FieldTable = NODE_FIELDS;

/** Lists what the user added to a node besides its text, as `[name, value]`. */
export function listOptionalValues(
  node: NodeRecord | OutlineNode,
): [string, unknown][] {
  return Object.entries(pickCopiedValues(NODE_FIELDS, node)).filter(
    ([name]) =>
      nodeFields[name]?.isOptional &&
      nodeFields[name].priority !== 'low' &&
      name !== 'rootChildColor' &&
      // A new node inherits its checkbox.
      !(name === 'taskState' && node.taskState === 'open' && !node.text),
  );
}
