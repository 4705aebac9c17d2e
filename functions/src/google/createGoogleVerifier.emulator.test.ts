import { androidpublisher } from '@googleapis/androidpublisher';

import {
  createTestServer,
  expectRefusal,
  formatDay,
  getDayTime,
} from '../testing/createTestServer';
import { setUpMockServer } from '../testing/setUpMockServer';
import { createGoogleVerifier } from './createGoogleVerifier';

jest.mock('firebase-functions/logger');

const PURCHASES_PATH =
  '/androidpublisher/v3/applications/app.inksprig/purchases';
const LIFETIME_PATH = `${PURCHASES_PATH}/products/plus_lifetime/tokens/token`;

const play = setUpMockServer();
let server;
let device;

beforeEach(async () => {
  const publisher = androidpublisher({
    version: 'v3',
    rootUrl: play.origin,
    retry: false,
    // The default loads an ES module, which Jest cannot.
    fetchImplementation: fetch,
    noProxy: ['127.0.0.1'],
  });
  server = createTestServer({
    loadGoogleVerifier: async () =>
      createGoogleVerifier(publisher, () => server.clock.time),
  });
  device = await server.createAccountDevice();
});

function mockSubscription(token, { item, ...fields } = {}, status = 200) {
  const subscription = {
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
    startTime: new Date(server.clock.time).toISOString(),
    lineItems: [
      {
        productId: 'plus',
        expiryTime: '2030-01-31T00:00:00Z',
        autoRenewingPlan: { autoRenewEnabled: true },
        offerDetails: { basePlanId: 'monthly' },
        ...item,
      },
    ],
    ...fields,
  };
  play.setResponse(
    `${PURCHASES_PATH}/subscriptionsv2/tokens/${token}`,
    subscription,
    status,
  );
}

async function submitProof(purchaseToken, productId = 'plus', caller = device) {
  const proofs = [{ store: 'google', productId, purchaseToken }];
  return (await caller.call('setEntitlement', { proofs })).entitlement;
}

const publishNotification = fields =>
  server.functions.handleGooglePlayNotification.run({
    data: {
      message: {
        json: {
          packageName: 'app.inksprig',
          eventTimeMillis: String(server.clock.time),
          ...fields,
        },
      },
    },
  });

const publishSubscriptionChange = purchaseToken =>
  publishNotification({ subscriptionNotification: { purchaseToken } });

const listPostedPaths = () =>
  play.requests
    .filter(({ method }) => method === 'POST')
    .map(({ path }) => path);

it('grants and acknowledges a trial', async () => {
  mockSubscription('token', {
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    item: { expiryTime: formatDay(14), offerPhase: { freeTrial: {} } },
  });

  expect(await submitProof('token')).toEqual({
    plus: true,
    product: 'monthly',
    trialEndsAt: formatDay(14),
    expiresAt: formatDay(14),
    lapsedAt: null,
    renewingProduct: 'monthly',
  });
  expect(listPostedPaths()).toEqual([
    `${PURCHASES_PATH}/subscriptions/plus/tokens/token:acknowledge`,
  ]);
});

it.each([
  ['ACTIVE', true],
  ['CANCELED', true],
  ['IN_GRACE_PERIOD', true],
  ['ON_HOLD', false],
  ['PAUSED', false],
  ['EXPIRED', false],
])('maps SUBSCRIPTION_STATE_%s to plus %s', async (state, expected) => {
  mockSubscription('token', {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
  });
  expect((await submitProof('token')).plus).toBe(expected);
});

it('neither grants nor acknowledges a pending or unknown purchase', async () => {
  mockSubscription('token', {
    subscriptionState: 'SUBSCRIPTION_STATE_PENDING',
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
  });
  mockSubscription('other-product', { item: { productId: 'credits' } });
  play.setResponse(LIFETIME_PATH, {
    purchaseState: 2,
    acknowledgementState: 0,
  });

  await expectRefusal(submitProof('token'), 'purchasePending');
  await expectRefusal(submitProof('token', 'plus_lifetime'), 'purchasePending');
  await expectRefusal(submitProof('forged'), 'purchaseInvalid');
  await expectRefusal(submitProof('other-product'), 'purchaseInvalid');
  await expectRefusal(submitProof('token', 'credits'), 'purchaseInvalid');
  expect(await server.readEntitlement(device)).toBeUndefined();
  expect(listPostedPaths()).toEqual([]);
});

it.each([401, 503])('treats status %d as retryable', async status => {
  mockSubscription('token', {}, status);
  await expectRefusal(submitProof('token'), 'storeUnavailable');
  await expectRefusal(publishSubscriptionChange('token'), 'storeUnavailable');
});

it('drops notifications that no retry can apply', async () => {
  await publishNotification({ testNotification: {} });
  await publishNotification({
    packageName: 'app.other',
    voidedPurchaseNotification: { purchaseToken: 'token', productType: 2 },
  });
  await publishSubscriptionChange('unknown');

  expect((await server.firestore.collection('purchases').get()).size).toBe(0);
});

it('applies a renewal, a cancellation and a refund, however often they are announced', async () => {
  mockSubscription('token');
  await submitProof('token');

  server.clock.time = getDayTime(31);
  mockSubscription('token', {
    item: { expiryTime: formatDay(60), autoRenewingPlan: {} },
  });
  await publishSubscriptionChange('token');
  await publishSubscriptionChange('token');
  expect(await server.readEntitlement(device)).toMatchObject({
    plus: true,
    expiresAt: formatDay(60),
    renewingProduct: null,
  });

  server.clock.time = getDayTime(36);
  mockSubscription('token', {
    subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED',
    item: { expiryTime: formatDay(35) },
  });
  await publishNotification({
    voidedPurchaseNotification: { purchaseToken: 'token', productType: 1 },
  });
  expect(await server.readEntitlement(device)).toMatchObject({
    plus: false,
    lapsedAt: formatDay(35),
  });
});

it('keeps a lifetime purchase refunded when its purchase notification arrives late', async () => {
  play.setResponse(LIFETIME_PATH, {
    purchaseState: 0,
    acknowledgementState: 0,
  });
  expect(await submitProof('token', 'plus_lifetime')).toMatchObject({
    plus: true,
    product: 'lifetime',
  });
  expect(listPostedPaths()).toEqual([`${LIFETIME_PATH}:acknowledge`]);

  server.clock.time = getDayTime(2);
  await publishNotification({
    voidedPurchaseNotification: { purchaseToken: 'token', productType: 2 },
  });
  server.clock.time = getDayTime(3);
  await publishNotification({
    oneTimeProductNotification: {
      purchaseToken: 'token',
      sku: 'plus_lifetime',
    },
  });
  expect((await server.readEntitlement(device)).plus).toBe(false);

  play.setResponse(LIFETIME_PATH, { purchaseState: 1 });
  expect(await submitProof('token', 'plus_lifetime')).toMatchObject({
    plus: false,
    lapsedAt: formatDay(2),
  });
});

it.each(['second third first', 'third second first', 'third first second'])(
  'follows plan changes announced in the order: %s',
  async order => {
    mockSubscription('first');
    await submitProof('first');
    server.clock.time = getDayTime(2);
    mockSubscription('second', { linkedPurchaseToken: 'first' });
    mockSubscription('third', {
      linkedPurchaseToken: 'second',
      item: {
        expiryTime: formatDay(14),
        offerDetails: { basePlanId: 'annual' },
      },
    });

    for (const token of order.split(' ')) {
      await publishSubscriptionChange(token);
    }

    expect(await server.readEntitlement(device)).toMatchObject({
      plus: true,
      product: 'annual',
      expiresAt: formatDay(14),
    });
  },
);

it('does not let a plan change give one subscription to a second account', async () => {
  mockSubscription('first');
  mockSubscription('second', { linkedPurchaseToken: 'first' });
  await submitProof('first');

  await expectRefusal(
    submitProof('second', 'plus', await server.createAccountDevice()),
    'purchaseAlreadyBound',
  );
  expect((await server.readEntitlement(device)).plus).toBe(true);
});

it('restores the account of a subscription that is resumed in the Play Store', async () => {
  mockSubscription('expired');
  await submitProof('expired');
  server.clock.time = getDayTime(200);
  mockSubscription('resumed', {
    outOfAppPurchaseContext: { expiredPurchaseToken: 'expired' },
    item: { expiryTime: formatDay(230) },
  });

  await publishSubscriptionChange('resumed');

  expect((await server.readEntitlement(device)).expiresAt).toBe(formatDay(230));
});

it('accepts a token that expired too long ago for a lookup, and keeps its lapse date', async () => {
  mockSubscription('token');
  await submitProof('token');
  server.clock.time = getDayTime(100);
  mockSubscription('token', {}, 410);

  expect(await submitProof('token')).toMatchObject({
    plus: false,
    lapsedAt: formatDay(30),
  });
});

it.each([
  ['ON_HOLD', 60],
  ['EXPIRED', 40],
])(
  'dates the lapse from the end of a grace period that becomes %s on day %d',
  async (state, dayCount) => {
    mockSubscription('token', {
      subscriptionState: 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
      item: { expiryTime: formatDay(60) },
    });
    await submitProof('token');
    server.clock.time = getDayTime(dayCount);
    mockSubscription('token', {
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    });

    expect((await submitProof('token')).lapsedAt).toBe(formatDay(dayCount));
  },
);

it('lets the purchases of a license tester expire', async () => {
  mockSubscription('subscription', { testPurchase: {} });
  play.setResponse(LIFETIME_PATH, { purchaseState: 0, purchaseType: 0 });

  expect((await submitProof('subscription')).expiresAt).toBe(formatDay(7));
  expect(await submitProof('token', 'plus_lifetime')).toMatchObject({
    plus: true,
    expiresAt: formatDay(7),
  });
});
