import type { OutputFile } from '@shared/services/files/types';

/** Takes a promise, because Safari allows a write only during the press that starts it. */
export async function copyPng(file: Promise<OutputFile>): Promise<void> {
  const type = 'image/png';
  const blob = file.then(
    ({ content }) => new Blob([content as BlobPart], { type }),
  );
  await Promise.all([
    blob,
    navigator.clipboard.write([new ClipboardItem({ [type]: blob })]),
  ]);
}
