/** global.css prints this element alone, and hides it on screen. */
const ELEMENT_ID = 'print-content';

/**
 * Makes the browser's Print menu print the result of `createElement`, or the
 * window for `null`. Returns the function that removes the listeners.
 */
export function replacePrintContent(
  createElement: () => HTMLElement | null,
): () => void {
  const removeElement = () => document.getElementById(ELEMENT_ID)?.remove();
  const addElement = () => {
    const element = createElement();
    if (element) {
      removeElement();
      document.body.append(Object.assign(element, { id: ELEMENT_ID }));
    }
  };
  window.addEventListener('beforeprint', addElement);
  window.addEventListener('afterprint', removeElement);
  return () => {
    window.removeEventListener('beforeprint', addElement);
    window.removeEventListener('afterprint', removeElement);
    removeElement();
  };
}
