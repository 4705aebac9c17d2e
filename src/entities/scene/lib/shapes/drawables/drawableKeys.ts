import { REVIEW_FIELDS } from '@abstract/records/fields/reviewFields';

import { hashText } from '../../geometry/noise';
import type { Scene } from '../../layout/types';

/** Fields that affect at most the position of a drawable. Every other field repaints it. */
const UNPAINTED_FIELDS = new Set([
  'updatedAt',
  'updatedBy',
  'rev',
  'title',
  'parentId',
  'order',
  'offsetX',
  'offsetY',
  'nodeId',
  'dx',
  'dy',
  ...Object.keys(REVIEW_FIELDS),
]);

const hashCache = new WeakMap<object, number>();
const objectNumbers = new WeakMap<object, number>();
let objectCount = 0;

/** Returns a number that stands for the immutable `object` in a key. */
export function getObjectNumber(object: object): number {
  const objectNumber = objectNumbers.get(object) ?? objectCount++;
  objectNumbers.set(object, objectNumber);
  return objectNumber;
}

function describeValue(value: unknown): string {
  return typeof value === 'object' && value !== null
    ? `#${getObjectNumber(value)}`
    : String(value);
}

function hashRecord(record: object): number {
  let hash = hashCache.get(record);
  if (hash === undefined) {
    hash = hashText('');
    for (const name in record) {
      if (!UNPAINTED_FIELDS.has(name)) {
        const text = describeValue(Reflect.get(record, name));
        // The length separates one field from the next.
        hash = hashText(text, hashText(name, hash ^ text.length));
      }
    }
    hashCache.set(record, hash);
  }
  return hash;
}

/** `derivedValues` are the inputs of the shapes that neither `record` nor the Map record holds. */
export function createDrawableKey(
  { tree, textEngine }: Scene,
  record: { id: string },
  derivedValues: unknown[],
): string {
  return `${record.id} ${hashRecord(record)} ${hashRecord(tree.map)} ${textEngine.key} ${JSON.stringify(derivedValues)}`;
}
