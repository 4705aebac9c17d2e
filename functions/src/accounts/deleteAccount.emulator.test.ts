import { generateKeyPairSync } from 'node:crypto';

import jwt from 'jsonwebtoken';

import { createAppleTokenRevoker } from '../apple/createAppleTokenRevoker';
import { createTestServer, expectRefusal } from '../testing/createTestServer';
import { setUpMockServer } from '../testing/setUpMockServer';

const { privateKey, publicKey } = generateKeyPairSync('ec', {
  namedCurve: 'P-256',
});
const apple = setUpMockServer();
const request = { appleAuthorization: { code: 'code', redirectUri: null } };

let server;
beforeEach(() => {
  server = createTestServer({
    loadAppleTokenRevoker: async () =>
      createAppleTokenRevoker({
        origin: apple.origin,
        teamId: 'TEAM',
        keyId: 'KEY',
        servicesId: 'app.inksprig.web',
        privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }),
      }),
  });
});

function mockAppleResponses(uid, revocationStatus = 200) {
  const idToken = jwt.sign({ sub: `subject-${uid}` }, '', {
    algorithm: 'none',
  });
  apple.setResponse('/auth/token', {
    id_token: idToken,
    refresh_token: 'refresh',
  });
  apple.setResponse('/auth/revoke', {}, revocationStatus);
}

it('deletes the user, the space and the entitlement, and releases the purchase', async () => {
  const { owner, pairedDevice, spaceId } = await server.createUpgradedSpace();
  await owner.call('deleteAccount');

  await expect(server.auth.getUser(owner.uid)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
  expect(await server.readSpace(spaceId)).toBeUndefined();
  expect(await server.readEntitlement(owner)).toBeUndefined();
  expect(await server.readDocument(`users/${owner.uid}`)).toBeUndefined();
  expect(
    (await server.readDocument('purchases/fake:subscription')).uid,
  ).toBeNull();
  expect(await pairedDevice.call('registerDevice')).toEqual({ spaceId: null });
  expect(apple.requests).toEqual([]);

  const { entitlement } = await server.submitPurchase(
    await server.createAccountDevice(),
  );
  expect(entitlement.plus).toBe(true);
});

it('leaves a pair space to its other device', async () => {
  const { first, second, spaceId } = await server.createPairSpace();
  await (await server.linkProvider(first)).call('deleteAccount');

  expect((await server.readSpace(spaceId)).ownerKeys).toEqual([
    second.ownerKey,
  ]);
});

it.each([
  [null, 'app.inksprig'],
  ['https://inksprig.example/callback', 'app.inksprig.web'],
])(
  'revokes the Apple token for redirectUri %s as client %s',
  async (redirectUri, clientId) => {
    const device = await server.createAccountDevice('apple.com');
    mockAppleResponses(device.uid);
    await device.call('deleteAccount', {
      appleAuthorization: { code: 'code', redirectUri },
    });

    const [exchange, revocation] = apple.requests.map(({ body }) =>
      Object.fromEntries(new URLSearchParams(body)),
    );
    const client = { client_id: clientId, client_secret: expect.any(String) };
    expect(exchange).toEqual({
      ...client,
      grant_type: 'authorization_code',
      code: 'code',
      redirect_uri: redirectUri ?? undefined,
    });
    expect(revocation).toEqual({
      ...client,
      token: 'refresh',
      token_type_hint: 'refresh_token',
    });
    expect(
      jwt.verify(revocation.client_secret, publicKey, { complete: true }),
    ).toMatchObject({
      header: { alg: 'ES256', kid: 'KEY' },
      payload: { iss: 'TEAM', sub: clientId, aud: apple.origin },
    });
  },
);

it('deletes nothing until the Apple token is revoked', async () => {
  const { owner, spaceId } = await server.createAccountSpace({}, 'apple.com');

  await expectRefusal(
    owner.call('deleteAccount'),
    'appleAuthorizationRequired',
  );
  apple.setResponse('/auth/token', { error: 'invalid_grant' }, 400);
  await expectRefusal(
    owner.call('deleteAccount', request),
    'appleRevocationFailed',
  );
  mockAppleResponses('other-uid');
  await expectRefusal(
    owner.call('deleteAccount', request),
    'appleRevocationFailed',
  );
  mockAppleResponses(owner.uid, 500);
  await expectRefusal(
    owner.call('deleteAccount', request),
    'appleRevocationFailed',
  );
  expect(await server.readSpace(spaceId)).toBeDefined();

  mockAppleResponses(owner.uid);
  await owner.call('deleteAccount', request);
  expect(await server.readSpace(spaceId)).toBeUndefined();
});
