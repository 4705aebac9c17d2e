import { listPlanOptions } from './offerRules';

const OFFERS = [
  { product: 'monthly', priceMicros: 3_000_000, hasTrial: true },
  { product: 'annual', priceMicros: 20_000_000, hasTrial: true },
  { product: 'lifetime', priceMicros: 50_000_000, hasTrial: false },
];
const NO_PURCHASE = {
  hasLifetime: false,
  subscription: null,
  storeSubscription: null,
};

function createOwnership(product, renewingProduct, isInThisStore = true) {
  const subscription = { product, renewingProduct };
  return {
    ...NO_PURCHASE,
    subscription,
    storeSubscription: isInThisStore ? subscription : null,
  };
}

it.each([
  ['a new user', NO_PURCHASE, ['trial', 'subscribe', 'lifetime']],
  [
    'a monthly subscriber',
    createOwnership('monthly', 'monthly'),
    ['switch', 'lifetimeUpgrade'],
  ],
  [
    'a subscriber who cancelled',
    createOwnership('monthly', null),
    ['switch', 'lifetime'],
  ],
  [
    'a subscriber who switched',
    createOwnership('monthly', 'annual'),
    ['lifetimeUpgrade'],
  ],
  [
    'an annual subscriber',
    createOwnership('annual', 'annual'),
    ['lifetimeUpgrade'],
  ],
  [
    'a subscriber of the other store',
    createOwnership('monthly', 'monthly', false),
    ['lifetimeUpgrade'],
  ],
  ['a lifetime owner', { ...NO_PURCHASE, hasLifetime: true }, []],
])('lists the offers for %s', (_name, ownership, expectedKinds) => {
  expect(listPlanOptions(OFFERS, ownership).map(({ kind }) => kind)).toEqual(
    expectedKinds,
  );
});

it('advertises the annual saving only against a monthly price that the user would pay', () => {
  const getSaving = (offers, ownership) =>
    listPlanOptions(offers, ownership).find(
      ({ product }) => product === 'annual',
    ).savingPercent;

  expect(getSaving(OFFERS, NO_PURCHASE)).toBe(44);
  expect(getSaving(OFFERS.slice(1), NO_PURCHASE)).toBe(0);
  expect(getSaving(OFFERS, createOwnership('monthly', 'monthly'))).toBe(0);
});
