import { normalizeText } from '@shared/lib/text/normalizeText';
import type {
  ClipboardContent,
  ClipboardService,
} from '@shared/services/clipboard/types';

/** `writeText` and `readText` carry no `appData`, so the last copy stays in memory. */
const lastCopies = new WeakMap<ClipboardService, ClipboardContent>();

export function recordLastCopy(
  clipboard: ClipboardService,
  content: ClipboardContent,
): void {
  lastCopies.set(clipboard, content);
}

export function getLastCopy(
  clipboard: ClipboardService,
): ClipboardContent | undefined {
  return lastCopies.get(clipboard);
}

/** Adds the `appData` of the last copy to `content` that has the same text. */
export function restoreAppData(
  clipboard: ClipboardService,
  content: ClipboardContent,
): ClipboardContent {
  const lastCopy = getLastCopy(clipboard);
  return !content.appData && lastCopy?.text === normalizeText(content.text)
    ? lastCopy
    : content;
}
