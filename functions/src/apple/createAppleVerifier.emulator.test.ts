import jwt from 'jsonwebtoken';

import { APPLE_PRODUCT_IDS } from '@abstract/entitlement/storeProducts';

import { createAppleSigner } from '../testing/createAppleSigner';
import {
  createTestServer,
  expectRefusal,
  formatDay,
  getDayTime,
} from '../testing/createTestServer';
import { createAppleVerifier } from './createAppleVerifier';

jest.mock('firebase-functions/logger');

const appStore = createAppleSigner();
const untrustedSigner = createAppleSigner();
const app = {
  bundleId: 'app.inksprig',
  appAppleId: 1234,
  environment: 'Production',
};

const signTransaction = (fields = {}, signer = appStore) =>
  signer.signPayload({
    ...app,
    originalTransactionId: '1000',
    productId: APPLE_PRODUCT_IDS.monthly,
    inAppOwnershipType: 'PURCHASED',
    purchaseDate: getDayTime(0),
    expiresDate: getDayTime(30),
    signedDate: getDayTime(0),
    ...fields,
  });

const signRenewalInfo = (fields = {}, signer = appStore) =>
  signer.signPayload({
    ...app,
    originalTransactionId: '1000',
    autoRenewProductId: APPLE_PRODUCT_IDS.monthly,
    autoRenewStatus: 1,
    signedDate: getDayTime(0),
    ...fields,
  });

const renewalFields = {
  purchaseDate: getDayTime(30),
  expiresDate: getDayTime(60),
  signedDate: getDayTime(30),
};
const refundFields = {
  revocationDate: getDayTime(35),
  signedDate: getDayTime(35),
};

let server;
let device;
let settings;

beforeEach(async () => {
  settings = {
    rootCertificates: [appStore.rootCertificate],
    appAppleId: app.appAppleId,
    enablesOnlineChecks: false,
  };
  server = createTestServer({
    loadAppleVerifier: async () => createAppleVerifier(settings),
  });
  device = await server.createAccountDevice();
});

async function submitProof(signedTransaction, signedRenewalInfo = null) {
  const proofs = [{ store: 'apple', signedTransaction, signedRenewalInfo }];
  return (await device.call('setEntitlement', { proofs })).entitlement;
}

async function postBody(body) {
  const response = { sendStatus: jest.fn() };
  await server.functions.handleAppStoreNotification(
    { body, headers: {} },
    response,
  );
  return response.sendStatus.mock.lastCall[0];
}

const postNotification = (
  signedTransactionInfo,
  signedRenewalInfo,
  signer = appStore,
) =>
  postBody({
    signedPayload: signer.signPayload({
      data: { ...app, signedTransactionInfo, signedRenewalInfo },
    }),
  });

describe('a proof', () => {
  it('grants a trial that switches to annual', async () => {
    const entitlement = await submitProof(
      signTransaction({
        offerDiscountType: 'FREE_TRIAL',
        expiresDate: getDayTime(14),
      }),
      signRenewalInfo({ autoRenewProductId: APPLE_PRODUCT_IDS.annual }),
    );

    expect(entitlement).toEqual({
      plus: true,
      product: 'monthly',
      trialEndsAt: formatDay(14),
      expiresAt: formatDay(14),
      lapsedAt: null,
      renewingProduct: 'annual',
    });
  });

  it('grants lifetime', async () => {
    expect(
      await submitProof(
        signTransaction({
          productId: APPLE_PRODUCT_IDS.lifetime,
          expiresDate: undefined,
        }),
      ),
    ).toMatchObject({
      plus: true,
      product: 'lifetime',
      expiresAt: null,
      renewingProduct: null,
    });
  });

  it.each([
    ['expired', { expiresDate: getDayTime(-1) }],
    ['refunded', { revocationDate: getDayTime(-1) }],
  ])('grants no Plus and no space when %s', async (_, fields) => {
    expect(await submitProof(signTransaction(fields))).toMatchObject({
      plus: false,
      lapsedAt: formatDay(-1),
    });
    expect(await device.call('registerDevice')).toEqual({ spaceId: null });
  });

  it('is refused when forged or issued for something else', async () => {
    const [header, , signature] = signTransaction().split('.');
    const [, alteredPayload] = signTransaction(renewalFields).split('.');

    for (const proof of [
      [signTransaction({}, untrustedSigner)],
      [[header, alteredPayload, signature].join('.')],
      [jwt.sign(jwt.decode(signTransaction()), '', { algorithm: 'none' })],
      [server.createProof().signedTransaction],
      [signTransaction({ environment: 'Sandbox' }, untrustedSigner)],
      [signTransaction({ environment: 'Xcode' })],
      [signTransaction({ environment: 'LocalTesting' }, untrustedSigner)],
      [signTransaction({ bundleId: 'app.other' })],
      [signTransaction({ productId: 'app.inksprig.credits' })],
      [signTransaction({ expiresDate: undefined })],
      [signTransaction(), signRenewalInfo({}, untrustedSigner)],
      [signTransaction(), signRenewalInfo({ originalTransactionId: '2000' })],
    ]) {
      await expectRefusal(submitProof(...proof), 'purchaseInvalid');
    }
    expect(await server.readEntitlement(device)).toBeUndefined();
  });

  it('is refused when family-shared', async () => {
    await expectRefusal(
      submitProof(signTransaction({ inAppOwnershipType: 'FAMILY_SHARED' })),
      'purchaseFamilyShared',
    );
    expect(await server.readEntitlement(device)).toBeUndefined();
  });

  it('is accepted from the sandbox, and then expires even for lifetime', async () => {
    const transaction = signTransaction({
      environment: 'Sandbox',
      productId: APPLE_PRODUCT_IDS.lifetime,
      expiresDate: undefined,
    });
    expect((await submitProof(transaction)).plus).toBe(true);
    const { spaceId } = await device.call('registerDevice');
    expect((await server.readSpace(spaceId)).writableUntil).toBe(getDayTime(7));
    expect(await server.readDocument('purchases/apple:1000')).toMatchObject({
      period: { environment: 'sandbox' },
    });

    server.clock.time = getDayTime(7);
    expect((await submitProof(transaction)).plus).toBe(false);
  });

  it('is refused by an unconfigured verifier', async () => {
    settings.rootCertificates = [];
    await expectRefusal(submitProof(signTransaction()), 'storeUnavailable');
  });
});

describe('a notification', () => {
  const transactions = {
    purchase: signTransaction(),
    renewal: signTransaction(renewalFields),
    refund: signTransaction({ ...renewalFields, ...refundFields }),
  };

  it.each([
    'purchase renewal refund',
    'purchase refund renewal',
    'renewal purchase refund',
    'renewal refund purchase',
    'refund purchase renewal',
    'refund renewal purchase refund renewal',
  ])('gives the same result in the order: %s', async order => {
    await submitProof(transactions.purchase);
    const { spaceId } = await device.call('registerDevice');
    server.clock.time = getDayTime(36);

    for (const name of order.split(' ')) {
      expect(await postNotification(transactions[name])).toBe(200);
    }

    expect(await server.readEntitlement(device)).toMatchObject({
      plus: false,
      expiresAt: formatDay(60),
      lapsedAt: formatDay(35),
    });
    expect((await server.readSpace(spaceId)).writableUntil).toBe(
      getDayTime(35),
    );
  });

  it('renews, and is not undone by the refund of an earlier period', async () => {
    await submitProof(transactions.purchase);
    server.clock.time = getDayTime(36);
    await postNotification(transactions.renewal);
    await postNotification(signTransaction(refundFields));

    expect(await server.readEntitlement(device)).toMatchObject({
      plus: true,
      expiresAt: formatDay(60),
    });
  });

  it('outranks a proof saved before the refund, until the refund is reversed', async () => {
    server.clock.time = getDayTime(36);
    await postNotification(transactions.refund);
    expect((await submitProof(transactions.renewal)).plus).toBe(false);

    await postNotification(
      signTransaction({ ...renewalFields, signedDate: getDayTime(36) }),
    );
    expect((await server.readEntitlement(device)).plus).toBe(true);
  });

  it('applies a billing grace period, and dates the lapse from its end', async () => {
    await submitProof(transactions.purchase, signRenewalInfo());
    server.clock.time = getDayTime(31);
    await postNotification(
      transactions.purchase,
      signRenewalInfo({
        gracePeriodExpiresDate: getDayTime(46),
        autoRenewStatus: 0,
        signedDate: getDayTime(31),
      }),
    );

    expect(
      await submitProof(transactions.purchase, signRenewalInfo()),
    ).toMatchObject({
      plus: true,
      expiresAt: formatDay(46),
      renewingProduct: null,
    });

    server.clock.time = getDayTime(90);
    await postNotification(
      transactions.purchase,
      signRenewalInfo({ autoRenewStatus: 0, signedDate: getDayTime(90) }),
    );
    expect((await server.readEntitlement(device)).lapsedAt).toBe(formatDay(46));
  });

  it('changes nothing unless both the payload and its transaction verify', async () => {
    await submitProof(transactions.purchase);

    expect(
      await postNotification(transactions.refund, undefined, untrustedSigner),
    ).toBe(400);
    expect(
      await postNotification(signTransaction(refundFields, untrustedSigner)),
    ).toBe(400);
    expect(await postBody({})).toBe(400);
    expect(await postNotification(undefined)).toBe(200);
    expect((await server.readEntitlement(device)).plus).toBe(true);
  });
});
