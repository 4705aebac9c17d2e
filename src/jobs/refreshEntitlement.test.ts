import { DAY_MS } from '@abstract/entitlement/constants';
import { FREE_ENTITLEMENT } from '@abstract/entitlement/deriveEntitlement';
import {
  accountActions,
  accountReducer,
} from '@entities/account/model/accountSlice';
import {
  loadCachedEntitlements,
  updateEntitlementCache,
} from '@entities/entitlement/model/entitlementCache';
import { entitlementReducer } from '@entities/entitlement/model/entitlementSlice';
import {
  selectEntitlement,
  selectConfirmedSources,
  selectHasEverHadPlus,
  selectHasPlus,
  selectPendingProduct,
  selectPlusState,
} from '@entities/entitlement/model/selectors';
import { createTestStore } from '@entities/map/testing/createTestStore';
import {
  settingsActions,
  settingsReducer,
} from '@entities/settings/model/settingsSlice';
import { listenToEntitlement } from '@features/purchase-plus/api/listenToEntitlement';
import {
  selectCloudLapse,
  selectIsLapseNoticeDue,
  selectLapseNoticeKey,
  selectRedundantPlan,
  selectTrial,
} from '@features/purchase-plus/model/noticeSelectors';
import { recordOrder } from '@features/purchase-plus/model/orderThunks';
import {
  linkPurchases,
  restorePurchases,
} from '@features/purchase-plus/model/restorePurchases';
import { createPurchaseSubmitter } from '@features/purchase-plus/model/submitPurchases';
import { systemClock } from '@shared/services/clock/clock';
import { createMemoryNotificationService } from '@shared/services/notifications/testing/createMemoryNotificationService';
import { createMemoryStorage } from '@shared/services/storage/testing/createMemoryStorage';

import { createFakeBilling } from '../../dev/billing/createFakeBilling';
import {
  refundPurchase,
  setRenewingProduct,
} from '../../dev/billing/fakeStoreAccount';
import { startEntitlementJob } from './refreshEntitlement';

jest.mock('@features/purchase-plus/api/listenToEntitlement', () => ({
  listenToEntitlement: jest.fn(() => jest.fn()),
}));

const NOW = Date.parse('2027-01-10T12:00:00.000Z');
const MINUTE_MS = 60_000;
const LIFETIME = { ...FREE_ENTITLEMENT, plus: true, product: 'lifetime' };
const STORE_UNAVAILABLE_ERROR = { details: { reason: 'storeUnavailable' } };
const ANONYMOUS_USER = { uid: 'uid', account: null };
const SIGNED_IN_USER = {
  uid: 'uid',
  account: { uid: 'uid', provider: 'apple', email: null },
};

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function advanceToDay(dayOffset) {
  jest.setSystemTime(NOW + dayOffset * DAY_MS);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
}

function emitAccountEntitlement(entitlement) {
  const [, , onChange] = listenToEntitlement.mock.lastCall;
  onChange(entitlement);
}

async function launchApp({
  storage = createMemoryStorage(),
  billing = createFakeBilling({ storage, clock: systemClock }),
  notifications = createMemoryNotificationService(),
  user = null,
} = {}) {
  const callFunction = jest.fn(async () => ({}));
  const { store, dependencies } = await createTestStore({
    reducers: {
      account: accountReducer,
      entitlement: entitlementReducer,
      settings: settingsReducer,
    },
    services: {
      storage,
      billing,
      notifications,
      deviceInfo: { getLanguageTags: () => ['en'] },
    },
    dependencies: {
      submitPurchases: createPurchaseSubmitter(),
      loadFirebaseClient: jest.fn(async () => ({ callFunction })),
    },
  });
  store.dispatch(accountActions.setUser(user));
  store.dispatch(
    settingsActions.updateSettings({ notificationsAllowed: true }),
  );
  await store.dispatch(loadCachedEntitlements());
  const stopJob = startEntitlementJob(store, dependencies);
  await flushPromises();

  const runStep =
    step =>
    async (...args) => {
      await step(...args);
      await flushPromises();
    };
  return {
    ...dependencies,
    storage,
    notifications,
    callFunction,
    stopJob,
    dispatch: store.dispatch,
    select: selector => selector(store.getState()),
    buyProduct: runStep(product => billing.purchase(product)),
    applyStoreEvent: runStep(event => billing.store.applyEvent(event)),
    setUser: runStep(nextUser =>
      store.dispatch(accountActions.setUser(nextUser)),
    ),
  };
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

describe('entitlement', () => {
  it('follows a cancelled trial through time, without loading Firebase', async () => {
    const app = await launchApp();
    await app.buyProduct('monthly');
    await app.applyStoreEvent(setRenewingProduct(null));

    const states = [];
    for (const dayOffset of [10, 11, 14, 44]) {
      await advanceToDay(dayOffset);
      states.push(app.select(selectPlusState));
    }

    expect(states).toEqual(['trial', 'trialEnding', 'readOnly', 'hidden']);
    expect(app.select(selectHasEverHadPlus)).toBe(true);
    expect(app.loadFirebaseClient).not.toHaveBeenCalled();
  });

  it('starts annual billing at the end of the trial, and grants no second trial', async () => {
    const app = await launchApp();
    await app.buyProduct('monthly');
    await app.buyProduct('annual');
    app.stopJob();
    await advanceToDay(15);

    const laterApp = await launchApp({ storage: app.storage });
    expect(laterApp.select(selectEntitlement)).toMatchObject({
      product: 'annual',
      expiresAt: '2028-01-24T12:00:00.000Z',
    });

    await laterApp.applyStoreEvent(refundPurchase);
    await laterApp.buyProduct('monthly');
    expect(laterApp.select(selectPlusState)).toBe('active');
  });

  it('uses the cached purchases, also for notices, while the store does not respond', async () => {
    const { storage, buyProduct } = await launchApp();
    await buyProduct('annual');

    const app = await launchApp({
      storage,
      billing: { onEntitlementChange: jest.fn() },
    });

    expect(app.select(selectPlusState)).toBe('active');
    expect(app.select(selectConfirmedSources).store).toBe(false);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(app.select(selectConfirmedSources).store).toBe(true);
  });

  it('reports a plan that renews in another store beside lifetime', async () => {
    const app = await launchApp({ user: SIGNED_IN_USER });
    await app.buyProduct('lifetime');

    emitAccountEntitlement({ ...LIFETIME, renewingProduct: 'monthly' });
    expect(app.select(selectRedundantPlan)).toBe('monthly');

    emitAccountEntitlement(LIFETIME);
    expect(app.select(selectRedundantPlan)).toBeNull();
  });

  it('caches the account entitlement, and clears only that one on sign-out', async () => {
    const { storage, buyProduct } = await launchApp({ user: SIGNED_IN_USER });
    await buyProduct('annual');
    emitAccountEntitlement(LIFETIME);
    await flushPromises();

    const app = await launchApp({ storage, user: SIGNED_IN_USER });
    expect(app.select(selectPlusState)).toBe('lifetime');
    expect(app.select(selectRedundantPlan)).toBe('annual');

    await app.setUser(null);
    expect(app.select(selectPlusState)).toBe('active');
  });

  it.each(['{', '7', '{"storePurchases":null}'])(
    'starts free when the cache holds %s',
    async value => {
      const storage = createMemoryStorage();
      await storage.setItem('entitlement', value);

      const app = await launchApp({ storage, billing: null });

      expect(app.select(selectHasPlus)).toBe(false);
    },
  );
});

describe('an expected renewal', () => {
  const expiresAt = new Date(NOW + DAY_MS).toISOString();
  const renewingEntitlement = {
    ...FREE_ENTITLEMENT,
    plus: true,
    product: 'monthly',
    renewingProduct: 'monthly',
    hadAccountSpace: true,
    expiresAt,
  };

  it.each([
    ['unconfirmed', {}, 14, true],
    ['unconfirmed', {}, 15, false],
    ['cancelled', { renewingProduct: null }, 2, false],
  ])(
    'that is %s (%j) on day %i gives Plus: %s',
    async (_name, fields, dayOffset, expectedPlus) => {
      const app = await launchApp({ user: SIGNED_IN_USER, billing: null });
      emitAccountEntitlement({ ...renewingEntitlement, ...fields });
      await advanceToDay(dayOffset);

      expect(app.select(selectHasPlus)).toBe(expectedPlus);
      expect(app.select(selectIsLapseNoticeDue)).toBe(!expectedPlus);
    },
  );

  it('keeps Plus while the store does not respond', async () => {
    const { storage, buyProduct } = await launchApp();
    await buyProduct('monthly');
    const app = await launchApp({
      storage,
      billing: { onEntitlementChange: jest.fn() },
    });
    await advanceToDay(16);

    expect(app.select(selectPlusState)).toBe('active');
  });
});

describe('a pending order', () => {
  const offer = { product: 'monthly', displayPrice: '¥400' };

  it('survives a relaunch, ends on approval and keeps its price', async () => {
    const { storage, dispatch } = await launchApp();
    dispatch(recordOrder(offer, 'pending'));
    const app = await launchApp({ storage });
    expect(app.select(selectPendingProduct)).toBe('monthly');

    await app.buyProduct('monthly');
    expect(app.select(selectPendingProduct)).toBeNull();
    expect(app.select(selectTrial).displayPrice).toBe('¥400');
  });

  it('expires after three days', async () => {
    const app = await launchApp();
    app.dispatch(recordOrder(offer, 'pending'));
    await advanceToDay(3);

    expect(app.select(selectPendingProduct)).toBeNull();
  });
});

describe('proof submission', () => {
  it('sends after pairing, sign-in and each purchase change, but not after a relaunch', async () => {
    const app = await launchApp();
    await app.buyProduct('monthly');

    await app.setUser(ANONYMOUS_USER);
    await app.dispatch(app.submitPurchases());
    expect(app.callFunction.mock.calls).toEqual([
      [
        'setEntitlement',
        {
          proofs: [expect.objectContaining({ store: 'apple' })],
          allowsTransfer: false,
        },
      ],
    ]);
    await app.setUser(SIGNED_IN_USER);
    await app.buyProduct('lifetime');
    expect(app.callFunction).toHaveBeenCalledTimes(3);

    const laterApp = await launchApp({
      storage: app.storage,
      user: SIGNED_IN_USER,
    });
    expect(laterApp.callFunction).not.toHaveBeenCalled();
  });

  it('rejects while the server is unreachable, and retries until it responds', async () => {
    const app = await launchApp({ user: SIGNED_IN_USER });
    app.callFunction.mockRejectedValue({ code: 'functions/internal' });
    await app.buyProduct('lifetime');
    await expect(app.dispatch(app.submitPurchases())).rejects.toEqual({
      code: 'functions/internal',
    });

    app.callFunction.mockReset();
    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

    expect(app.callFunction).toHaveBeenCalledTimes(1);
  });

  it('transfers a bound purchase only after a confirmed restore', async () => {
    const app = await launchApp({ user: SIGNED_IN_USER });
    app.callFunction.mockImplementation((_name, { allowsTransfer }) =>
      allowsTransfer
        ? Promise.resolve({})
        : Promise.reject({ details: { reason: 'purchaseAlreadyBound' } }),
    );
    await app.buyProduct('lifetime');
    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);
    expect(app.callFunction).toHaveBeenCalledTimes(1);

    expect(await app.dispatch(restorePurchases())).toBe('transferRequired');
    expect(await app.dispatch(linkPurchases(true))).toBe('restored');

    await app.setUser(ANONYMOUS_USER);
    expect(await app.dispatch(restorePurchases())).toBe('restored');
  });

  it('retries while the server cannot reach the store', async () => {
    const app = await launchApp({ user: SIGNED_IN_USER });
    app.callFunction.mockRejectedValueOnce(STORE_UNAVAILABLE_ERROR);
    await app.buyProduct('lifetime');
    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

    expect(app.callFunction).toHaveBeenCalledTimes(2);
  });
});

describe('trial notification', () => {
  const listScheduledTimes = ({ notifications }) => [
    ...notifications.scheduledTimesById.values(),
  ];

  it('is scheduled three days before the end, and not repeated by the app', async () => {
    const app = await launchApp();
    await app.buyProduct('monthly');
    expect(listScheduledTimes(app)).toEqual([NOW + 11 * DAY_MS]);

    await advanceToDay(12);
    expect(app.notifications.shownNotifications).toEqual([]);
  });

  it('outlasts a lifetime purchase only while the trial would still be charged', async () => {
    const app = await launchApp();
    await app.buyProduct('monthly');

    await app.buyProduct('lifetime');
    expect(listScheduledTimes(app)).toHaveLength(1);

    await app.applyStoreEvent(setRenewingProduct(null));
    expect(listScheduledTimes(app)).toEqual([]);
  });

  it('is shown once at launch where it cannot be delivered after exit', async () => {
    const notifications = createMemoryNotificationService({
      deliversAfterExit: false,
    });
    const { storage, buyProduct, stopJob } = await launchApp({ notifications });
    await buyProduct('monthly');
    stopJob();
    await advanceToDay(12);

    await launchApp({ storage, notifications });
    await launchApp({ storage, notifications });

    expect(notifications.shownNotifications).toMatchObject([
      { title: 'Your Plus trial is ending' },
    ]);
  });

  it('leaves only the in-app reminder when permission is denied', async () => {
    const app = await launchApp({
      notifications: createMemoryNotificationService({ isPermitted: false }),
    });
    await app.buyProduct('monthly');
    expect(listScheduledTimes(app)).toEqual([]);

    await advanceToDay(12);
    expect(app.notifications.shownNotifications).toEqual([]);
    expect(app.select(selectTrial).isEnding).toBe(true);
  });
});

it('announces each lapse stage of an account space once, and the deletion notice every time', async () => {
  const app = await launchApp({ user: SIGNED_IN_USER });
  const lapsedAt = new Date(NOW).toISOString();
  const entitlement = {
    ...FREE_ENTITLEMENT,
    product: 'annual',
    expiresAt: lapsedAt,
    lapsedAt,
  };
  emitAccountEntitlement({ ...entitlement, hadAccountSpace: false });
  expect(app.select(selectCloudLapse)).toBeNull();
  emitAccountEntitlement({ ...entitlement, hadAccountSpace: true });

  const stages = [];
  for (const dayOffset of [1, 30, 335]) {
    await advanceToDay(dayOffset);
    const isDue = app.select(selectIsLapseNoticeDue);
    app.dispatch(
      updateEntitlementCache({
        dismissedNoticeKey: app.select(selectLapseNoticeKey),
      }),
    );
    stages.push([
      app.select(selectCloudLapse).state,
      isDue,
      app.select(selectIsLapseNoticeDue),
    ]);
  }
  expect(stages).toEqual([
    ['readOnly', true, false],
    ['hidden', true, false],
    ['deletionNotice', true, true],
  ]);

  app.callFunction.mockReturnValue(new Promise(jest.fn()));
  await app.buyProduct('annual');
  expect(app.select(selectIsLapseNoticeDue)).toBe(false);
});

it.each([
  ['moved to another account', 'mockResolvedValue', {}],
  ['cannot be verified', 'mockRejectedValue', STORE_UNAVAILABLE_ERROR],
])(
  'gives the deletion notice on a device whose active purchase %s',
  async (_cause, mockMethodName, response) => {
    const app = await launchApp({ user: SIGNED_IN_USER });
    app.callFunction[mockMethodName](response);
    await app.buyProduct('lifetime');
    emitAccountEntitlement({
      ...LIFETIME,
      plus: false,
      hadAccountSpace: true,
      lapsedAt: new Date(NOW).toISOString(),
    });
    await advanceToDay(335);

    expect(app.select(selectCloudLapse)).toMatchObject({
      state: 'deletionNotice',
    });
  },
);
