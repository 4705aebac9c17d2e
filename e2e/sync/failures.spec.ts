import { getButton } from '../support/library';
import {
  createMapSeed,
  createTestEmail,
  enterPairCode,
  expectMapTitles,
  getPairCode,
  getSyncStatus,
  pressButton,
  renameMap,
  signIn,
  startPairing,
  test,
} from '../support/sync';
import { expect } from '../support/test';

const FIRESTORE_REQUEST_URL = /\/documents:(batchGet|commit)/;

test('keeps a code across a reload, recovers a lost pairing response, and offers Retry after a 403', async ({
  openDevice,
}) => {
  const [laptop, phone] = await Promise.all([
    openDevice([createMapSeed('Trip')]),
    openDevice(),
  ]);
  const code = await startPairing(laptop);
  await laptop.reload();
  await expect(getPairCode(laptop)).toHaveText(code);
  await expect(getSyncStatus(laptop)).toContainText('Up to date');

  await phone.route(/\/(redeemPairCode|registerDevice)$/, async route => {
    if (route.request().url().endsWith('redeemPairCode')) {
      await route.fetch();
    }
    await route.abort();
  });
  await enterPairCode(phone, code);
  await expect(phone.getByText('The server can’t be reached')).toBeVisible();
  await phone.reload();
  await phone.unrouteAll({ behavior: 'ignoreErrors' });
  await expectMapTitles(phone, ['Trip']);

  await phone.route(FIRESTORE_REQUEST_URL, route =>
    route.fulfill({
      status: 403,
      json: { error: { status: 'PERMISSION_DENIED' } },
    }),
  );
  await renameMap(phone, 'Trip', 'Kyoto');
  await expect(getButton(phone, 'Retry')).toBeVisible();
  await phone.unrouteAll({ behavior: 'ignoreErrors' });
  await expectMapTitles(laptop, ['Kyoto']);
});

test('offers no way to cancel a running deletion, which signs out a device without a space', async ({
  openDevice,
}) => {
  const email = createTestEmail();
  const [laptop, phone] = await Promise.all([openDevice(), openDevice()]);
  await signIn(laptop, 'Google', email);
  await signIn(phone, 'Google', email);
  let resolveRoute;
  const routePromise = new Promise(resolve => (resolveRoute = resolve));
  await laptop.route('**/deleteAccount', resolveRoute);

  const dialog = laptop.getByRole('dialog', { name: 'Delete your account?' });
  await pressButton(laptop, 'Delete account');
  await pressButton(dialog, 'Delete account');
  const route = await routePromise;
  await expect(getButton(dialog, 'Cancel')).toBeHidden();
  await laptop.keyboard.press('Escape');
  await laptop.mouse.click(5, 5);
  await laptop.goBack();
  await expect(laptop).toHaveURL(/screen=account/);
  await expect(dialog).toBeVisible();

  await route.continue();
  for (const page of [laptop, phone]) {
    await expect(getButton(page, 'Sign in with Google')).toBeVisible();
  }
});
