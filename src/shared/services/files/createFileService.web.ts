import { createBlobFile } from './createBlobFile.web';
import type {
  FileDropListener,
  FileService,
  InputFile,
  OutputFile,
} from './types';

/** A browser reads the object URL asynchronously, after its save dialog. */
const OBJECT_URL_LIFETIME_MS = 60_000;

function listInputFiles(files: FileList | null | undefined): InputFile[] {
  return Array.from(files ?? [], createBlobFile);
}

function downloadFile({
  name,
  mimeType,
  content,
}: OutputFile): Promise<boolean> {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(
    new Blob([content as BlobPart], { type: mimeType }),
  );
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
  return Promise.resolve(true);
}

function pickFiles(attributes?: {
  accept: string;
  capture?: string;
}): Promise<InputFile[]> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.multiple = true;
    input.hidden = true;
    Object.assign(input, attributes);
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(listInputFiles(input.files));
    };
    // Safari fires no change event on a detached input.
    document.body.append(input);
    input.click();
  });
}

function subscribeToFileDrops({ onDragChange, onDrop }: FileDropListener) {
  const controller = new AbortController();
  // dragenter and dragleave fire for every element that the pointer crosses.
  let enteredElementCount = 0;
  const handleDragEvent = (event: DragEvent) => {
    if (!event.dataTransfer?.types.includes('Files')) {
      return;
    }
    event.preventDefault();
    if (event.type === 'dragenter') {
      enteredElementCount++;
    } else if (event.type === 'dragleave') {
      enteredElementCount = Math.max(0, enteredElementCount - 1);
    } else if (event.type === 'drop') {
      enteredElementCount = 0;
      onDrop(listInputFiles(event.dataTransfer.files));
    }
    onDragChange(enteredElementCount > 0);
  };
  for (const type of ['dragenter', 'dragover', 'dragleave', 'drop'] as const) {
    window.addEventListener(type, handleDragEvent, {
      signal: controller.signal,
    });
  }
  return () => controller.abort();
}

export function createFileService(): FileService {
  return {
    shareFile: downloadFile,
    // No `accept`: iOS Safari disables files whose extension it does not know.
    pickFiles: () => pickFiles(),
    imageSources: matchMedia('(pointer: coarse)').matches
      ? ['library', 'camera']
      : ['library'],
    pickImages: source =>
      pickFiles({
        accept: 'image/*',
        ...(source === 'camera' && { capture: 'environment' }),
      }),
    subscribeToFileDrops,
  };
}
