import { SELECTION_COLOR } from '@shared/config/mapColors';

import {
  CANVAS_FRAME_ID,
  CANVAS_INPUT_ID,
  CANVAS_SURFACE_ID,
} from '../lib/elementIds';
import { focusCanvas, getFocusScope } from '../lib/focusScope.web';

function setFocusRing(isVisible: boolean): void {
  document
    .getElementById(CANVAS_SURFACE_ID)
    ?.style.setProperty(
      'box-shadow',
      isVisible ? `inset 0 0 0 3px ${SELECTION_COLOR}` : null,
    );
}

/**
 * Keeps a pressed button from taking the focus, so that Tab and Enter go on
 * editing the map, and shows the focus when no selection does.
 */
export function listenForFocusChanges(hasSelection: () => boolean): () => void {
  const abortController = new AbortController();
  const options = { capture: true, signal: abortController.signal };
  let isComposing = false;

  const handleMouseDown = (event: MouseEvent) => {
    const { target } = event;
    setFocusRing(false);
    if (
      !(target instanceof Element) ||
      !target.closest(`#${CANVAS_FRAME_ID}`) ||
      target.matches('input, textarea')
    ) {
      return;
    }
    event.preventDefault();
    // Commits the composition before the button moves the input to another node.
    if (isComposing) {
      document.getElementById(CANVAS_INPUT_ID)?.blur();
    }
    if (
      getFocusScope(document.activeElement) !== 'field' ||
      target.closest(`#${CANVAS_SURFACE_ID}`)
    ) {
      focusCanvas();
    }
  };
  const handleKeyUp = ({ key }: KeyboardEvent) => {
    if (key !== 'Shift') {
      const hasFocus = document.activeElement?.id === CANVAS_INPUT_ID;
      setFocusRing(key === 'Tab' && hasFocus && !hasSelection());
    }
  };
  const handleComposition = ({ type }: Event) => {
    isComposing = type === 'compositionstart';
  };

  window.addEventListener('mousedown', handleMouseDown, options);
  window.addEventListener('keyup', handleKeyUp, options);
  window.addEventListener('compositionstart', handleComposition, options);
  window.addEventListener('compositionend', handleComposition, options);
  return () => abortController.abort();
}
