import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { fromByteArray, toByteArray } from 'base64-js';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

import { createOpenedFileQueue } from './createOpenedFileQueue';
import type { FileService, InputFile, OutputFile } from './types';

/** Bytes cross the bridge as base64, so a whole file could exhaust the Java heap. */
const CHUNK_BYTE_COUNT = 3 * 1024 * 1024;

async function readFileBytes(
  path: string,
  byteCount: number,
): Promise<Uint8Array> {
  const { fs } = BlobUtil;
  const bytes = new Uint8Array(byteCount);
  const chunkPath = `${path}.chunk`;
  for (let offset = 0; offset < byteCount; offset += CHUNK_BYTE_COUNT) {
    const endOffset = Math.min(offset + CHUNK_BYTE_COUNT, byteCount);
    await fs.slice(path, chunkPath, offset, endOffset);
    const base64 = (await fs.readFile(chunkPath, 'base64')) as string;
    await fs.unlink(chunkPath);
    bytes.set(toByteArray(base64), offset);
  }
  return bytes;
}

async function writeFile(
  path: string,
  content: OutputFile['content'],
): Promise<void> {
  const { fs } = BlobUtil;
  if (typeof content === 'string') {
    return fs.writeFile(path, content, 'utf8');
  }
  if (!ArrayBuffer.isView(content)) {
    throw new TypeError(`content for path ${path} is a Blob`);
  }
  await fs.writeFile(path, '', 'utf8');
  for (let offset = 0; offset < content.length; offset += CHUNK_BYTE_COUNT) {
    const chunk = content.subarray(offset, offset + CHUNK_BYTE_COUNT);
    await fs.appendFile(path, fromByteArray(chunk), 'base64');
  }
}

async function createInputFile({
  uri,
  name,
}: Pick<DocumentPickerResponse, 'uri' | 'name'>): Promise<InputFile> {
  // The picker gives each copy its own directory.
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed for uri ${uri}: ${copy.copyError}`);
  }
  return openLocalFile(copy.localUri, name ?? '');
}

async function openLocalFile(uri: string, name: string): Promise<InputFile> {
  const path = decodeURIComponent(uri.replace(/^file:\/*/, '/'));
  const byteCount = Number((await BlobUtil.fs.stat(path)).size);
  return {
    name,
    byteCount,
    readBytes: (maxByteCount = byteCount) =>
      readFileBytes(path, Math.min(maxByteCount, byteCount)),
  };
}

async function pickFiles(): Promise<InputFile[]> {
  try {
    // No type filter: the systems have no registered type for .mm or .xmind.
    const responses = await pick({ allowMultiSelection: true });
    return await Promise.all(responses.map(createInputFile));
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return [];
    }
    throw error;
  }
}

export function createFileService(): FileService {
  const openedFiles = createOpenedFileQueue();
  return {
    subscribeToOpenedFiles: listener =>
      openedFiles.subscribe(file => listener(createInputFile(file))),

    async shareFile({ name, mimeType, content }) {
      const directory = BlobUtil.fs.dirs.CacheDir;
      await writeFile(`${directory}/${name}`, content);
      const { success } = await Share.open({
        url: `file://${encodeURI(directory)}/${encodeURIComponent(name)}`,
        type: mimeType,
        failOnCancel: false,
      });
      return success;
    },

    pickFiles,
    imageSources: ['library', 'camera', 'file'],
    async pickImages(source) {
      if (source === 'file') {
        return pickFiles();
      }
      const { launchImagePicker } = await import('./launchImagePicker');
      const assets = await launchImagePicker(source);
      return Promise.all(
        assets.map(({ uri = '', fileName = '' }) =>
          openLocalFile(uri, fileName),
        ),
      );
    },
  };
}
