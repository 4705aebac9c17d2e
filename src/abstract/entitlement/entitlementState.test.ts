import { DAY_MS } from './constants';
import { deriveEntitlement } from './deriveEntitlement';
import { getEntitlementState } from './entitlementState';
import { listGrantedFeatures, PLUS_FEATURES } from './plusFeatures';

const formatDay = dayCount => new Date(dayCount * DAY_MS).toISOString();

const monthly = {
  product: 'monthly',
  trialEndsAt: null,
  expiresAt: formatDay(0),
  revokedAt: null,
  renewingProduct: 'monthly',
};
const trial = { ...monthly, trialEndsAt: formatDay(0) };
const lifetime = {
  ...monthly,
  product: 'lifetime',
  expiresAt: null,
  renewingProduct: null,
};

const getState = (purchases, now, derivedAt = now) =>
  getEntitlementState(deriveEntitlement(purchases, derivedAt), now);

it.each([
  [-3, 'trial', 'trialEnding', trial],
  [0, 'trialEnding', 'readOnly', trial],
  [0, 'active', 'readOnly', monthly],
  [30, 'readOnly', 'hidden', monthly],
  [335, 'hidden', 'deletionNotice', monthly],
  [365, 'deletionNotice', 'deleted', monthly],
])(
  'changes on day %d from %s to %s, also when cached',
  (day, before, after, purchase) => {
    const time = day * DAY_MS;
    expect(getState([purchase], time - 1)).toBe(before);
    expect(getState([purchase], time)).toBe(after);
    expect(getState([purchase], time, -10 * DAY_MS)).toBe(after);
  },
);

it('is free without purchases', () => {
  expect(getState([], 0)).toBe('free');
});

it('prefers lifetime, and reports a subscription only while it renews', () => {
  expect(deriveEntitlement([trial, lifetime], -1)).toMatchObject({
    product: 'lifetime',
    trialEndsAt: null,
    renewingProduct: 'monthly',
  });
  expect(deriveEntitlement([trial, lifetime], 0).renewingProduct).toBeNull();
  expect(getState([lifetime, monthly], 1000 * DAY_MS)).toBe('lifetime');
});

it('falls back to a subscription when lifetime is refunded', () => {
  const refunded = { ...lifetime, revokedAt: formatDay(-40) };
  expect(getState([refunded, monthly], -1)).toBe('active');
  expect(getState([refunded, monthly], 0)).toBe('readOnly');
  expect(getState([refunded], 0)).toBe('hidden');
});

it('grants nothing for a refund on a device whose clock is behind', () => {
  const refunded = { ...lifetime, revokedAt: formatDay(0) };
  expect(getState([refunded], -DAY_MS, 0)).toBe('readOnly');
  expect(getState([refunded], -DAY_MS)).toBe('readOnly');
});

it('grants the same features under every plan, and none otherwise', () => {
  for (const state of ['trial', 'trialEnding', 'active', 'lifetime']) {
    expect(listGrantedFeatures(state)).toEqual(PLUS_FEATURES);
  }
  for (const state of [
    'free',
    'readOnly',
    'hidden',
    'deletionNotice',
    'deleted',
  ]) {
    expect(listGrantedFeatures(state)).toEqual([]);
  }
});
