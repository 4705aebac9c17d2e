import { createTestServer, getDayTime } from '../testing/createTestServer';

let server;
beforeEach(() => {
  server = createTestServer();
});

it('creates no space without Plus or without an account', async () => {
  const freeAccount = await server.createAccountDevice();
  const anonymousBuyer = await server.createAnonymousDevice();
  await server.submitPurchase(anonymousBuyer);

  expect(await freeAccount.call('registerDevice')).toEqual({ spaceId: null });
  expect(await anonymousBuyer.call('registerDevice')).toEqual({
    spaceId: null,
  });
});

it('puts concurrently registered devices of a Plus account in one space', async () => {
  const first = await server.createAccountDevice();
  await server.submitPurchase(first);
  const second = server.signInDevice(first.uid);
  const third = server.signInDevice(first.uid);

  const [registration, ...others] = [
    ...(await Promise.all([
      first.call('registerDevice'),
      second.call('registerDevice'),
    ])),
    await third.call('registerDevice'),
    await third.call('registerDevice'),
  ];

  expect(others).toEqual([registration, registration, registration]);
  const space = await server.readSpace(registration.spaceId);
  expect(space.ownerKeys.sort()).toEqual([
    first.ownerKey,
    second.ownerKey,
    third.ownerKey,
  ]);
  expect(space).toMatchObject({
    ownerKind: 'account',
    accountUid: first.uid,
    allowsPlusContent: true,
    writableUntil: getDayTime(30),
  });
});

it('keeps the pairing of a free account and admits no third device', async () => {
  const { first, second, spaceId } = await server.createPairSpace();
  const linked = await server.linkProvider(first);

  expect(await linked.call('registerDevice')).toEqual({
    spaceId,
    ownerKind: 'pair',
    canUpgrade: false,
    hasMaps: false,
  });
  expect(await server.signInDevice(first.uid).call('registerDevice')).toEqual({
    spaceId: null,
  });
  expect(await server.readOwnerKeys(spaceId)).toEqual([
    linked.ownerKey,
    second.ownerKey,
  ]);
});

it('moves a pairing to another uid only with a valid previousIdToken', async () => {
  const { first, second, spaceId } = await server.createPairSpace();
  const account = await server.createAccountDevice();
  const signedIn = server.signInDevice(account.uid, second.id);

  for (const previousIdToken of [
    null,
    'text',
    server.createIdToken(first),
    server.createIdToken(second, -60),
  ]) {
    expect(await signedIn.call('registerDevice', { previousIdToken })).toEqual({
      spaceId: null,
    });
  }
  const request = { previousIdToken: server.createIdToken(second) };
  await signedIn.call('registerDevice', request);
  expect(await signedIn.call('registerDevice', request)).toMatchObject({
    spaceId,
  });
  expect(await server.readOwnerKeys(spaceId)).toEqual([
    first.ownerKey,
    signedIn.ownerKey,
  ]);
});

it('does not pass an account space to the next account on the device', async () => {
  const { owner, spaceId } = await server.createAccountSpace();
  const { uid } = await server.createAccountDevice();

  expect(
    await server
      .signInDevice(uid, owner.id)
      .call('registerDevice', { previousIdToken: server.createIdToken(owner) }),
  ).toEqual({ spaceId: null });
  expect(await server.readOwnerKeys(spaceId)).toEqual([owner.ownerKey]);
});

it('lets a lapsed account pair by code, and return after resubscribing', async () => {
  const { owner, spaceId } = await server.createAccountSpace();
  server.clock.time = getDayTime(31);
  expect(await owner.call('registerDevice')).toMatchObject({ spaceId });

  const pairing = await owner.call('createPairCode');
  expect(await server.readSpace(pairing.spaceId)).toMatchObject({
    ownerKind: 'pair',
    allowsPlusContent: true,
    writableUntil: null,
  });
  expect(await owner.call('registerDevice')).toMatchObject({
    spaceId: pairing.spaceId,
  });

  await server.submitPurchase(owner);
  expect(await owner.call('registerDevice')).toMatchObject({ spaceId });
});

it('reports hasMaps only for a live map that the device can read', async () => {
  const { owner, spaceId } = await server.createAccountSpace();
  const map = server.firestore.doc(`spaces/${spaceId}/maps/map`);
  const readHasMaps = async () => (await owner.call('registerDevice')).hasMaps;

  await map.set({ deletedAt: '2030-01-01T00:00:00.000Z' });
  expect(await readHasMaps()).toBe(false);
  await map.set({ deletedAt: null });
  expect(await readHasMaps()).toBe(true);
  server.clock.time = getDayTime(60);
  expect(await readHasMaps()).toBe(false);
});
