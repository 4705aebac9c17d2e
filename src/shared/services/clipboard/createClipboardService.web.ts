import { createBlobFile } from '../files/createBlobFile.web';
import type { InputFile } from '../files/types';
import { restoreListIndentation } from './restoreListIndentation.web';
import type {
  ClipboardEventListener,
  ClipboardService,
  PasteField,
} from './types';

const TEXT_MIME_TYPE = 'text/plain';
const HTML_MIME_TYPE = 'text/html';
const APP_DATA_MIME_TYPE = 'application/x-inksprig+json';

function isTextField(
  target: EventTarget | null,
): target is HTMLInputElement | HTMLTextAreaElement {
  return (
    target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement
  );
}

function isInDialog(target: EventTarget | null): boolean {
  return target instanceof Element && !!target.closest('[aria-modal="true"]');
}

function isInScope(target: EventTarget | null, fieldScopeId = ''): boolean {
  return isTextField(target)
    ? Boolean(document.getElementById(fieldScopeId)?.contains(target))
    : !isInDialog(target);
}

function hasTextSelection(target: EventTarget | null): boolean {
  return isTextField(target)
    ? target.selectionStart !== target.selectionEnd
    : Boolean(document.getSelection()?.toString());
}

function readField(target: EventTarget | null): PasteField {
  const {
    value: text,
    selectionStart,
    selectionEnd,
  } = isTextField(target)
    ? target
    : { value: '', selectionStart: 0, selectionEnd: 0 };
  return {
    text,
    remainingText:
      text.slice(0, selectionStart ?? 0) + text.slice(selectionEnd ?? 0),
  };
}

function subscribeToEvents(listener: ClipboardEventListener) {
  const handleEvent = (event: ClipboardEvent) => {
    const { type, target, clipboardData } = event;
    if (
      !clipboardData ||
      event.defaultPrevented ||
      !isInScope(target, listener.fieldScopeId)
    ) {
      return;
    }
    if (type === 'paste') {
      const isHandled = listener.onPaste(
        {
          text: restoreListIndentation(
            clipboardData.getData(TEXT_MIME_TYPE),
            clipboardData.getData(HTML_MIME_TYPE),
          ),
          appData: clipboardData.getData(APP_DATA_MIME_TYPE),
        },
        readField(target),
      );
      if (isHandled) {
        event.preventDefault();
      }
    } else if (!hasTextSelection(target)) {
      const content = type === 'cut' ? listener.onCut() : listener.onCopy();
      if (content) {
        clipboardData.setData(TEXT_MIME_TYPE, content.text);
        clipboardData.setData(APP_DATA_MIME_TYPE, content.appData ?? '');
        if (content.html) {
          clipboardData.setData(HTML_MIME_TYPE, content.html);
        }
        event.preventDefault();
      }
    }
  };
  // With no text selected, WebKit disables a command unless this event is cancelled.
  const enableCommand = (event: Event) => {
    const { target } = event;
    if (isInScope(target, listener.fieldScopeId) && !hasTextSelection(target)) {
      event.preventDefault();
    }
  };
  const controller = new AbortController();
  const { signal } = controller;
  for (const type of ['copy', 'cut', 'paste'] as const) {
    document.addEventListener(`before${type}`, enableCommand, { signal });
    document.addEventListener(type, handleEvent, { signal });
  }
  return () => controller.abort();
}

/** Office programs add an image to copied text, so any text but a file name or URL wins. */
function listImageFiles(data: DataTransfer): File[] {
  const text = data.getData(TEXT_MIME_TYPE).trim();
  const files = [...data.files].filter(({ type }) => type.startsWith('image/'));
  const namesImage =
    /^(?:[a-z]+:\S+)?$/.test(text) ||
    files.some(({ name }) => text.includes(name));
  return namesImage ? files : [];
}

function subscribeToImagePastes(listener: (files: InputFile[]) => void) {
  const handlePaste = (event: ClipboardEvent) => {
    const files = event.clipboardData
      ? listImageFiles(event.clipboardData)
      : [];
    if (files.length > 0 && !isInDialog(event.target)) {
      event.preventDefault();
      listener(files.map(createBlobFile));
    }
  };
  window.addEventListener('paste', handlePaste, true);
  return () => window.removeEventListener('paste', handlePaste, true);
}

async function readImage(): Promise<InputFile | null> {
  const items = await navigator.clipboard.read();
  const item = items.find(({ types }) => types.includes('image/png'));
  return item ? createBlobFile(await item.getType('image/png')) : null;
}

export function createClipboardService(): ClipboardService {
  return {
    writeText: async (text, html) =>
      html
        ? navigator.clipboard.write([
            new ClipboardItem({
              [TEXT_MIME_TYPE]: new Blob([text], { type: TEXT_MIME_TYPE }),
              [HTML_MIME_TYPE]: new Blob([html], { type: HTML_MIME_TYPE }),
            }),
          ])
        : navigator.clipboard.writeText(text),
    readText: async () => navigator.clipboard.readText(),
    readImage,
    subscribeToEvents,
    subscribeToImagePastes,
  };
}
