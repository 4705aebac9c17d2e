/** A phone has no print command of its own to replace. */
export function usePrintKey(_onPrint?: () => void): void {}
