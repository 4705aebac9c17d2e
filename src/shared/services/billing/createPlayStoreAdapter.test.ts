import { DAY_MS } from '@abstract/entitlement/constants';
import { systemClock } from '@shared/services/clock/clock';
import { createMemoryStorage } from '@shared/services/storage/testing/createMemoryStorage';

import { createPlayStoreAdapter } from './createPlayStoreAdapter';
import { createBillingFixture } from './testing/createBillingFixture';

const NOW = Date.parse('2027-01-10T12:00:00.000Z');
const TRIAL_END = '2027-01-24T12:00:00.000Z';

const createOffer = (basePlanId, offerId = null) => ({
  productId: 'plus',
  basePlanId,
  offerId,
  offerToken: `${basePlanId}/${offerId}`,
  displayPrice: '$2.99',
  priceMicros: 2_990_000,
  hasTrial: offerId === 'trial',
});
const OFFERS = [
  createOffer('monthly'),
  createOffer('monthly', 'trial'),
  createOffer('annual', 'promotion'),
  createOffer('annual'),
  {
    productId: 'plus_lifetime',
    displayPrice: '$49.99',
    priceMicros: 49_990_000,
    hasTrial: false,
  },
];
const createPurchase = (purchaseId, fields = {}) => ({
  productId: 'plus',
  purchaseId,
  purchaseTime: Date.now(),
  isPending: false,
  isAcknowledged: true,
  isAutoRenewing: true,
  ...fields,
});
const createFixture = ({
  purchases = [],
  offers = OFFERS,
  storage = createMemoryStorage(),
} = {}) =>
  createBillingFixture(createPlayStoreAdapter(storage, systemClock), {
    purchases,
    offers,
  });

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('offers the trial only while Play returns its offer', async () => {
  const listTrials = async offers => {
    const { billing } = await createFixture({ offers });
    return (await billing.getOffers()).map(({ hasTrial }) => hasTrial);
  };

  expect(await listTrials(OFFERS)).toEqual([true, false, false]);
  expect(await listTrials(OFFERS.filter(offer => !offer.hasTrial))).toEqual([
    false,
    false,
    false,
  ]);
});

it('remembers a trial across a relaunch, and renews it at its end', async () => {
  const storage = createMemoryStorage();
  const purchases = [createPurchase('token')];
  const { completePurchase } = await createFixture({ storage });
  await completePurchase('monthly', purchases);

  const { getEntitlement } = await createFixture({ storage, purchases });
  expect(getEntitlement()).toMatchObject({
    trialEndsAt: TRIAL_END,
    expiresAt: TRIAL_END,
  });

  await jest.advanceTimersByTimeAsync(14 * DAY_MS);
  expect(getEntitlement()).toMatchObject({
    plus: true,
    expiresAt: '2027-02-24T12:00:00.000Z',
  });
});

it('replaces the trial with an annual plan that is first charged at trial end', async () => {
  const fixture = await createFixture();
  await fixture.completePurchase('monthly', [createPurchase('first')]);
  jest.setSystemTime(NOW + 5 * DAY_MS);
  const purchases = [createPurchase('second')];

  await fixture.completePurchase('annual', purchases);

  expect(fixture.nativeModule.launchPurchase.mock.calls).toEqual([
    ['plus', 'monthly/trial', null],
    ['plus', 'annual/null', 'first'],
  ]);
  expect(fixture.getPurchases()).toMatchObject([
    {
      trialEndsAt: TRIAL_END,
      expiresAt: TRIAL_END,
      renewingProduct: 'annual',
      proof: { purchaseToken: 'second' },
    },
  ]);

  jest.setSystemTime(NOW + 15 * DAY_MS);
  await fixture.emitPurchases(purchases);
  expect(fixture.getEntitlement().expiresAt).toBe('2028-01-24T12:00:00.000Z');
});

it('buys lifetime beside the subscription instead of replacing it', async () => {
  const subscription = createPurchase('subscription');
  const fixture = await createFixture({ purchases: [subscription] });

  await fixture.completePurchase('lifetime', [
    subscription,
    createPurchase('lifetime', {
      productId: 'plus_lifetime',
      isAutoRenewing: false,
    }),
  ]);

  expect(fixture.nativeModule.launchPurchase).toHaveBeenCalledWith(
    'plus_lifetime',
    null,
    null,
  );
  expect(fixture.getEntitlement()).toMatchObject({
    product: 'lifetime',
    expiresAt: null,
    renewingProduct: 'monthly',
  });
});

it('neither grants nor acknowledges a purchase until it stops pending', async () => {
  const fixture = await createFixture();
  const purchase = createPurchase('token', { isAcknowledged: false });

  await fixture.completePurchase(
    'annual',
    [{ ...purchase, isPending: true }],
    'pending',
  );
  expect(fixture.getPurchases()).toEqual([]);
  expect(fixture.nativeModule.acknowledgePurchase).not.toHaveBeenCalled();

  await fixture.emitPurchases([purchase]);
  expect(fixture.getEntitlement()).toMatchObject({
    plus: true,
    product: 'annual',
  });
  expect(fixture.nativeModule.acknowledgePurchase).toHaveBeenCalledWith(
    'token',
  );
});

it('grants Plus when the acknowledgement fails, and repeats the acknowledgement', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const fixture = await createFixture();
  const purchases = [createPurchase('token', { isAcknowledged: false })];
  fixture.nativeModule.acknowledgePurchase.mockRejectedValueOnce(
    new Error('offline'),
  );

  expect(await fixture.completePurchase('annual', purchases)).toBe('purchased');
  expect(fixture.getEntitlement().plus).toBe(true);

  await fixture.emitPurchases(purchases);
  expect(fixture.nativeModule.acknowledgePurchase).toHaveBeenCalledTimes(2);
});

it('does not assign a cancelled order to a purchase from another device', async () => {
  const fixture = await createFixture();
  await fixture.completePurchase('monthly', [], 'cancelled');

  await fixture.emitPurchases([createPurchase('token')]);

  expect(fixture.getPurchases()).toMatchObject([
    { isPlanKnown: false, trialEndsAt: null },
  ]);
  expect(fixture.getEntitlement().plus).toBe(true);
});

it('ends a subscription that leaves the list, and resumes it if it returns', async () => {
  const fixture = await createFixture();
  const purchases = [createPurchase('token')];
  await fixture.completePurchase('monthly', purchases);
  jest.setSystemTime(NOW + 20 * DAY_MS);

  await fixture.emitPurchases([]);
  expect(fixture.getEntitlement()).toMatchObject({
    plus: false,
    product: 'monthly',
    lapsedAt: TRIAL_END,
  });

  await fixture.emitPurchases(purchases);
  expect(fixture.getPurchases()).toMatchObject([
    { revokedAt: null, isPlanKnown: true },
  ]);
});
