import { PAIR_CODE_LIFETIME_MS } from '@abstract/spaces/pairCode';

import { RATE_LIMIT_WINDOW_MS } from '../callables/enforceRateLimit';
import { createTestServer, expectRefusal } from '../testing/createTestServer';

let server;
let first;
let second;
let code;
let spaceId;
let expiresAt;

beforeEach(async () => {
  server = createTestServer();
  first = await server.createAnonymousDevice();
  second = await server.createAnonymousDevice();
  ({ code, spaceId, expiresAt } = await first.call('createPairCode'));
});

const unlinkDevice = (caller, target) =>
  caller.call('unlinkDevice', { spaceId, targetDeviceId: target.id });

it('links two named devices with an 8-character code', async () => {
  expect(code).toMatch(/^[A-HJ-NP-Z2-9]{8}$/);
  expect(expiresAt).toBe('2030-01-01T00:10:00.000Z');

  server.clock.time += PAIR_CODE_LIFETIME_MS - 1;
  const typedCode = ` ${code.slice(0, 4)}-${code.slice(4)}\n`.toLowerCase();
  await expect(
    second.call('redeemPairCode', { code: typedCode, deviceName: '🌱\ud83c' }),
  ).resolves.toEqual({ spaceId });

  expect(await server.readSpace(spaceId)).toMatchObject({
    ownerKind: 'pair',
    deviceIds: [first.id, second.id],
    ownerKeys: [first.ownerKey, second.ownerKey],
    devicesById: {
      [first.id]: { name: 'Phone' },
      [second.id]: { name: '🌱\ufffd' },
    },
    allowsPlusContent: false,
    writableUntil: null,
  });
});

it('refuses a third device, and accepts a retry by the second', async () => {
  await second.call('redeemPairCode', { code });
  const third = await server.createAnonymousDevice();

  await expect(third.call('redeemPairCode', { code })).rejects.toMatchObject({
    message: 'This space already has 2 devices.',
    details: { reason: 'spaceFull' },
  });
  await expectRefusal(
    third.call('redeemPairCode', { code, deviceId: second.id }),
    'ownCode',
  );
  await expectRefusal(first.call('createPairCode'), 'spaceFull');
  await expect(second.call('redeemPairCode', { code })).resolves.toEqual({
    spaceId,
  });
  expect((await server.readSpace(spaceId)).ownerKeys).toEqual([
    first.ownerKey,
    second.ownerKey,
  ]);
});

it('admits exactly one of two concurrent redemptions', async () => {
  const third = await server.createAnonymousDevice();
  const results = await Promise.allSettled(
    [second, third].map(device => device.call('redeemPairCode', { code })),
  );

  expect(
    results.map(result => result.reason?.reason ?? 'joined').sort(),
  ).toEqual(['joined', 'spaceFull']);
  expect((await server.readSpace(spaceId)).deviceIds).toHaveLength(2);
});

it('refuses an expired code', async () => {
  server.clock.time += PAIR_CODE_LIFETIME_MS;
  await expectRefusal(second.call('redeemPairCode', { code }), 'codeExpired');
});

it('refuses a reused code after its device is unlinked', async () => {
  await second.call('redeemPairCode', { code });
  await unlinkDevice(first, second);
  await expectRefusal(second.call('redeemPairCode', { code }), 'codeUsed');
});

it('refuses a mistyped code and the code of the caller', async () => {
  const mistypedCode = code.slice(0, 7) + (code.endsWith('A') ? 'B' : 'A');
  for (const input of [mistypedCode, code.slice(1), '', '../users']) {
    await expectRefusal(
      second.call('redeemPairCode', { code: input }),
      'codeNotFound',
    );
  }
  await expectRefusal(first.call('redeemPairCode', { code }), 'ownCode');
});

it('supersedes a code with the next one for the same space', async () => {
  const next = await first.call('createPairCode');

  await expectRefusal(second.call('redeemPairCode', { code }), 'codeExpired');
  await expect(
    second.call('redeemPairCode', { code: next.code }),
  ).resolves.toEqual({ spaceId });
});

it('deletes the space that the joining device had started', async () => {
  const abandoned = await second.call('createPairCode');
  await second.call('redeemPairCode', { code });

  expect(await server.readSpace(abandoned.spaceId)).toBeUndefined();
  await expectRefusal(
    first.call('redeemPairCode', { code: abandoned.code }),
    'codeExpired',
  );
});

it('refuses even a correct code after 10 failed attempts, until the window ends', async () => {
  for (let attempt = 0; attempt < 10; attempt++) {
    await expectRefusal(
      second.call('redeemPairCode', { code: '' }),
      'codeNotFound',
    );
  }
  await expectRefusal(second.call('redeemPairCode', { code }), 'rateLimited');

  server.clock.time += RATE_LIMIT_WINDOW_MS;
  const next = await first.call('createPairCode');
  await expect(
    second.call('redeemPairCode', { code: next.code }),
  ).resolves.toEqual({ spaceId });
});

it('lets only an owner unlink, and deletes the space with its last device', async () => {
  await expectRefusal(unlinkDevice(second, first), 'deviceUnlinked');
  await second.call('redeemPairCode', { code });

  await unlinkDevice(second, first);
  await unlinkDevice(second, first);
  expect((await server.readSpace(spaceId)).ownerKeys).toEqual([
    second.ownerKey,
  ]);
  await expectRefusal(unlinkDevice(first, second), 'deviceUnlinked');
  expect((await first.call('createPairCode')).spaceId).not.toBe(spaceId);

  await unlinkDevice(second, second);
  expect(await server.readSpace(spaceId)).toBeUndefined();
});
