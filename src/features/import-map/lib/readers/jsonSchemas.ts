import * as z from 'zod';

import { MAX_NODE_COUNT } from '@abstract/records/limits';

export const textSchema = z
  .union([z.string(), z.number()])
  .nullish()
  .transform(value => String(value ?? '').trim());

/** Checks the length first, since `z.array` reports every invalid item. */
export function createListSchema<Item>(itemSchema: z.ZodType<Item>) {
  return z
    .custom<unknown[]>(
      value => Array.isArray(value) && value.length <= MAX_NODE_COUNT,
    )
    .pipe(z.array(itemSchema));
}
