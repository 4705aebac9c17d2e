import { createTestServer, expectRefusal } from '../testing/createTestServer';

let server;
beforeEach(() => {
  server = createTestServer();
});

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
  expect(await server.readOwnerKeys(spaceId)).toEqual([owner.ownerKey]);

  expect(
    await server.signInDevice(owner.uid, unlinked.id).call('registerDevice'),
  ).toMatchObject({ spaceId });
});

it('readmits a signed-in device to its pair space only by a new code', async () => {
  const first = await server.createAccountDevice();
  const second = server.signInDevice(first.uid);
  const { code, spaceId } = await first.call('createPairCode');
  await second.call('redeemPairCode', { code });
  await first.call('unlinkDevice', { spaceId, targetDeviceId: second.id });

  for (const name of ['registerDevice', 'createPairCode']) {
    const response = await second.call(name, { deviceId: first.id });
    expect(response.spaceId).not.toBe(spaceId);
  }
  expect(await server.readOwnerKeys(spaceId)).toEqual([first.ownerKey]);

  await second.call('redeemPairCode', await first.call('createPairCode'));
  await server.submitPurchase(first);
  await first.call('upgradeToAccountSpace', {
    spaceId,
    keepsPairedDevice: true,
  });
  expect(await second.call('registerDevice')).toMatchObject({ spaceId });
});

it('keeps an account space that has no devices', async () => {
  const { owner, spaceId } = await server.createAccountSpace();
  await owner.call('unlinkDevice', { spaceId, targetDeviceId: owner.id });

  expect(await server.readOwnerKeys(spaceId)).toEqual([]);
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
  expect(await server.readOwnerKeys(spaceId)).toEqual([owner.ownerKey]);
});
