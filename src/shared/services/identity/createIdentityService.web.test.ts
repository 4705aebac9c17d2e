import { createHash } from 'node:crypto';

import { createIdentityService } from './createIdentityService.web';

jest.mock('@shared/config/environment/readEnvironment', () => ({
  readEnvironment: () => ({
    INKSPRIG_APPLE_SERVICES_ID: 'services-id',
    INKSPRIG_GOOGLE_WEB_CLIENT_ID: 'web-client',
  }),
}));

const pageUrl = new URL('https://app.test/maps/?screen=account');

/** Starts a sign-in in a fake window whose popup only records its URL. */
function startSignIn(provider, { isPopupBlocked = false } = {}) {
  const popup = { closed: false, close: jest.fn() };
  const parametersPromise = new Promise(resolve => {
    popup.location = {
      replace: url => resolve(Object.fromEntries(new URL(url).searchParams)),
    };
  });
  const eventTarget = new EventTarget();
  Object.assign(window, {
    location: pageUrl,
    open: jest.fn(() => (isPopupBlocked ? null : popup)),
    addEventListener: eventTarget.addEventListener.bind(eventTarget),
    removeEventListener: eventTarget.removeEventListener.bind(eventTarget),
  });
  const controller = new AbortController();

  return {
    popup,
    controller,
    parametersPromise,
    credentialPromise: createIdentityService().requestCredential(
      provider,
      controller.signal,
    ),
    postResponse: (response, eventFields) =>
      eventTarget.dispatchEvent(
        Object.assign(new Event('message'), {
          source: popup,
          origin: pageUrl.origin,
          data: new URLSearchParams(response).toString(),
          ...eventFields,
        }),
      ),
  };
}

it('opens the Apple popup synchronously, with the hash of rawNonce', async () => {
  const { popup, parametersPromise, credentialPromise, postResponse } =
    startSignIn('apple');
  expect(window.open).toHaveBeenCalledTimes(1);

  const { state, nonce, redirect_uri: redirectUri } = await parametersPromise;
  postResponse({ state, id_token: 'token', code: 'code' });
  const { rawNonce, ...credential } = await credentialPromise;

  expect(nonce).toBe(createHash('sha256').update(rawNonce).digest('hex'));
  expect(redirectUri).toBe('https://app.test/maps/auth-callback.html');
  expect(credential).toEqual({
    provider: 'apple',
    idToken: 'token',
    authorizationCode: 'code',
    redirectUri,
  });
  expect(popup.close).toHaveBeenCalled();
});

it('ignores a message from another origin or window', async () => {
  const { parametersPromise, credentialPromise, postResponse } =
    startSignIn('google');
  const { state } = await parametersPromise;

  postResponse({ state, id_token: 'other' }, { origin: 'https://other.test' });
  postResponse({ state, id_token: 'other' }, { source: {} });
  postResponse({ state, id_token: 'token' });

  expect(await credentialPromise).toEqual({
    provider: 'google',
    idToken: 'token',
  });
});

it('rejects a response with a different state', async () => {
  const { parametersPromise, credentialPromise, postResponse } =
    startSignIn('google');
  await parametersPromise;
  postResponse({ state: 'other', id_token: 'token' });

  await expect(credentialPromise).rejects.toThrow('state');
});

it.each([
  ['the popup closes', ({ popup }) => (popup.closed = true)],
  ['signal is aborted', ({ controller }) => controller.abort()],
  [
    'the user declines',
    ({ postResponse }) => postResponse({ error: 'access_denied' }),
  ],
])('resolves to null when %s', async (_name, cancelSignIn) => {
  const signIn = startSignIn('google');
  await signIn.parametersPromise;
  cancelSignIn(signIn);

  expect(await signIn.credentialPromise).toBeNull();
  expect(signIn.popup.close).toHaveBeenCalled();
});

it('reports a blocked popup', async () => {
  const { credentialPromise } = startSignIn('google', { isPopupBlocked: true });

  await expect(credentialPromise).rejects.toMatchObject({
    reason: 'popupBlocked',
  });
});
