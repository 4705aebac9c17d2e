import { strFromU8, strToU8 } from 'fflate';

import { ParseError, runDecoder, type ParseFailureReason } from './ParseError';

const BOM_BYTE_COUNT = 3;

/** Decodes UTF-8, and rejects other bytes instead of returning garbled text. */
export function decodeText(
  bytes: Uint8Array,
  failureReason: ParseFailureReason = 'encoding',
): string {
  const hasBom = bytes[0] === 0xef && bytes[1] === 0xbb && bytes[2] === 0xbf;
  const content = bytes.subarray(hasBom ? BOM_BYTE_COUNT : 0);
  // Unlike TextDecoder, fflate's codec exists in Hermes. It has no strict mode.
  const text = runDecoder(failureReason, () => strFromU8(content));
  const encodedText = strToU8(text);
  for (let index = 0; index < content.length; index++) {
    if (content[index] === 0 || content[index] !== encodedText[index]) {
      throw new ParseError(
        failureReason,
        `byte at index ${index} is not UTF-8 text`,
      );
    }
  }
  return text;
}
