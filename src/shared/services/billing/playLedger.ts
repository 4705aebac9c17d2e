import { GOOGLE_SUBSCRIPTION_ID } from '@abstract/entitlement/storeProducts';

import {
  type BillingSchedule,
  createBillingSchedule,
  findNextChargeDate,
} from './billingSchedule';
import type { NativePurchase } from './native/NativeStoreBilling';
import type { PurchaseOrder } from './storeAdapter';
import type { StorePurchase } from './types';

type LedgerEntry = {
  purchaseId: string;
  productId: string;
  /** `null` for lifetime, and for a subscription bought elsewhere. */
  schedule: BillingSchedule | null;
  purchase: StorePurchase;
};

/**
 * Play Billing lists only active purchases, without base plan, trial or expiry.
 * The ledger adds what this installation ordered and what it saw last.
 */
export type PlayLedger = {
  /** The subscription order whose purchase token is not known yet. */
  order: PurchaseOrder | null;
  entries: LedgerEntry[];
};

export const EMPTY_LEDGER: PlayLedger = { order: null, entries: [] };

function createOrderSchedule(
  order: PurchaseOrder | null,
  { productId, purchaseTime }: NativePurchase,
): BillingSchedule | null {
  if (
    !order ||
    order.product === 'lifetime' ||
    productId !== GOOGLE_SUBSCRIPTION_ID
  ) {
    return null;
  }
  if (!order.replacedPurchase) {
    return createBillingSchedule(order.product, order.hasTrial, purchaseTime);
  }
  // WITHOUT_PRORATION keeps the trial and the next charge date.
  const { isPlanKnown, expiresAt, trialEndsAt } = order.replacedPurchase;
  return isPlanKnown && expiresAt
    ? { product: order.product, firstChargeAt: expiresAt, trialEndsAt }
    : null;
}

function createEntry(
  { productId, purchaseId, purchaseTime, isAutoRenewing }: NativePurchase,
  schedule: BillingSchedule | null,
  time: number,
): LedgerEntry {
  // An unknown plan is assumed monthly, which limits how long it lasts offline.
  const assumedSchedule =
    productId === GOOGLE_SUBSCRIPTION_ID
      ? (schedule ?? createBillingSchedule('monthly', false, purchaseTime))
      : null;
  return {
    purchaseId,
    productId,
    schedule,
    purchase: {
      product: assumedSchedule?.product ?? 'lifetime',
      trialEndsAt: assumedSchedule?.trialEndsAt ?? null,
      expiresAt: assumedSchedule && findNextChargeDate(assumedSchedule, time),
      revokedAt: null,
      renewingProduct: (isAutoRenewing && assumedSchedule?.product) || null,
      proof: { store: 'google', productId, purchaseToken: purchaseId },
      isPlanKnown: assumedSchedule === schedule,
    },
  };
}

function markEntryEnded(entry: LedgerEntry, time: number): LedgerEntry {
  const revokedAt = entry.purchase.revokedAt ?? new Date(time).toISOString();
  return {
    ...entry,
    purchase: { ...entry.purchase, revokedAt, renewingProduct: null },
  };
}

/** Applies Play's current list. A product that left the list has ended. */
export function updateLedger(
  { order, entries }: PlayLedger,
  activePurchases: NativePurchase[],
  time: number,
): PlayLedger {
  const findEntry = ({ purchaseId }: NativePurchase) =>
    entries.find(entry => entry.purchaseId === purchaseId);
  const activeEntries = activePurchases.map(purchase => {
    const entry = findEntry(purchase);
    const schedule = entry
      ? entry.schedule
      : createOrderSchedule(order, purchase);
    return createEntry(purchase, schedule, time);
  });
  const endedEntries = entries
    .filter(({ productId }) =>
      activePurchases.every(purchase => purchase.productId !== productId),
    )
    .map(entry => markEntryEnded(entry, time));
  const isOrderFulfilled = activePurchases.some(
    purchase =>
      purchase.productId === GOOGLE_SUBSCRIPTION_ID && !findEntry(purchase),
  );
  return {
    order: isOrderFulfilled ? null : order,
    entries: [...activeEntries, ...endedEntries],
  };
}
