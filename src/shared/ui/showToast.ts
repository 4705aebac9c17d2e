import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const INFO_DURATION_MS = 4000;
const EXTENDED_DURATION_MS = 8000;

type ToastScope = 'editing';

export type ToastOptions = {
  message: string;
  tone?: 'info' | 'error';
  action?: { label: string; onPress: () => void };
  /** Stays longer. The default for an error and for a toast with an action. */
  isExtended?: boolean;
  /** `action` works only in this scope, so `hideScopedToast` ends the toast with it. */
  scope?: ToastScope;
};

let activeToast: { options: ToastOptions; expiresAt: number } | null = null;

/** Shows the unexpired toast, if any, in the current `ToastHost`. */
export function presentActiveToast(): void {
  const visibilityTime = (activeToast?.expiresAt ?? 0) - Date.now();
  if (activeToast && visibilityTime > 0) {
    Toast.show({ props: activeToast.options, visibilityTime });
  }
}

export function showToast(options: ToastOptions): void {
  const isExtended =
    options.isExtended ??
    (options.action !== undefined || options.tone === 'error');
  const duration = isExtended ? EXTENDED_DURATION_MS : INFO_DURATION_MS;
  activeToast = { options, expiresAt: Date.now() + duration };
  presentActiveToast();
  AccessibilityInfo.announceForAccessibility(options.message);
}

export function hideToast(): void {
  activeToast = null;
  Toast.hide();
}

export function hideScopedToast(scope: ToastScope): void {
  if (activeToast?.options.scope === scope) {
    hideToast();
  }
}
