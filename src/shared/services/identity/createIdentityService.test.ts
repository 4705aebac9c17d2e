import {
  appleAuth,
  appleAuthAndroid,
} from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

import { createIdentityService } from './createIdentityService';

jest.mock('react-native-config', () => ({
  INKSPRIG_APPLE_REDIRECT_URI: 'https://app.test/auth-callback.html',
  INKSPRIG_APPLE_SERVICES_ID: 'services-id',
  INKSPRIG_GOOGLE_WEB_CLIENT_ID: 'web-client',
}));
jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    performRequest: jest.fn(),
    Error: { CANCELED: '1001' },
    Operation: { LOGIN: 1 },
    Scope: { EMAIL: 0 },
  },
  appleAuthAndroid: {
    configure: jest.fn(),
    signIn: jest.fn(),
    Error: { SIGNIN_CANCELLED: 'E_SIGNIN_CANCELLED_ERROR' },
    ResponseType: { ALL: 'ALL' },
    Scope: { EMAIL: 'EMAIL' },
  },
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

function requestCredential(platform, provider) {
  jest.replaceProperty(Platform, 'OS', platform);
  return createIdentityService().requestCredential(
    provider,
    new AbortController().signal,
  );
}

afterEach(() => jest.resetAllMocks());

describe('Apple', () => {
  it('returns the nonce of each request on iOS', async () => {
    appleAuth.performRequest.mockResolvedValue({
      identityToken: 'token',
      authorizationCode: 'code',
    });
    const first = await requestCredential('ios', 'apple');
    const second = await requestCredential('ios', 'apple');

    expect(first).toEqual({
      provider: 'apple',
      idToken: 'token',
      authorizationCode: 'code',
      rawNonce: appleAuth.performRequest.mock.calls[0][0].nonce,
      redirectUri: null,
    });
    expect(second.rawNonce).not.toBe(first.rawNonce);
  });

  it('returns the redirectUri that the code was issued for on Android', async () => {
    appleAuthAndroid.signIn.mockResolvedValue({
      id_token: 'token',
      code: 'code',
    });
    const credential = await requestCredential('android', 'apple');

    expect(credential.redirectUri).toBe('https://app.test/auth-callback.html');
    expect(appleAuthAndroid.configure).toHaveBeenCalledWith(
      expect.objectContaining({
        clientId: 'services-id',
        nonce: credential.rawNonce,
        redirectUri: credential.redirectUri,
      }),
    );
  });

  it('resolves to null on cancellation, and rejects on another error', async () => {
    const createError = code => Object.assign(new Error('refused'), { code });
    appleAuth.performRequest
      .mockRejectedValueOnce(createError('1001'))
      .mockRejectedValueOnce(createError('1004'));
    appleAuthAndroid.signIn.mockRejectedValue(
      new Error('E_SIGNIN_CANCELLED_ERROR'),
    );

    expect(await requestCredential('android', 'apple')).toBeNull();
    expect(await requestCredential('ios', 'apple')).toBeNull();
    await expect(requestCredential('ios', 'apple')).rejects.toThrow('refused');
  });
});

describe('Google', () => {
  it('returns the ID token and ends the Google session', async () => {
    GoogleSignin.signIn.mockResolvedValue({
      type: 'success',
      data: { idToken: 'token' },
    });

    expect(await requestCredential('android', 'google')).toEqual({
      provider: 'google',
      idToken: 'token',
    });
    expect(GoogleSignin.signOut).toHaveBeenCalled();
  });

  it('resolves to null on cancellation', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });

    expect(await requestCredential('android', 'google')).toBeNull();
  });

  it('rejects on iOS without INKSPRIG_GOOGLE_IOS_CLIENT_ID', async () => {
    await expect(requestCredential('ios', 'google')).rejects.toMatchObject({
      reason: 'providerNotConfigured',
    });
    expect(GoogleSignin.signIn).not.toHaveBeenCalled();
  });
});
