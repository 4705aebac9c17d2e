import { DAY_MS } from '@abstract/entitlement/constants';
import { APPLE_PRODUCT_IDS } from '@abstract/entitlement/storeProducts';

import { appStoreAdapter } from './appStoreAdapter';
import { createBillingFixture } from './testing/createBillingFixture';

const NOW = Date.parse('2027-01-10T12:00:00.000Z');
const getDayTime = dayOffset => NOW + dayOffset * DAY_MS;
const getDayDate = dayOffset => new Date(getDayTime(dayOffset)).toISOString();

const createTransaction = (product, fields = {}) => ({
  productId: APPLE_PRODUCT_IDS[product],
  purchaseId: '1000',
  purchaseTime: NOW,
  isPending: false,
  isAcknowledged: true,
  signedTransaction: `jws-${product}`,
  ...fields,
});
const createFixture = (purchases = []) =>
  createBillingFixture(appStoreAdapter, {
    purchases,
    offers: ['lifetime', 'annual'].map(product => ({
      productId: APPLE_PRODUCT_IDS[product],
      displayPrice: '¥3,000',
      priceMicros: 3e9,
      hasTrial: false,
    })),
  });

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

it('lists the available offers in plan order, and refuses a missing one', async () => {
  const { billing } = await createFixture();
  const offers = await billing.getOffers();

  expect(offers.map(({ product }) => product)).toEqual(['annual', 'lifetime']);
  await expect(billing.purchase('monthly')).rejects.toThrow('product monthly');
});

it('keeps the trial when the plan is switched to annual', async () => {
  const trial = createTransaction('monthly', {
    isTrial: true,
    expirationTime: getDayTime(14),
  });
  const fixture = await createFixture([trial]);
  expect(fixture.getEntitlement().renewingProduct).toBe('monthly');

  await fixture.completePurchase('annual', [
    {
      ...trial,
      isAutoRenewing: true,
      renewalProductId: APPLE_PRODUCT_IDS.annual,
    },
  ]);

  expect(fixture.nativeModule.launchPurchase).toHaveBeenCalledWith(
    APPLE_PRODUCT_IDS.annual,
    null,
    null,
  );
  expect(fixture.getEntitlement()).toMatchObject({
    product: 'monthly',
    trialEndsAt: getDayDate(14),
    renewingProduct: 'annual',
  });
});

it('reports only the latest transaction of the subscription group', async () => {
  const { getPurchases } = await createFixture([
    createTransaction('monthly', {
      purchaseTime: getDayTime(-20),
      expirationTime: getDayTime(-6),
    }),
    createTransaction('annual', {
      purchaseTime: getDayTime(-6),
      expirationTime: getDayTime(359),
      signedRenewalInfo: 'jws-renewal',
    }),
  ]);

  expect(getPurchases().map(({ proof }) => proof)).toEqual([
    {
      store: 'apple',
      signedTransaction: 'jws-annual',
      signedRenewalInfo: 'jws-renewal',
    },
  ]);
});

it.each([
  [
    'a billing grace period',
    true,
    { expirationTime: getDayTime(-1), gracePeriodEndTime: getDayTime(5) },
  ],
  [
    'a renewal after a billing grace period',
    true,
    { expirationTime: getDayTime(5), gracePeriodEndTime: getDayTime(-1) },
  ],
  [
    'a cancelled but paid period',
    true,
    { expirationTime: getDayTime(5), isAutoRenewing: false },
  ],
  ['an expired subscription', false, { expirationTime: getDayTime(-1) }],
  ['a refund', false, { expirationTime: getDayTime(5), revocationTime: NOW }],
  [
    'a family-shared purchase',
    false,
    { expirationTime: getDayTime(5), isFamilyShared: true },
  ],
])('maps %s to plus: %s', async (_name, expectedPlus, fields) => {
  const { getEntitlement } = await createFixture([
    createTransaction('monthly', fields),
  ]);

  expect(getEntitlement().plus).toBe(expectedPlus);
});

it('forces a store sync only for an explicit restore', async () => {
  const { billing, nativeModule } = await createFixture();
  await billing.restore();

  expect(nativeModule.queryPurchases.mock.calls).toEqual([[false], [true]]);
});

it('requests a refund of lifetime, then of the subscription', async () => {
  const monthly = createTransaction('monthly', {
    expirationTime: getDayTime(5),
  });
  const fixture = await createFixture([monthly, createTransaction('lifetime')]);

  await fixture.billing.requestRefund();
  await fixture.emitPurchases([
    monthly,
    createTransaction('lifetime', { revocationTime: NOW }),
  ]);
  await fixture.billing.requestRefund();

  expect(fixture.nativeModule.showRefundRequest.mock.calls).toEqual([
    [APPLE_PRODUCT_IDS.lifetime],
    [APPLE_PRODUCT_IDS.monthly],
  ]);
});
