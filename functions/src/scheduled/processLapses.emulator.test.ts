import { getEntitlementState } from '@abstract/entitlement/entitlementState';

import {
  createTestServer,
  formatDay,
  getDayTime,
} from '../testing/createTestServer';

const EXPIRY_DAY = 30;
const getLapseDayTime = dayCount => getDayTime(EXPIRY_DAY + dayCount);

let server;
let owner;
let spaceId;

beforeEach(async () => {
  server = createTestServer();
  ({ owner, spaceId } = await server.createAccountSpace());
});

async function runJobAt(time) {
  server.clock.time = time;
  await server.functions.processLapses.run({});
  return getEntitlementState(await server.readEntitlement(owner), time);
}

it('keeps the space on both sides of days 30 and 335, and deletes it on day 365', async () => {
  const space = await server.readSpace(spaceId);
  expect(space).toMatchObject({
    writableUntil: getLapseDayTime(0),
    readableUntil: getLapseDayTime(30),
    deletionNoticeAt: getLapseDayTime(335),
    deletionAt: getLapseDayTime(365),
  });

  expect(await runJobAt(getLapseDayTime(0) - 1)).toBe('active');
  expect(await runJobAt(getLapseDayTime(0))).toBe('readOnly');
  expect(await server.readEntitlement(owner)).toMatchObject({
    plus: false,
    lapsedAt: formatDay(EXPIRY_DAY),
  });
  expect(await runJobAt(getLapseDayTime(30) - 1)).toBe('readOnly');
  expect(await runJobAt(getLapseDayTime(30))).toBe('hidden');
  expect(await runJobAt(getLapseDayTime(335) - 1)).toBe('hidden');
  expect(await runJobAt(getLapseDayTime(335))).toBe('deletionNotice');
  expect(await runJobAt(getLapseDayTime(365) - 1)).toBe('deletionNotice');
  expect(await server.readSpace(spaceId)).toEqual(space);

  expect(await runJobAt(getLapseDayTime(365))).toBe('deleted');
  expect((await server.readEntitlement(owner)).hadAccountSpace).toBe(true);
  expect(await server.readSpace(spaceId)).toBeUndefined();
  expect(
    (await server.readDocument(`users/${owner.uid}`)).lapseCheckAt,
  ).toBeNull();
  expect(await owner.call('registerDevice')).toEqual({ spaceId: null });

  await server.submitPurchase(owner);
  const registration = await owner.call('registerDevice');
  expect(registration.ownerKind).toBe('account');
  expect(registration.spaceId).not.toBe(spaceId);
});

it('restores the space on resubscribing', async () => {
  await runJobAt(getLapseDayTime(364));
  await server.submitPurchase(owner, { purchaseId: 'resubscription' });

  expect(await runJobAt(getLapseDayTime(365))).toBe('active');
  expect((await server.readSpace(spaceId)).writableUntil).toBe(
    getLapseDayTime(394),
  );
});

it('re-checks the purchases before it deletes a space that is due', async () => {
  await runJobAt(getLapseDayTime(1));
  await server.firestore
    .doc('purchases/fake:subscription')
    .update({ 'period.expiresAt': formatDay(500) });

  expect(await runJobAt(getLapseDayTime(365))).toBe('active');
  expect((await server.readSpace(spaceId)).writableUntil).toBe(getDayTime(500));
});

it('never deletes the pair space of a lapsed buyer', async () => {
  await runJobAt(getLapseDayTime(1));
  const pairing = await owner.call('createPairCode');
  await runJobAt(getLapseDayTime(400));

  expect(await server.readSpace(spaceId)).toBeUndefined();
  expect(await server.readSpace(pairing.spaceId)).toMatchObject({
    allowsPlusContent: true,
    deletionAt: null,
  });
});
