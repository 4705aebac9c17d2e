import { OUTLINE_LIST_ID } from '@entities/editor/config/elementIds';
import type { FocusScope } from '@entities/editor/model/actions/handleKeyPress';

import { CANVAS_FRAME_ID, CANVAS_INPUT_ID } from './elementIds';

export function isModalOpen(): boolean {
  return document.querySelector('[aria-modal="true"]') !== null;
}

export function getFocusScope(target: EventTarget | null): FocusScope {
  if (
    !(target instanceof Element) ||
    target === document.body ||
    target.matches(`#${CANVAS_INPUT_ID}, #${OUTLINE_LIST_ID} textarea`)
  ) {
    return 'map';
  }
  return target.matches('input, textarea') ? 'field' : 'control';
}

export function focusSearchField(): void {
  document
    .querySelector<HTMLElement>(`#${CANVAS_FRAME_ID} [role="searchbox"]`)
    ?.focus();
}

/** Without the input, the canvas receives the keys that reach the body. */
export function focusCanvas(): void {
  if (isModalOpen()) {
    return;
  }
  const input = document.getElementById(CANVAS_INPUT_ID);
  if (input) {
    input.focus({ preventScroll: true });
  } else if (document.activeElement instanceof HTMLElement) {
    document.activeElement.blur();
  }
}
