import { deleteMap } from '../support/library';
import { readStoredMaps } from '../support/seed';
import {
  ANDROID_OPTIONS,
  answerDialog,
  createMapSeed,
  enterPairCode,
  expectMapTitles,
  getPairCode,
  openMapList,
  openSettingsScreen,
  pairDevices,
  pressButton,
  renameMap,
  test,
  waitForUnlinkToast,
} from '../support/sync';
import { expect } from '../support/test';

test('merges, unlinks, refuses wrong codes, and pairs again with Replace', async ({
  openDevice,
}) => {
  const [laptop, phone] = await Promise.all([
    openDevice([createMapSeed('Trip')]),
    openDevice([createMapSeed('Garden')], ANDROID_OPTIONS),
  ]);
  const usedCode = await pairDevices(laptop, phone, 'Merge');
  await expectMapTitles(laptop, ['Garden', 'Trip']);
  await expectMapTitles(phone, ['Garden', 'Trip']);

  await test.step('an unlinked device is told, and keeps its maps', async () => {
    await openSettingsScreen(laptop, 'Sync');
    await pressButton(laptop, 'Unlink Chrome (Android)');
    await Promise.all([
      waitForUnlinkToast(phone),
      answerDialog(laptop, 'Unlink Chrome (Android)?', 'Unlink'),
    ]);
    await openSettingsScreen(phone, 'Sync');
    await expect(phone.getByText('This device was unlinked')).toBeVisible();
    await renameMap(phone, 'Garden', 'Private garden');
  });

  await test.step('a mistyped or reused code changes nothing', async () => {
    await enterPairCode(phone, 'ABCD EF0H');
    await expect(phone.getByText('never O, I, 0 or 1')).toBeVisible();
    await enterPairCode(phone, 'ABCD EFGH', 'Replace');
    await expect(phone.getByText('That code doesn’t match')).toBeVisible();
    await enterPairCode(phone, usedCode, 'Replace');
    await expect(phone.getByText('has already been used')).toBeVisible();
    const documents = await readStoredMaps(phone);
    expect(documents.map(({ map }) => map.deletedAt)).toEqual([null, null]);
  });

  await test.step('Replace keeps the old maps on this device only', async () => {
    await pairDevices(laptop, phone, 'Replace');
    await expectMapTitles(phone, ['Garden', 'Trip']);
    await openSettingsScreen(phone, 'Recently deleted');
    await expect(phone.getByText('Private garden')).toBeVisible();
    expect(await readStoredMaps(laptop)).toHaveLength(2);
  });
});

test('restores and purges a deleted map from the other device', async ({
  openDevice,
}) => {
  const [laptop, phone] = await Promise.all([
    openDevice([createMapSeed('Trip', 'Temples')]),
    openDevice([], ANDROID_OPTIONS),
  ]);
  await pairDevices(laptop, phone);
  await openSettingsScreen(phone, 'Recently deleted');
  await openMapList(laptop);

  await deleteMap(laptop, 'Trip');
  await pressButton(phone, 'Restore');
  await expectMapTitles(laptop, ['Trip']);

  await deleteMap(laptop, 'Trip');
  await pressButton(phone, 'Delete permanently');
  await answerDialog(phone, 'Delete permanently?', 'Delete permanently');
  await openSettingsScreen(laptop, 'Recently deleted');
  await expect(laptop.getByText('No deleted maps')).toBeVisible();
});

test('announces substituted Plus content, then copies, counts down and renews a code', async ({
  openDevice,
}) => {
  const page = await openDevice(
    [{ ...createMapSeed('Trip'), style: { paperColor: 'mint' } }],
    { permissions: ['clipboard-read', 'clipboard-write'] },
  );
  await openSettingsScreen(page, 'Sync');
  await pressButton(page, 'Start from this device');
  await answerDialog(page, 'Some maps use Plus paper', 'Sync anyway');
  const code = await getPairCode(page).innerText();
  await expect(page.getByRole('timer')).toContainText(/Expires in \d+:\d\d/);

  await pressButton(page, 'Copy code');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(code.replace(' ', ''));

  await page.clock.setSystemTime(Date.now() + 10 * 60_000);
  await expect(page.getByText('This code has expired')).toBeVisible();
  await pressButton(page, 'Get a new code');
  await expect(page.getByRole('timer')).toBeVisible();
  await expect(getPairCode(page)).not.toHaveText(code);
});

test('shares one membership between two tabs', async ({ openDevice }) => {
  const [leaderTab, phone] = await Promise.all([
    openDevice([createMapSeed('Trip')]),
    openDevice([], ANDROID_OPTIONS),
  ]);
  await openSettingsScreen(leaderTab, 'Sync');
  const secondTab = await leaderTab.context().newPage();
  await secondTab.goto('/');

  await pairDevices(secondTab, phone);
  await expect(leaderTab.getByText('Chrome (Android)')).toBeVisible();

  await leaderTab.close();
  await renameMap(secondTab, 'Trip', 'Kyoto');
  await expectMapTitles(phone, ['Kyoto']);
});
