import { createOutline, getButton, getHeading } from './support/library';
import { openSeededMap } from './support/openSeededMap';
import { seedMaps } from './support/seed';
import { expect, test } from './support/test';
import { exportMap, openExportSheet } from './support/transfer';

test('the map list reports a failed storage read, and Retry loads it', async ({
  page,
}) => {
  await seedMaps(page, [{ root: createOutline('Trip') }]);
  await page.addInitScript(() => {
    const { getAllKeys } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.getAllKeys = () => {
      throw new DOMException('', 'UnknownError');
    };
    window.addEventListener('pointerdown', () => {
      IDBObjectStore.prototype.getAllKeys = getAllKeys;
    });
  });
  // The smallest window, in which New map floats over the end of the message.
  await page.setViewportSize({ width: 320, height: 400 });
  await page.goto('/');
  await expect(getHeading(page, 'Your maps could not be loaded')).toBeVisible();

  await getButton(page, 'Retry').click();

  await expect(getButton(page, 'Trip')).toBeVisible();
});

test('a screen whose module fails to download offers Back and Retry', async ({
  page,
  pageErrors,
}) => {
  const errorHeading = getHeading(page, 'This screen could not be shown');
  await page.route('**/FontLicensesScreen*.js', route => route.abort());
  await page.goto('/?screen=about');
  await getButton(page, 'Font licences').click();
  await expect(errorHeading).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Font licences').click();
  await expect(errorHeading).toBeVisible();

  await page.unrouteAll();
  await getButton(page, 'Retry').click();

  await expect(page.getByRole('button', { name: 'Caveat' })).toBeVisible();
  // React logs each error that a boundary catches.
  for (const message of pageErrors.splice(0)) {
    expect(message).toContain('dynamically imported module');
  }
});

test('a PNG export whose worker fails to download says so, and can be repeated', async ({
  page,
  context,
}) => {
  await context.route('**/pngWorker*', route => route.abort());
  await openSeededMap(page, 'Trip(Food)');
  const sheet = await openExportSheet(page);

  await sheet.getByRole('button', { name: 'Export PNG' }).click();

  await expect(page.getByText('The file could not be exported.')).toBeVisible();
  await context.unrouteAll();
  expect((await exportMap(page, 'PNG')).name).toBe('Trip.png');
});

test.describe('on a Japanese device', () => {
  test.use({ locale: 'ja-JP' });

  test('the app starts in English and says so when Japanese fails to download', async ({
    page,
  }) => {
    await page.route('**/japaneseResources*.js', route => route.abort());
    await page.goto('/');

    await expect(page.getByText('could not be downloaded')).toBeVisible();
    await expect(getButton(page, 'New map')).toBeVisible();
  });
});
