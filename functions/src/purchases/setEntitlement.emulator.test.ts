import {
  createTestServer,
  expectRefusal,
  formatDay,
  getDayTime,
} from '../testing/createTestServer';

const LIFETIME = {
  purchaseId: 'lifetime',
  product: 'lifetime',
  expiresAt: null,
  renewingProduct: null,
};

let server;
beforeEach(() => {
  server = createTestServer();
});

it('allows Plus content in the pair space of an anonymous buyer, without deadlines', async () => {
  const { first, second, spaceId } = await server.createPairSpace();
  const { entitlement } = await server.submitPurchase(first);

  expect(entitlement).toEqual({
    plus: true,
    product: 'monthly',
    trialEndsAt: null,
    expiresAt: formatDay(30),
    lapsedAt: null,
    renewingProduct: 'monthly',
  });
  expect(await server.readEntitlement(first)).toEqual({
    ...entitlement,
    hadAccountSpace: false,
  });
  expect(await server.readEntitlement(second)).toBeUndefined();
  expect(await server.readSpace(spaceId)).toMatchObject({
    allowsPlusContent: true,
    writableUntil: null,
  });
});

it('removes the deadlines under lifetime and reports the plan that still renews', async () => {
  const { owner, spaceId } = await server.createAccountSpace();
  const { entitlement } = await server.submitPurchase(owner, LIFETIME);

  expect(entitlement).toMatchObject({
    product: 'lifetime',
    renewingProduct: 'monthly',
  });
  expect(await server.readSpace(spaceId)).toMatchObject({
    writableUntil: null,
    readableUntil: null,
    deletionAt: null,
  });
});

it('records an acceptable proof that accompanies a refused one', async () => {
  const device = await server.createAccountDevice();
  const proofs = [
    server.createProof({ ...LIFETIME, isFamilyShared: true }),
    server.createProof(),
  ];

  await expectRefusal(
    device.call('setEntitlement', { proofs }),
    'purchaseFamilyShared',
  );
  expect(await server.readEntitlement(device)).toMatchObject({
    plus: true,
    product: 'monthly',
  });
});

it('moves a purchase freely from an anonymous uid', async () => {
  const anonymous = await server.createAnonymousDevice();
  const account = await server.createAccountDevice();
  await server.submitPurchase(anonymous);
  await server.submitPurchase(account);

  expect((await server.readEntitlement(anonymous)).plus).toBe(false);
  expect((await server.readEntitlement(account)).plus).toBe(true);
});

it('refuses a purchase that is bound to an account, but syncs its Plus content', async () => {
  const buyer = await server.createAnonymousDevice();
  await server.submitPurchase(buyer);
  await server.linkProvider(buyer);
  const other = await server.createAccountDevice();

  await expectRefusal(server.submitPurchase(other), 'purchaseAlreadyBound');

  expect((await server.readEntitlement(buyer)).plus).toBe(true);
  expect(await server.readEntitlement(other)).toMatchObject({
    plus: false,
    product: null,
  });
  expect(await other.call('registerDevice')).toEqual({ spaceId: null });
  const { spaceId } = await other.call('createPairCode');
  expect((await server.readSpace(spaceId)).allowsPlusContent).toBe(true);
});

it('transfers a purchase on confirmation, and starts the lapse of the previous account then', async () => {
  const { owner, spaceId } = await server.createAccountSpace(LIFETIME);
  await server.submitPurchase(owner, { expiresAt: formatDay(-400) });
  const other = await server.createAccountDevice();
  const request = {
    proofs: [server.createProof(LIFETIME)],
    allowsTransfer: true,
  };
  server.clock.time = getDayTime(5);

  await other.call('setEntitlement', request);
  expect((await server.readEntitlement(other)).plus).toBe(true);
  expect(await server.readEntitlement(owner)).toMatchObject({
    plus: false,
    lapsedAt: formatDay(5),
  });
  expect(await server.readSpace(spaceId)).toMatchObject({
    writableUntil: getDayTime(5),
    deletionAt: getDayTime(370),
    allowsPlusContent: true,
  });

  await owner.call('setEntitlement', request);
  expect((await server.readEntitlement(other)).plus).toBe(false);
  expect((await server.readSpace(spaceId)).writableUntil).toBeNull();
});

it('never transfers a purchase from an account to an anonymous uid', async () => {
  const { owner } = await server.createAccountSpace(LIFETIME);
  const anonymous = await server.createAnonymousDevice();

  await expectRefusal(
    anonymous.call('setEntitlement', {
      proofs: [server.createProof(LIFETIME)],
      allowsTransfer: true,
    }),
    'accountRequired',
  );
  expect((await server.readEntitlement(owner)).plus).toBe(true);
});

it('leaves an expired purchase with its account, without refusing the call', async () => {
  const { owner } = await server.createAccountSpace();
  const expiredProof = server.createProof();
  const other = await server.createAccountDevice();
  server.clock.time = getDayTime(40);

  const { entitlement } = await other.call('setEntitlement', {
    proofs: [expiredProof, server.createProof(LIFETIME)],
  });

  expect(entitlement.product).toBe('lifetime');
  expect((await server.readDocument('purchases/fake:subscription')).uid).toBe(
    owner.uid,
  );
});
