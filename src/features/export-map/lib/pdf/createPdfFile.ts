import { strToU8, zlibSync } from 'fflate';

import { concatenateBytes } from '../encoders/concatenateBytes';

/** An indirect reference, such as `12 0 R`. */
export type Reference = `${number} 0 R`;

export type PdfFile = ReturnType<typeof createPdfFile>;

/** The comment tells file transfers that the content is binary. */
const HEADER = '%PDF-1.7\n%âãÏÓ\n';
/** For fewer bytes, setting up the compressor costs more than it saves. */
const MIN_COMPRESSED_BYTE_COUNT = 400;

/** Returns the UTF-16BE code units of `text` as hexadecimal digits. */
export function encodeUtf16(text: string): string {
  return text.replace(/[^]/g, unit =>
    unit.charCodeAt(0).toString(16).padStart(4, '0'),
  );
}

/** Writes the objects and cross-reference table of a PDF file (ISO 32000-1, 7.5). */
export function createPdfFile() {
  const chunks: Uint8Array[] = [];
  const offsets = new Map<Reference, number>();
  let byteCount = 0;

  const appendChunk = (chunk: string | Uint8Array) => {
    const bytes = typeof chunk === 'string' ? strToU8(chunk) : chunk;
    chunks.push(bytes);
    byteCount += bytes.length;
  };
  /** Lets other objects refer to one that is added later. */
  const reserveReference = () => {
    const reference: Reference = `${offsets.size + 1} 0 R`;
    offsets.set(reference, 0);
    return reference;
  };
  const startObject = (reference: Reference, body: string) => {
    offsets.set(reference, byteCount);
    appendChunk(`${reference.replace('R', 'obj')}\n${body}`);
    return reference;
  };
  const addDictionary = (entries: string, reference = reserveReference()) =>
    startObject(reference, `<< ${entries} >>\nendobj\n`);

  /** `entries` name the filter with which `bytes` are encoded. */
  const addEncodedStream = (bytes: Uint8Array, entries: string) => {
    const reference = startObject(
      reserveReference(),
      `<< ${entries} /Length ${bytes.length} >>\nstream\n`,
    );
    appendChunk(bytes);
    appendChunk('\nendstream\nendobj\n');
    return reference;
  };
  /** Does not retain `content`. */
  const addStream = (content: string | Uint8Array, entries = '') => {
    const bytes = typeof content === 'string' ? strToU8(content) : content;
    return bytes.length < MIN_COMPRESSED_BYTE_COUNT
      ? addEncodedStream(bytes.slice(), entries)
      : addEncodedStream(
          zlibSync(bytes, { level: 1, mem: 4 }),
          `${entries} /Filter /FlateDecode`,
        );
  };

  const closeFile = (catalog: Reference, information: Reference) => {
    const size = offsets.size + 1;
    const rows = [...offsets.values()].map(
      offset => `${String(offset).padStart(10, '0')} 00000 n \n`,
    );
    appendChunk(
      `xref\n0 ${size}\n0000000000 65535 f \n${rows.join('')}` +
        `trailer\n<< /Size ${size} /Root ${catalog} /Info ${information} >>\n` +
        `startxref\n${byteCount}\n%%EOF\n`,
    );
    return concatenateBytes(chunks);
  };

  appendChunk(HEADER);
  return {
    reserveReference,
    addDictionary,
    addEncodedStream,
    addStream,
    closeFile,
  };
}
