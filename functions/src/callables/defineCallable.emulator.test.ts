import { createTestServer, expectRefusal } from '../testing/createTestServer';
import { requestSchemas } from './requestSchemas';

it('refuses a signed-out caller and a deleted user in every callable', async () => {
  const server = createTestServer();
  const device = await server.createAnonymousDevice();
  await server.auth.deleteUser(device.uid);

  for (const name of Object.keys(requestSchemas)) {
    await expectRefusal(
      server.functions[name].run({ data: {} }),
      'unauthenticated',
    );
    await expectRefusal(device.call(name), 'unauthenticated');
  }
});

it.each([
  ['createPairCode', 'deviceId', 'a/b'],
  ['createPairCode', 'deviceId', '__proto__'],
  ['createPairCode', 'deviceName', ' '],
  ['registerDevice', 'deviceName', 'a'.repeat(101)],
  ['redeemPairCode', 'code', 23456789],
  ['unlinkDevice', 'spaceId', ''],
  ['upgradeToAccountSpace', 'keepsPairedDevice', 'yes'],
  ['setEntitlement', 'proofs', []],
  ['setEntitlement', 'proofs', [{ plus: true }]],
  ['deleteAccount', 'appleAuthorization', { code: '' }],
])('%s names an invalid %s', async (name, field, value) => {
  const device = await createTestServer().createAnonymousDevice();

  await expect(device.call(name, { [field]: value })).rejects.toMatchObject({
    details: { reason: 'invalidRequest' },
    message: expect.stringContaining(field),
  });
});
