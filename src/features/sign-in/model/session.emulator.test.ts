import { deleteApp, getApps } from 'firebase/app';
import { disableNetwork } from 'firebase/firestore';

import { selectAccount, selectUid } from '@entities/account/model/accountSlice';
import { selectMapSummaries } from '@entities/map/model/librarySlice';
import {
  clearMembership,
  saveSpace,
  unregisterDevice,
} from '@entities/sync-space/model/membershipThunks';
import {
  selectActiveMembership,
  selectMembership,
  selectPairCode,
  selectPendingJoin,
  selectWasUnlinked,
} from '@entities/sync-space/model/selectors';
import {
  createPairCode,
  redeemPairCode,
  unlinkDevice,
} from '@features/pair-device/model/pairingThunks';
import { createId } from '@shared/lib/createId';

import { createTestDevice } from '../testing/createTestDevice';
import { selectIsSigningIn, selectSetupPrompt } from './accountSetupSlice';
import { resolvePendingJoin } from './accountSpaceThunks';
import { answerJoinPrompt, answerUpgradePrompt } from './promptThunks';
import { deleteAccount, signOutOfAccount } from './signOutThunks';
import { verifySession } from './verifySession';

jest.mock('../../../../dev/firebase/getEmulatorHost', () => ({
  getEmulatorHost: () => '127.0.0.1',
}));
// The devices share a process, so each needs a Firebase app with its own name.
jest.mock('firebase/app', () => {
  const firebaseApp = jest.requireActual('firebase/app');
  return {
    ...firebaseApp,
    initializeApp: options =>
      firebaseApp.initializeApp(options, crypto.randomUUID()),
  };
});

const createEmail = () => `${createId()}@example.com`;

async function createPair(options) {
  const device = await createTestDevice(options);
  const pairedDevice = await createTestDevice();
  await device.dispatch(createPairCode());
  const { code } = device.select(selectPairCode);
  await pairedDevice.dispatch(redeemPairCode(code, 'merge'));
  return { device, pairedDevice, spaceId: (await device.fetchSpace()).id };
}

async function expectPaired(device, spaceId) {
  const space = await device.fetchSpace();
  expect(space).toMatchObject({ id: spaceId, ownerKind: 'pair' });
  expect(space.ownerKeys).toHaveLength(2);
  expect(space.ownerKeys).toContain(
    device.select(selectActiveMembership).ownerKey,
  );
}

afterEach(() => Promise.all(getApps().map(deleteApp)));

it('keeps a pairing through sign-in to an existing account and sign-out', async () => {
  const email = createEmail();
  await (await createTestDevice()).signIn(email);
  const { device, spaceId } = await createPair();

  await device.signIn(email);
  expect(device.select(selectAccount)).toMatchObject({
    provider: 'google',
    email,
  });
  await expectPaired(device, spaceId);

  await device.dispatch(signOutOfAccount({ keepsMaps: true }));
  expect(device.select(selectAccount)).toBeNull();
  await expectPaired(device, spaceId);
});

it('restores the paired user when registerDevice fails', async () => {
  const { device, spaceId } = await createPair();
  const anonymousUid = device.select(selectUid);
  jest
    .spyOn(device.client, 'callFunction')
    .mockRejectedValueOnce(new Error('unreachable'));

  await expect(device.signIn(createEmail())).rejects.toThrow('unreachable');

  expect(device.select(selectUid)).toBe(anonymousUid);
  expect(device.select(selectIsSigningIn)).toBe(false);
  await expectPaired(device, spaceId);
});

it('undoes an authentication that completes after cancellation', async () => {
  const { device, spaceId } = await createPair();
  const controller = new AbortController();
  device.client.auth.beforeAuthStateChanged(() => controller.abort());

  await device.signIn(createEmail(), controller.signal);

  expect(device.client.auth.currentUser.isAnonymous).toBe(true);
  expect(device.select(selectAccount)).toBeNull();
  await expectPaired(device, spaceId);
});

it('reverts a sign-in that is cancelled during registerDevice', async () => {
  const email = createEmail();
  const owner = await createTestDevice({ hasPlus: true });
  await owner.signIn(email);
  const { device, spaceId } = await createPair();
  const controller = new AbortController();
  const { callFunction } = device.client;
  device.client.callFunction = (name, request) => {
    controller.abort();
    return callFunction(name, request);
  };

  await device.signIn(email, controller.signal);

  expect(device.select(selectAccount)).toBeNull();
  expect((await owner.fetchSpace()).deviceIds).toHaveLength(1);
  await expectPaired(device, spaceId);
});

it('upgrades the pair space without the paired device', async () => {
  const { device, pairedDevice, spaceId } = await createPair({ hasPlus: true });
  await device.signIn(createEmail());
  expect(device.select(selectSetupPrompt)).toEqual({
    kind: 'upgrade',
    spaceId,
  });

  await device.dispatch(answerUpgradePrompt(spaceId, false));
  await pairedDevice.dispatch(verifySession());

  expect(await device.fetchSpace()).toMatchObject({
    id: spaceId,
    ownerKind: 'account',
  });
  expect(pairedDevice.select(selectMembership)).toBeNull();
  expect(pairedDevice.select(selectWasUnlinked)).toBe(true);
});

it('leaves the pair space for the space that the account already has', async () => {
  const email = createEmail();
  const owner = await createTestDevice({ hasPlus: true });
  await owner.signIn(email);
  const { device, pairedDevice } = await createPair();

  await device.signIn(email);

  expect((await device.fetchSpace()).id).toBe(
    owner.select(selectMembership).spaceId,
  );
  expect((await pairedDevice.fetchSpace()).deviceIds).toHaveLength(1);
});

it('signs out of an account space while offline', async () => {
  const device = await createTestDevice({ hasPlus: true });
  await device.signIn(createEmail());
  await device.fetchSpace();
  device.network.setOnline(false);
  const callFunction = jest.spyOn(device.client, 'callFunction');

  await device.dispatch(signOutOfAccount({ keepsMaps: true }));

  expect(callFunction).not.toHaveBeenCalled();
  expect(device.client.auth.currentUser).toBeNull();
  expect(device.select(selectMembership)).toBeNull();
});

it('does not report an unlink for a space that is past its deletionAt', async () => {
  const { device, spaceId } = await createPair();
  const space = await device.fetchSpace();
  device.dispatch(saveSpace({ ...space, deletionAt: 0 }));
  await device.dispatch(unregisterDevice(spaceId));

  await device.dispatch(verifySession());

  expect(device.select(selectMembership)).toBeNull();
  expect(device.select(selectWasUnlinked)).toBe(false);
});

it('does not treat an unreachable server as an unlink', async () => {
  const { device, spaceId } = await createPair();
  await disableNetwork(device.client.firestore);

  await expect(device.dispatch(verifySession())).rejects.toMatchObject({
    code: 'unavailable',
  });
  expect(device.select(selectMembership).spaceId).toBe(spaceId);
});

it('signs in again while a cancelled sign-in has no response', async () => {
  const { device, spaceId } = await createPair();
  const controller = new AbortController();
  const { callFunction } = device.client;
  await new Promise(resolve => {
    jest
      .spyOn(device.client, 'callFunction')
      .mockImplementationOnce((name, request) => {
        callFunction(name, request).then(resolve);
        return new Promise(() => {});
      });
    device.signIn(createEmail(), controller.signal);
  });
  controller.abort();

  const email = createEmail();
  await device.signIn(email);
  await device.dispatch(verifySession());

  expect(device.select(selectAccount).email).toBe(email);
  await expectPaired(device, spaceId);
});

it('offers no Replace for an account without maps, and asks before a pairing ends', async () => {
  const email = createEmail();
  const owner = await createTestDevice({ hasPlus: true });
  await owner.createMap('Trip');
  await owner.signIn(email);
  expect(owner.select(selectSetupPrompt)).toBeNull();
  const { spaceId } = owner.select(selectMembership);

  const { device } = await createPair();
  await device.createMap('Garden');
  await device.signIn(email);
  expect(device.select(selectSetupPrompt)).toEqual({
    kind: 'move',
    spaceId,
    foreignMapCount: 0,
  });
});

it('clears the unlinked notice at a sign-in that joins no space yet', async () => {
  const device = await createTestDevice();
  await device.dispatch(clearMembership({ wasUnlinked: true }));

  await device.signIn(createEmail());

  expect(device.select(selectMembership)).toBeNull();
  expect(device.select(selectWasUnlinked)).toBe(false);
});

describe('an answer to a prompt that another device made obsolete', () => {
  async function unlinkOtherDevice(device) {
    const { id, deviceIds } = await device.fetchSpace();
    await device.dispatch(unlinkDevice(id, deviceIds[1]));
  }

  async function expectReplaceIgnored(device) {
    const { spaceId } = device.select(selectSetupPrompt);
    await device.dispatch(answerJoinPrompt(spaceId, 'replace'));

    expect(device.select(selectMapSummaries)).toHaveLength(1);
    expect(device.select(selectMembership)).toBeNull();
    expect(device.select(selectSetupPrompt)).toBeNull();
    expect(device.select(selectWasUnlinked)).toBe(true);
  }

  it('keeps the pairing, and prompts again, once the account has a space', async () => {
    const email = createEmail();
    const { device, spaceId } = await createPair({ hasPlus: true });
    await device.createMap('Trip');
    await device.signIn(email);
    const otherDevice = await createTestDevice();
    await otherDevice.signIn(email);

    await device.dispatch(answerUpgradePrompt(spaceId, true));

    await expectPaired(device, spaceId);
    expect(device.select(selectSetupPrompt)).toMatchObject({
      kind: 'move',
      spaceId: otherDevice.select(selectMembership).spaceId,
    });
  });

  it('replaces no map after an unlink from the account space', async () => {
    const email = createEmail();
    const owner = await createTestDevice({ hasPlus: true });
    await owner.signIn(email);
    const { device } = await createPair();
    await device.createMap('Trip');
    // `auth_time` counts whole seconds, and distinguishes the two sign-ins.
    await new Promise(resolve => setTimeout(resolve, 1000));
    await device.signIn(email);
    await unlinkOtherDevice(owner);

    await expectReplaceIgnored(device);
  });

  it('replaces no map after an unlink from a recovered pair space', async () => {
    const { device, pairedDevice } = await createPair();
    await pairedDevice.createMap('Trip');
    await pairedDevice.dispatch(clearMembership());
    await pairedDevice.dispatch(createPairCode());
    await pairedDevice.dispatch(resolvePendingJoin());
    await unlinkOtherDevice(device);

    await expectReplaceIgnored(pairedDevice);
  });
});

describe('a map that the device kept from an account', () => {
  let device, ownerEmail, otherEmail;
  beforeEach(async () => {
    [ownerEmail, otherEmail] = [createEmail(), createEmail()];
    for (const email of [ownerEmail, otherEmail]) {
      await (await createTestDevice({ hasPlus: true })).signIn(email);
    }
    device = await createTestDevice();
    await device.signIn(ownerEmail);
    await device.createMap('Diary', (await device.fetchSpace()).id);
  });

  it('joins another account only after a prompt', async () => {
    await device.dispatch(signOutOfAccount({ keepsMaps: true }));
    await device.signIn(otherEmail);

    expect(device.select(selectMembership)).toBeNull();
    expect(device.select(selectSetupPrompt)).toMatchObject({
      kind: 'move',
      foreignMapCount: 1,
    });
  });

  it('needs no prompt after the deletion of that account', async () => {
    await device.dispatch(deleteAccount(new AbortController().signal));
    await device.signIn(otherEmail);

    expect(device.select(selectMembership)).not.toBeNull();
  });
});

describe('a pairing request without a response', () => {
  const UNREACHABLE_ERROR = { code: 'functions/internal' };
  let device, code, spaceId;
  beforeEach(async () => {
    const firstDevice = await createTestDevice();
    await firstDevice.dispatch(createPairCode());
    ({ code, spaceId } = firstDevice.select(selectPairCode));
    device = await createTestDevice();
    await device.createMap('Trip');
  });

  function dropResponses(responseCount) {
    const { callFunction } = device.client;
    device.client.callFunction = async (name, request) => {
      const response = await callFunction(name, request);
      return responseCount-- > 0 ? Promise.reject(UNREACHABLE_ERROR) : response;
    };
  }

  it('succeeds when the next request has one', async () => {
    dropResponses(1);
    await device.dispatch(redeemPairCode(code, 'replace'));

    await expectPaired(device, spaceId);
  });

  it.each([
    ['merge', undefined],
    ['replace', 'pair'],
  ])(
    'is resolved later for mode %s with prompt %s',
    async (mode, expectedKind) => {
      dropResponses(2);
      await expect(device.dispatch(redeemPairCode(code, mode))).rejects.toBe(
        UNREACHABLE_ERROR,
      );
      await device.dispatch(resolvePendingJoin());

      expect(device.select(selectSetupPrompt)?.kind).toBe(expectedKind);
      expect(device.select(selectMembership) !== null).toBe(mode === 'merge');
    },
  );

  it('is not repeated when the server never received it', async () => {
    jest
      .spyOn(device.client, 'callFunction')
      .mockRejectedValueOnce(UNREACHABLE_ERROR);
    await expect(device.dispatch(redeemPairCode(code, 'merge'))).rejects.toBe(
      UNREACHABLE_ERROR,
    );
    await device.dispatch(resolvePendingJoin());

    expect(device.select(selectMembership)).toBeNull();
    expect(device.select(selectPendingJoin)).toBeNull();
  });

  it('is found by createPairCode when the device has no record of it', async () => {
    await device.dispatch(redeemPairCode(code, 'merge'));
    await device.dispatch(clearMembership());

    await device.dispatch(createPairCode());
    await device.dispatch(resolvePendingJoin());
    await device.dispatch(
      answerJoinPrompt(device.select(selectSetupPrompt).spaceId, 'merge'),
    );

    await expectPaired(device, spaceId);
    expect(device.select(selectSetupPrompt)).toBeNull();
  });
});
