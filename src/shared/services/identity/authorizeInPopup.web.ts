import { createId } from '@shared/lib/createId';

import { IdentityError } from './IdentityError';

const POPUP_FEATURES = 'popup,width=520,height=680';
const CLOSE_POLL_INTERVAL_MS = 400;
const CANCELLATION_ERRORS = ['access_denied', 'user_cancelled_authorize'];

/** Resolves to the URL fragment that `auth-callback.html` posts from `popup`. */
function waitForResponse(popup: Window, signal: AbortSignal) {
  return new Promise<URLSearchParams | null>(resolve => {
    const finishAuthorization = (response: URLSearchParams | null) => {
      clearInterval(intervalId);
      window.removeEventListener('message', handleMessage);
      resolve(response);
    };
    const handleMessage = ({ source, origin, data }: MessageEvent<unknown>) => {
      if (
        source === popup &&
        origin === window.location.origin &&
        typeof data === 'string'
      ) {
        finishAuthorization(new URLSearchParams(data));
      }
    };
    const intervalId = setInterval(() => {
      if (popup.closed || signal.aborted) {
        finishAuthorization(null);
      }
    }, CLOSE_POLL_INTERVAL_MS);
    window.addEventListener('message', handleMessage);
  });
}

/**
 * Runs an OpenID Connect authorization request in a popup and returns the
 * response parameters, or `null` on cancellation. The popup opens before
 * `requestUrl` is awaited, while the page still has user activation.
 */
export async function authorizeInPopup(
  requestUrl: string | Promise<string>,
  signal: AbortSignal,
): Promise<URLSearchParams | null> {
  const popup = window.open('', '_blank', POPUP_FEATURES);
  if (!popup) {
    throw new IdentityError('popupBlocked', 'window.open returned null');
  }
  try {
    const state = createId();
    popup.location.replace(`${await requestUrl}&state=${state}`);

    const response = await waitForResponse(popup, signal);
    const error = response?.get('error');
    if (!response || (error && CANCELLATION_ERRORS.includes(error))) {
      return null;
    }
    if (error) {
      throw new Error(`authorization failed with error "${error}"`);
    }
    if (response.get('state') !== state) {
      throw new Error('response state differs from request state');
    }
    return response;
  } finally {
    popup.close();
  }
}
