import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-browser.js';

import {
  runDecoder,
  type ParseFailureReason,
} from '@shared/lib/file-content/ParseError';

const DECLARATION_BYTE_COUNT = 100;
/** A declaration that is readable as ASCII is never in UTF-16, whatever it says. */
const DECLARATION_PATTERN = /^\s*<\?xml[^>]*encoding=["'](?!utf)([\w-]+)/i;

/** Decodes by the BOM, else the XML declaration, else as UTF-8. Rejects invalid bytes. */
export function decodeText(
  bytes: Uint8Array,
  failureReason: ParseFailureReason = 'encoding',
): string {
  const declaredEncoding = DECLARATION_PATTERN.exec(
    String.fromCharCode(...bytes.subarray(0, DECLARATION_BYTE_COUNT)),
  )?.[1];
  return runDecoder(failureReason, () =>
    new TextDecoder(getBOMEncoding(bytes) ?? declaredEncoding ?? 'utf-8', {
      fatal: true,
    }).decode(bytes),
  );
}
