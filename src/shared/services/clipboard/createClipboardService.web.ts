import { restoreListIndentation } from './restoreListIndentation.web';
import type { ClipboardEventListener, ClipboardService } from './types';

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

function isInScope(target: EventTarget | null, fieldScopeId = ''): boolean {
  return isTextField(target)
    ? Boolean(document.getElementById(fieldScopeId)?.contains(target))
    : !(target instanceof Element && target.closest('[aria-modal="true"]'));
}

function hasTextSelection(target: EventTarget | null): boolean {
  return isTextField(target)
    ? target.selectionStart !== target.selectionEnd
    : Boolean(document.getSelection()?.toString());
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
      const isHandled = listener.onPaste({
        text: restoreListIndentation(
          clipboardData.getData(TEXT_MIME_TYPE),
          clipboardData.getData(HTML_MIME_TYPE),
        ),
        appData: clipboardData.getData(APP_DATA_MIME_TYPE),
      });
      if (isHandled) {
        event.preventDefault();
      }
    } else if (!hasTextSelection(target)) {
      const content = type === 'cut' ? listener.onCut() : listener.onCopy();
      if (content) {
        clipboardData.setData(TEXT_MIME_TYPE, content.text);
        clipboardData.setData(APP_DATA_MIME_TYPE, content.appData ?? '');
        event.preventDefault();
      }
    }
  };
  const controller = new AbortController();
  for (const type of ['copy', 'cut', 'paste'] as const) {
    document.addEventListener(type, handleEvent, { signal: controller.signal });
  }
  return () => controller.abort();
}

export function createClipboardService(): ClipboardService {
  return {
    writeText: async text => navigator.clipboard.writeText(text),
    readText: async () => navigator.clipboard.readText(),
    subscribeToEvents,
  };
}
