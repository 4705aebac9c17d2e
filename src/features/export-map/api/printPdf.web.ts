import type { FileService, OutputFile } from '@shared/services/files/types';

/** A PDF frame reports no end of printing, so it stays until the next one. */
let lastFrame: HTMLIFrameElement | undefined;

/**
 * Opens the browser's print dialog. The file is downloaded instead where a
 * frame cannot show all pages of a PDF: on a phone, or without a PDF viewer.
 */
export async function printPdf(
  file: OutputFile,
  files: FileService,
): Promise<void> {
  if (!navigator.pdfViewerEnabled || matchMedia('(pointer: coarse)').matches) {
    await files.shareFile(file);
    return;
  }
  if (lastFrame) {
    URL.revokeObjectURL(lastFrame.src);
    lastFrame.remove();
  }
  const frame = document.createElement('iframe');
  lastFrame = frame;
  // A browser loads no PDF viewer in a frame with `display: none`.
  frame.style.cssText =
    'position: fixed; top: 0; width: 1px; height: 1px; border: 0; opacity: 0';
  frame.inert = true;
  frame.src = URL.createObjectURL(
    new Blob([file.content as BlobPart], { type: file.mimeType }),
  );
  await new Promise(resolve => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
