import AxeBuilder from '@axe-core/playwright';

import {
  addNode,
  countPixels,
  getElementBox,
  isYellowPixel,
} from './support/canvas';
import { createOutline, getButton, getHeading } from './support/library';
import {
  backdatePurchase,
  buyOnPaywall,
  changeStoreAccount,
  getPaywall,
  grantPlus,
  hidePurchases,
  lapsePlus,
  runScheduledFunction,
  setStoreResponse,
} from './support/plus';
import { seedMaps } from './support/seed';
import {
  answerDialog,
  createTestEmail,
  openSettingsScreen,
  signIn,
  signOut,
  test,
  waitUntilSynced,
} from './support/sync';
import { expect } from './support/test';

const isMintPixel = (red, green, blue) =>
  red === 0xee && green === 0xf6 && blue === 0xee;

test('stays on the paywall through a cancelled, a refused and a pending purchase @phone', async ({
  page,
}) => {
  await page.goto('/?screen=paywall');
  await expect(getButton(page, 'Start free trial')).toBeVisible();
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa'])
    .analyze();
  expect(violations).toEqual([]);

  await setStoreResponse(page, 'User cancels');
  await buyOnPaywall(page, 'Annual');
  await expect(page.getByText('The purchase didn’t go through')).toBeHidden();

  await setStoreResponse(page, 'Failure');
  await buyOnPaywall(page, 'Annual');
  await expect(page.getByText('The purchase didn’t go through')).toBeVisible();
  await expect(getPaywall(page)).toBeVisible();

  await page.reload();
  await expect(page.getByText('Couldn’t load prices')).toBeVisible();
  await setStoreResponse(page, 'Pending');
  await getButton(page, 'Retry').click();
  await buyOnPaywall(page, 'Annual');
  const pendingNotice = page
    .getByText('Waiting for approval')
    .filter({ visible: true });
  await expect(pendingNotice).toBeVisible();
  for (const screen of ['plus', 'paywall']) {
    await page.goto(`/?screen=${screen}`);
    await expect(pendingNotice).toBeVisible();
  }

  await changeStoreAccount(page, 'Approve pending purchase');
  await expect(page).not.toHaveURL(/paywall/);
  await page.goto('/?screen=plus');
  await expect(getHeading(page, 'Annual')).toBeVisible();
});

test('switches a trial to annual on approval, restores it, refunds it, and offers no second trial', async ({
  page,
}) => {
  await page.goto('/?screen=plus');
  await getButton(page, 'Restore purchases').click();
  await expect(page.getByText('No active purchase was found')).toBeVisible();
  await grantPlus(page, 'monthly');

  await page.getByRole('button', { name: 'Switch to annual' }).click();
  await expect(page.getByText('Nothing to pay today')).toBeVisible();
  await setStoreResponse(page, 'Pending');
  await getButton(page, 'Switch to annual').click();
  await changeStoreAccount(page, 'Approve pending purchase');
  await expect(page.getByText('The annual plan starts then')).toBeVisible();
  await backdatePurchase(page, 15);
  await expect(getHeading(page, 'Annual')).toBeVisible();
  await expect(page.getByText('$49.99')).toBeVisible();
  await expect(page.getByText('$19.99')).toBeHidden();

  await hidePurchases(page);
  await expect(getHeading(page, 'Free')).toBeVisible();
  await getButton(page, 'Restore purchases').click();
  await expect(getHeading(page, 'Annual')).toBeVisible();

  await getButton(page, 'Request refund').click();
  await answerDialog(page, 'Test store', 'Approve refund');
  await expect(getHeading(page, 'Ended')).toBeVisible();
  await page.getByRole('button', { name: 'Monthly' }).click();
  await expect(getButton(page, 'Subscribe')).toBeVisible();
  await expect(page.getByText('14 days free')).toHaveCount(0);
});

test('draws saved paper and stickers after a lapse, and keeps the map editable', async ({
  page,
}) => {
  const crown = {
    kind: 'sticker',
    stickerId: 'crown',
    color: 'ink',
    dx: 0,
    dy: -90,
  };
  const [mapId] = await seedMaps(page, [
    {
      root: createOutline('Trip', ['Food'], { decorations: [crown] }),
      style: { paperType: 'dot', paperColor: 'mint' },
    },
  ]);
  await page.goto('/?screen=plus');
  await lapsePlus(page, 1);

  await page.goto(`/?screen=map&mapId=${mapId}`);
  await answerDialog(page, 'Plus has ended', 'Not now');
  const stickerBox = await getElementBox(
    page,
    getButton(page, 'Sticker: Crown'),
  );
  for (const isMatch of [isYellowPixel, isMintPixel]) {
    await expect
      .poll(() => countPixels(page, stickerBox, isMatch))
      .toBeGreaterThan(100);
  }
  await addNode(page, 'Food', 'Ramen');

  await getButton(page, 'Style').click();
  await page.getByRole('radio', { name: 'Lined' }).click();
  await expect(getPaywall(page)).toBeVisible();
  await buyOnPaywall(page, 'Annual');
  await expect(page.getByRole('radio', { name: 'Lined' })).toBeChecked();
});

test('dates each lapse stage of the cloud maps, and gives notice before deletion', async ({
  openDevice,
}) => {
  const page = await openDevice();
  await grantPlus(page, 'annual');
  await signIn(page, 'Google', createTestEmail());
  await waitUntilSynced(page);
  await openSettingsScreen(page, 'Plus');

  await lapsePlus(page, 1);
  await expect(
    page.getByText(/download your cloud maps until \w+ \d/),
  ).toBeVisible();
  await lapsePlus(page, 31);
  await expect(
    page.getByText(/cloud maps are kept until \w+ \d/),
  ).toBeVisible();
  await lapsePlus(page, 336);
  await expect(page.getByText(/will be deleted on \w+ \d/)).toBeVisible();
  await runScheduledFunction(page);

  await page.reload();
  await answerDialog(page, 'Cloud maps will be deleted', 'Resubscribe');
  await buyOnPaywall(page, 'Monthly');
  await expect(getHeading(page, 'Monthly')).toBeVisible();
  await expect(page.getByText('will be deleted')).toHaveCount(0);
});

test('moves a purchase to a second account only after a confirmation', async ({
  openDevice,
}) => {
  const page = await openDevice();
  const linkWarning = page.getByText('so this account can’t sync with it');
  await grantPlus(page, 'lifetime');
  await signIn(page, 'Google', createTestEmail());
  await waitUntilSynced(page);
  await signOut(page, 'Keep maps');
  await signIn(page, 'Google', createTestEmail());
  await expect(linkWarning).toBeVisible();

  await getButton(page, 'Move Plus').click();
  await answerDialog(page, 'Move Plus to this account?', 'Move Plus');

  await expect(linkWarning).toBeHidden();
  await waitUntilSynced(page);
});
