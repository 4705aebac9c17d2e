import { getButton } from '../support/library';
import { buyOnPaywall, grantPlus, lapsePlus } from '../support/plus';
import { readStoredMaps } from '../support/seed';
import {
  ANDROID_OPTIONS,
  answerDialog,
  createMapSeed,
  createTestEmail,
  expectMapTitles,
  getSyncStatus,
  MAC_OPTIONS,
  openSettingsScreen,
  pairDevices,
  pressButton,
  renameMap,
  setTestIdentity,
  signIn,
  signOut,
  test,
  waitUntilSynced,
  waitForUnlinkToast,
} from '../support/sync';
import { expect } from '../support/test';

const getSignInButton = page =>
  page.getByRole('button', { name: 'Sign in with Google' });

/** `auth_time` counts whole seconds, and is what tells an account's devices apart. */
async function waitForNextSecond() {
  const getSecond = () => Math.floor(Date.now() / 1000);
  await expect
    .poll(getSecond, { intervals: [50] })
    .toBeGreaterThan(getSecond());
}

test('syncs three devices on one account, unlinks one, and deletes the account', async ({
  openDevice,
}) => {
  const email = createTestEmail();
  const pages = await Promise.all([
    openDevice([createMapSeed('Trip')], ANDROID_OPTIONS),
    openDevice([createMapSeed('Garden')], MAC_OPTIONS),
    openDevice(),
  ]);
  const [phone, laptop, desktop] = pages;
  await grantPlus(phone);
  await signIn(phone, 'Apple', email);
  await waitUntilSynced(phone);
  await waitForNextSecond();
  await signIn(laptop, 'Apple', email);
  await answerDialog(laptop, 'Merge or replace?', 'Merge');
  await waitForNextSecond();
  await signIn(desktop, 'Apple', email);
  await renameMap(desktop, 'Trip', 'Kyoto');
  await Promise.all(
    pages.map(page => expectMapTitles(page, ['Garden', 'Kyoto'])),
  );

  await test.step('an unlinked device is signed out', async () => {
    await openSettingsScreen(phone, 'Sync');
    await pressButton(phone, 'Unlink Chrome (Mac)');
    await Promise.all([
      waitForUnlinkToast(laptop),
      answerDialog(phone, 'Unlink Chrome (Mac)?', 'Unlink'),
    ]);
    await openSettingsScreen(laptop, 'Account');
    await expect(laptop.getByText('This device was unlinked')).toBeVisible();
    await expect(getSignInButton(laptop)).toBeVisible();
  });

  await test.step('deleting the account signs out its devices and keeps their maps', async () => {
    await openSettingsScreen(phone, 'Account');
    await pressButton(phone, 'Delete account');
    await answerDialog(phone, 'Delete your account?', 'Delete account');
    await openSettingsScreen(desktop, 'Account');
    for (const page of [phone, desktop]) {
      await expect(getSignInButton(page)).toBeVisible();
      await expectMapTitles(page, ['Garden', 'Kyoto']);
    }
    await signIn(laptop, 'Apple', email);
    await expect(
      laptop.getByText('Account sync comes with Plus'),
    ).toBeVisible();
  });
});

test('keeps a pairing through sign-in, and makes it the account space after a purchase', async ({
  openDevice,
}) => {
  const email = createTestEmail();
  const [phone, laptop, desktop] = await Promise.all([
    openDevice([createMapSeed('Trip')], ANDROID_OPTIONS),
    openDevice([], MAC_OPTIONS),
    openDevice(),
  ]);
  await pairDevices(phone, laptop);

  await signIn(phone, 'Google', email);
  await renameMap(phone, 'Trip', 'Kyoto');
  await expectMapTitles(laptop, ['Kyoto']);

  await openSettingsScreen(phone, 'Account');
  await pressButton(phone, 'See Plus');
  await buyOnPaywall(phone, 'Lifetime');
  await expect(phone.getByText('is paired with Chrome (Mac)')).toBeVisible();
  await answerDialog(phone, 'Move your maps to your account', 'Keep it linked');

  await signIn(desktop, 'Google', email);
  await renameMap(desktop, 'Kyoto', 'Kyoto and Nara');
  await expectMapTitles(laptop, ['Kyoto and Nara']);
  await expectMapTitles(phone, ['Kyoto and Nara']);

  await test.step('the linked device names the account, and pauses for another user', async () => {
    const question = 'Sync with another account?';
    await openSettingsScreen(laptop, 'Account');
    await expect(laptop.getByText(`Linked to ${email}`)).toBeVisible();
    await signIn(laptop, 'Google', createTestEmail());
    await answerDialog(laptop, question, 'Not now');
    await renameMap(laptop, 'Kyoto and Nara', 'Diary');
    await openSettingsScreen(laptop, 'Sync');
    await laptop.reload();
    await answerDialog(laptop, question, 'Not now');
    await expect(getSyncStatus(laptop)).toContainText(/Paused.*\d unsent/);
    await expectMapTitles(phone, ['Kyoto and Nara']);

    await pressButton(laptop, 'Choose');
    await answerDialog(laptop, question, 'Keep it linked');
    await expectMapTitles(phone, ['Diary']);
  });
});

test('holds edits during a lapse, uploads them on resubscribing, and can return to pairing', async ({
  openDevice,
}) => {
  const email = createTestEmail();
  const [phone, laptop] = await Promise.all([
    openDevice([createMapSeed('Trip')], ANDROID_OPTIONS),
    openDevice(),
  ]);
  await grantPlus(phone, 'annual');
  await signIn(phone, 'Google', email);
  await waitUntilSynced(phone);

  await test.step('a read-only space downloads but does not upload', async () => {
    await lapsePlus(phone, 2);
    await expect(getSyncStatus(phone)).toContainText('Paused');
    await expect(phone.getByText('Cloud maps are read-only')).toBeVisible();
    await renameMap(phone, 'Trip', 'Kyoto');
    await signIn(laptop, 'Google', email);
    await expectMapTitles(laptop, ['Trip']);
  });

  await test.step('sign-out warns about the unsent edits', async () => {
    await openSettingsScreen(phone, 'Account');
    await pressButton(phone, 'Sign out');
    await expect(phone.getByText(/reached your account/)).toBeVisible();
    await answerDialog(phone, 'Sign out?', 'Cancel');
  });

  await test.step('resubscribing uploads them', async () => {
    await pressButton(phone, 'Resubscribe');
    await buyOnPaywall(phone, 'Annual');
    await expectMapTitles(laptop, ['Kyoto']);
  });

  await test.step('a device in a hidden space pairs by code', async () => {
    await signOut(laptop, 'Remove maps');
    await expectMapTitles(laptop, []);
    await lapsePlus(phone, 40);
    await expect(phone.getByText('Cloud maps are hidden')).toBeVisible();
    await pairDevices(phone, laptop);
    await expectMapTitles(laptop, ['Kyoto']);
  });
});

test('asks before it mixes the maps of two accounts', async ({
  openDevice,
}) => {
  const [firstEmail, secondEmail] = [createTestEmail(), createTestEmail()];
  const [sharedDevice, secondDevice] = await Promise.all([
    openDevice([createMapSeed('Diary')]),
    openDevice([createMapSeed('Work')]),
  ]);
  const createAccountSpace = async (page, email) => {
    await grantPlus(page);
    await signIn(page, 'Google', email);
    await waitUntilSynced(page);
  };
  await Promise.all([
    createAccountSpace(sharedDevice, firstEmail),
    createAccountSpace(secondDevice, secondEmail),
  ]);

  await signOut(sharedDevice, 'Keep maps');
  await signIn(sharedDevice, 'Google', secondEmail);
  await answerDialog(sharedDevice, 'Merge or replace?', 'Not now');
  await expect(sharedDevice.getByText('isn’t syncing')).toBeVisible();
  await expectMapTitles(sharedDevice, ['Diary']);

  await sharedDevice.reload();
  await answerDialog(sharedDevice, 'Merge or replace?', 'Replace');
  await renameMap(sharedDevice, 'Work', 'Work plan');
  await waitUntilSynced(sharedDevice);
  await expectMapTitles(secondDevice, ['Work plan']);
  expect(await readStoredMaps(secondDevice)).toHaveLength(1);

  await openSettingsScreen(sharedDevice, 'Account');
  await pressButton(sharedDevice, 'Sign out');
  await expect(sharedDevice.getByRole('dialog')).toContainText(
    '1 map in Recently deleted is only on this device.',
  );
});

test('shows a running pairing while the account prompt is deferred', async ({
  openDevice,
}) => {
  const email = createTestEmail();
  const [desktop, phone, laptop] = await Promise.all([
    openDevice([createMapSeed('Work')]),
    openDevice([createMapSeed('Trip')], ANDROID_OPTIONS),
    openDevice(),
  ]);
  await grantPlus(desktop);
  await signIn(desktop, 'Google', email);
  await Promise.all([waitUntilSynced(desktop), pairDevices(phone, laptop)]);

  await signIn(phone, 'Google', email);
  await answerDialog(phone, 'Merge or replace?', 'Not now');
  await openSettingsScreen(phone, 'Sync');

  await expect(getButton(phone, 'Start syncing')).toBeVisible();
  await expect(getSyncStatus(phone)).toContainText('Up to date');
});

test('cancels a slow sign-in and reports a refused one', async ({
  openDevice,
}) => {
  const page = await openDevice();
  await openSettingsScreen(page, 'Account');

  await setTestIdentity(page, createTestEmail(), 'Slow');
  await getSignInButton(page).click();
  await expect(page.getByText('Signing in…')).toBeVisible();
  await pressButton(page, 'Cancel');

  await setTestIdentity(page, createTestEmail(), 'Refuse');
  await getSignInButton(page).click();
  await expect(page.getByText('Couldn’t sign in.')).toBeVisible();

  await test.step('a cancelled request without a response does not block the next', async () => {
    const credentialUrl = /accounts:signInWithIdp/;
    await setTestIdentity(page, createTestEmail());
    await page.route(credentialUrl, () => {}, { times: 1 });
    await Promise.all([
      page.waitForRequest(credentialUrl),
      getSignInButton(page).click(),
    ]);
    await pressButton(page, 'Cancel');
    await signIn(page, 'Apple', createTestEmail());
  });
});
