import jwt from 'jsonwebtoken';

import {
  createTestServer,
  expectRefusal,
  getDayTime,
} from '../testing/createTestServer';

let server;
beforeEach(() => {
  server = createTestServer();
});

/** The Auth emulator's ID tokens are unsigned. */
const createIdToken = ({ uid }, expiresIn = 3600) =>
  jwt.sign({ auth_time: Math.ceil(Date.now() / 1000) }, '', {
    algorithm: 'none',
    audience: server.projectId,
    issuer: `https://securetoken.google.com/${server.projectId}`,
    subject: uid,
    expiresIn,
  });

const readOwnerKeys = async spaceId =>
  (await server.readSpace(spaceId)).ownerKeys;

describe('registerDevice', () => {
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
    });
    expect(await server.signInDevice(first.uid).call('registerDevice')).toEqual(
      { spaceId: null },
    );
    expect(await readOwnerKeys(spaceId)).toEqual([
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
      createIdToken(first),
      createIdToken(second, -60),
    ]) {
      expect(
        await signedIn.call('registerDevice', { previousIdToken }),
      ).toEqual({ spaceId: null });
    }
    const request = { previousIdToken: createIdToken(second) };
    await signedIn.call('registerDevice', request);
    expect(await signedIn.call('registerDevice', request)).toMatchObject({
      spaceId,
    });
    expect(await readOwnerKeys(spaceId)).toEqual([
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
        .call('registerDevice', { previousIdToken: createIdToken(owner) }),
    ).toEqual({ spaceId: null });
    expect(await readOwnerKeys(spaceId)).toEqual([owner.ownerKey]);
  });
});

describe('unlinkDevice', () => {
  it('refuses an unlinked account device until it signs in again', async () => {
    const { owner, spaceId } = await server.createAccountSpace();
    const unlinked = server.signInDevice(owner.uid);
    await unlinked.call('registerDevice');
    await owner.call('unlinkDevice', { spaceId, targetDeviceId: unlinked.id });

    const request = {
      spaceId,
      targetDeviceId: owner.id,
      keepsPairedDevice: true,
    };
    for (const name of [
      'registerDevice',
      'unlinkDevice',
      'upgradeToAccountSpace',
      'deleteAccount',
    ]) {
      await expectRefusal(unlinked.call(name, request), 'deviceUnlinked');
    }
    await expectRefusal(
      unlinked.call('registerDevice', { deviceId: 'new-id' }),
      'deviceUnlinked',
    );
    expect(await readOwnerKeys(spaceId)).toEqual([owner.ownerKey]);

    expect(
      await server.signInDevice(owner.uid, unlinked.id).call('registerDevice'),
    ).toMatchObject({ spaceId });
  });

  it('keeps an account space that has no devices', async () => {
    const { owner, spaceId } = await server.createAccountSpace();
    await owner.call('unlinkDevice', { spaceId, targetDeviceId: owner.id });

    expect(await readOwnerKeys(spaceId)).toEqual([]);
    expect(await owner.call('registerDevice')).toMatchObject({ spaceId });
  });

  it('lets a paired device in an account space unlink only itself', async () => {
    const { owner, pairedDevice, spaceId } = await server.createUpgradedSpace();

    await expectRefusal(
      pairedDevice.call('unlinkDevice', {
        spaceId,
        deviceId: owner.id,
        targetDeviceId: owner.id,
      }),
      'notAccountOwner',
    );
    await pairedDevice.call('unlinkDevice', {
      spaceId,
      targetDeviceId: pairedDevice.id,
    });
    expect(await readOwnerKeys(spaceId)).toEqual([owner.ownerKey]);
  });
});

describe('upgradeToAccountSpace', () => {
  it('requires an account, Plus and ownership, then keeps the space id', async () => {
    const { first, second, spaceId } = await server.createPairSpace();
    const upgradeSpace = device =>
      device.call('upgradeToAccountSpace', {
        spaceId,
        keepsPairedDevice: true,
      });

    await expectRefusal(upgradeSpace(first), 'accountRequired');
    const owner = await server.linkProvider(first);
    await expectRefusal(upgradeSpace(owner), 'plusRequired');
    await server.submitPurchase(owner);
    await expectRefusal(upgradeSpace(owner), 'deviceUnlinked');
    expect(await owner.call('registerDevice')).toEqual({
      spaceId,
      ownerKind: 'pair',
      canUpgrade: true,
    });

    expect(await upgradeSpace(owner)).toEqual({ spaceId });
    expect(await upgradeSpace(owner)).toEqual({ spaceId });
    expect(await server.readSpace(spaceId)).toMatchObject({
      ownerKind: 'account',
      accountUid: owner.uid,
      ownerKeys: [owner.ownerKey, second.ownerKey],
      writableUntil: getDayTime(30),
    });
  });

  it('removes the paired device on request, and refuses pair codes afterwards', async () => {
    const { owner, pairedDevice, code, spaceId } =
      await server.createUpgradedSpace(false);

    expect(await readOwnerKeys(spaceId)).toEqual([owner.ownerKey]);
    await expectRefusal(
      pairedDevice.call('redeemPairCode', { code }),
      'accountSpace',
    );
    await expectRefusal(owner.call('createPairCode'), 'accountSpace');
    await expectRefusal(
      owner.call('redeemPairCode', await pairedDevice.call('createPairCode')),
      'accountSpace',
    );
  });

  it('joins the existing account space and leaves the pair space', async () => {
    const account = await server.createAccountSpace();
    const { first, second, spaceId } = await server.createPairSpace();
    const signedIn = server.signInDevice(account.owner.uid, second.id);
    await signedIn.call('registerDevice', {
      previousIdToken: createIdToken(second),
    });

    for (let attempt = 0; attempt < 2; attempt++) {
      expect(
        await signedIn.call('upgradeToAccountSpace', {
          spaceId,
          keepsPairedDevice: true,
        }),
      ).toEqual({ spaceId: account.spaceId });
    }
    expect(await readOwnerKeys(spaceId)).toEqual([first.ownerKey]);
    expect(await readOwnerKeys(account.spaceId)).toEqual([
      account.owner.ownerKey,
      signedIn.ownerKey,
    ]);
  });

  it('does not let a paired device take over an account space', async () => {
    const { owner, pairedDevice, spaceId } = await server.createUpgradedSpace();
    await server.linkProvider(pairedDevice);
    await server.submitPurchase(pairedDevice, { purchaseId: 'other' });

    await expectRefusal(
      pairedDevice.call('upgradeToAccountSpace', {
        spaceId,
        keepsPairedDevice: false,
      }),
      'notAccountOwner',
    );
    expect((await server.readSpace(spaceId)).accountUid).toBe(owner.uid);
  });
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
