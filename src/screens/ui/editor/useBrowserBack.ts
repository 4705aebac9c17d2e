/** Android's Back key is handled by `useCanvasKeyboard` and by each overlay. */
export function useBrowserBack(): void {}
