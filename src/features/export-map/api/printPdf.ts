import type { FileService, OutputFile } from '@shared/services/files/types';

/** The share sheet of a phone has Print. */
export async function printPdf(
  file: OutputFile,
  files: FileService,
): Promise<void> {
  await files.shareFile(file);
}
