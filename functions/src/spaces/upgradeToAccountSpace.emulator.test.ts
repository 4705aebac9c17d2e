import {
  createTestServer,
  expectRefusal,
  getDayTime,
} from '../testing/createTestServer';

let server;
beforeEach(() => {
  server = createTestServer();
});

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
    hasMaps: false,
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

  expect(await server.readOwnerKeys(spaceId)).toEqual([owner.ownerKey]);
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
    previousIdToken: server.createIdToken(second),
  });

  for (let attempt = 0; attempt < 2; attempt++) {
    expect(
      await signedIn.call('upgradeToAccountSpace', {
        spaceId,
        keepsPairedDevice: true,
      }),
    ).toEqual({ spaceId: account.spaceId });
  }
  expect(await server.readOwnerKeys(spaceId)).toEqual([first.ownerKey]);
  expect(await server.readOwnerKeys(account.spaceId)).toEqual([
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
