/** A phone has no default button. */
export function useConfirmationKeys(
  _isEnabled: boolean,
  _onConfirm: () => void,
  _onCancel: () => void,
): void {}
