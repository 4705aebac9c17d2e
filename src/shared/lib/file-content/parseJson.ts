import * as z from 'zod';

import { ParseError, runDecoder } from './ParseError';

/** Far above the objects and arrays of a full map, and about 50 MB once parsed. */
const MAX_CONTAINER_COUNT = 750_000;
const [QUOTE, BACKSLASH, OPENING_BRACE, OPENING_BRACKET] = [...'"\\{['].map(
  character => character.charCodeAt(0),
);

/** `JSON.parse` needs twenty times the size of a text such as `[{},{},…]`. */
function assertContainerCount(text: string): void {
  let containerCount = 0;
  let isInString = false;
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    if (code === BACKSLASH) {
      index++;
    } else if (code === QUOTE) {
      isInString = !isInString;
    } else if (
      !isInString &&
      (code === OPENING_BRACE || code === OPENING_BRACKET) &&
      ++containerCount > MAX_CONTAINER_COUNT
    ) {
      throw new ParseError(
        'nodeCountLimit',
        `containerCount exceeds MAX_CONTAINER_COUNT ${MAX_CONTAINER_COUNT}`,
      );
    }
  }
}

export function parseJson(text: string): unknown {
  assertContainerCount(text);
  return runDecoder<unknown>('corrupt', () => JSON.parse(text));
}

/** Throws a `ParseError` that names the first invalid field of `value`. */
export function validateJson<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
  parentPath: PropertyKey[] = [],
): Output {
  const result = schema.safeParse(value);
  if (!result.success) {
    const [issue] = result.error.issues;
    const fieldPath = z.core.toDotPath([...parentPath, ...(issue?.path ?? [])]);
    throw new ParseError('corrupt', `${fieldPath}: ${issue?.message}`, {
      fieldPath,
    });
  }
  return result.data;
}
