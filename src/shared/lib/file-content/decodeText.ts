import { strFromU8, strToU8 } from 'fflate';

import { ParseError, runDecoder, type ParseFailureReason } from './ParseError';

const UTF8_BOM_BYTE_COUNT = 3;
/** Below every engine's limit on the number of call arguments. */
const CHUNK_LENGTH = 8192;
const DECLARATION_BYTE_COUNT = 100;
const LATIN1_DECLARATION_PATTERN =
  /^\s*<\?xml[^>]*encoding=["']iso-8859-1["']/i;
const UTF8_SEQUENCE_PATTERN =
  /[\xC2-\xDF][\x80-\xBF]|[\xE0-\xF4][\x80-\xBF]{2}/;
const C1_CONTROL_PATTERN = /[\x80-\x9F]/;

/** Returns `undefined` unless `bytes` starts with a UTF-16 BOM. */
function decodeUtf16(bytes: Uint8Array): string | undefined {
  const isLittleEndian = bytes[0] === 0xff && bytes[1] === 0xfe;
  if (!isLittleEndian && !(bytes[0] === 0xfe && bytes[1] === 0xff)) {
    return undefined;
  }
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const codeUnits = new Uint16Array(Math.ceil(bytes.length / 2) - 1).map(
    (_, index) => view.getUint16(2 * (index + 1), isLittleEndian),
  );
  let text = '';
  for (let index = 0; index < codeUnits.length; index += CHUNK_LENGTH) {
    text += String.fromCharCode(
      ...codeUnits.subarray(index, index + CHUNK_LENGTH),
    );
  }
  return text;
}

/** Returns `undefined` unless `bytes` is XML that declares and uses ISO-8859-1. */
function decodeLatin1(bytes: Uint8Array): string | undefined {
  const header = strFromU8(bytes.subarray(0, DECLARATION_BYTE_COUNT), true);
  if (!LATIN1_DECLARATION_PATTERN.test(header)) {
    return undefined;
  }
  const text = strFromU8(bytes, true);
  // Some outliners write this declaration above text in another encoding.
  return UTF8_SEQUENCE_PATTERN.test(text) || C1_CONTROL_PATTERN.test(text)
    ? undefined
    : text;
}

function decodeUtf8(bytes: Uint8Array): string {
  const hasBom = bytes[0] === 0xef && bytes[1] === 0xbb && bytes[2] === 0xbf;
  const content = bytes.subarray(hasBom ? UTF8_BOM_BYTE_COUNT : 0);
  const text = strFromU8(content);
  // fflate's codec has no strict mode.
  const encodedText = strToU8(text);
  for (let index = 0; index < content.length; index++) {
    if (content[index] !== encodedText[index]) {
      throw new Error(`byte at index ${index} is not valid UTF-8`);
    }
  }
  return text;
}

/**
 * Decodes without TextDecoder, which Hermes lacks. Rejects bytes in an unknown
 * encoding instead of returning garbled text.
 */
export function decodeText(
  bytes: Uint8Array,
  failureReason: ParseFailureReason = 'encoding',
): string {
  const text = runDecoder(
    failureReason,
    () => decodeUtf16(bytes) ?? decodeLatin1(bytes) ?? decodeUtf8(bytes),
  );
  if (text.includes('\0')) {
    throw new ParseError(failureReason, 'decoded text contains U+0000');
  }
  return text;
}
