import type { InputFile, OutputFile } from '../types';

export function createInputFile(
  name: string,
  content: string | Uint8Array,
): InputFile {
  const bytes = Uint8Array.from(Buffer.from(content));
  return {
    name,
    byteCount: bytes.length,
    readBytes: async maxByteCount => bytes.slice(0, maxByteCount),
  };
}

export function createMemoryFileService() {
  const sharedFiles: OutputFile[] = [];
  return {
    sharedFiles,
    shareFile: async (file: OutputFile) => sharedFiles.push(file) > 0,
    imageSources: ['library' as const],
    pickImages: async (): Promise<InputFile[]> => [],
    pickFiles: async (): Promise<InputFile[]> => [],
  };
}
