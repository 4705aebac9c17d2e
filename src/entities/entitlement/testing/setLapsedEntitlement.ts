import { entitlementActions } from '../model/entitlementSlice';

/** The action that makes the user a former subscriber. */
export function setLapsedEntitlement() {
  const expiresAt = '2026-01-01T00:00:00.000Z';
  const entitlement = {
    plus: false,
    product: 'annual' as const,
    trialEndsAt: null,
    expiresAt,
    lapsedAt: expiresAt,
    renewingProduct: null,
  };
  return entitlementActions.mergeCache({
    fields: { account: { uid: 'user', entitlement } },
    time: Date.parse('2026-03-01'),
  });
}
