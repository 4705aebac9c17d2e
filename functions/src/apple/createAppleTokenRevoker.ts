import jwt from 'jsonwebtoken';
import * as z from 'zod';

import { APPLICATION_ID } from '@abstract/entitlement/storeProducts';

import { CallableError } from '../callables/CallableError';
import type { AppleTokenRevoker } from '../types';

type AppleSignInSettings = {
  /** Origin of the Sign in with Apple REST API. */
  origin: string;
  teamId: string;
  keyId: string;
  /** PEM encoded. */
  privateKey: string;
  servicesId: string;
};

const REQUEST_TIMEOUT_MS = 15_000;

const tokenResponseSchema = z.object({
  id_token: z.string(),
  refresh_token: z.string(),
});

export function createAppleTokenRevoker(
  settings: AppleSignInSettings,
): AppleTokenRevoker {
  async function postForm(
    path: string,
    clientId: string,
    fields: Record<string, string>,
  ): Promise<Response> {
    const response = await fetch(settings.origin + path, {
      method: 'POST',
      body: new URLSearchParams({
        ...fields,
        client_id: clientId,
        client_secret: jwt.sign({}, settings.privateKey, {
          algorithm: 'ES256',
          keyid: settings.keyId,
          issuer: settings.teamId,
          subject: clientId,
          audience: settings.origin,
          expiresIn: '5m',
        }),
      }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok) {
      throw new Error(
        `${path} returned ${response.status} ${await response.text()}`,
      );
    }
    return response;
  }

  return async ({ code, redirectUri }, appleUserId) => {
    const clientId = redirectUri ? settings.servicesId : APPLICATION_ID;
    try {
      const response = await postForm('/auth/token', clientId, {
        grant_type: 'authorization_code',
        code,
        ...(redirectUri && { redirect_uri: redirectUri }),
      });
      const tokens = tokenResponseSchema.parse(await response.json());
      if (jwt.decode(tokens.id_token, { json: true })?.sub !== appleUserId) {
        throw new Error('code belongs to a different appleUserId');
      }
      await postForm('/auth/revoke', clientId, {
        token: tokens.refresh_token,
        token_type_hint: 'refresh_token',
      });
    } catch (error) {
      throw new CallableError('appleRevocationFailed', String(error));
    }
  };
}
