import * as z from 'zod';

import { ParseError, runDecoder } from './ParseError';

export function parseJson(text: string): unknown {
  return runDecoder<unknown>('corrupt', () => JSON.parse(text));
}

/** Throws a `ParseError` that names the first invalid field of `value`. */
export function validateJson<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
): Output {
  const result = schema.safeParse(value);
  if (!result.success) {
    const [issue] = result.error.issues;
    const fieldPath = z.core.toDotPath(issue?.path ?? []);
    throw new ParseError('corrupt', `${fieldPath}: ${issue?.message}`, {
      fieldPath,
    });
  }
  return result.data;
}
