/** iOS and Android move focus with the arrow keys themselves. */
export function createArrowFocusProps(_itemRole: 'menuitem' | 'radio'): object {
  return {};
}
