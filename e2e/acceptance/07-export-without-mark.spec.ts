import { countInkPixels, rasterizeImage } from '../support/images';
import { getPaywall } from '../support/plus';
import { seedMaps } from '../support/seed';
import { expect, test } from '../support/test';
import { exportMap, openExportSheet } from '../support/transfer';

test('acceptance check 7: a free user turns the mark off without a paywall @responsive', async ({
  page,
}) => {
  const countMarkPixels = async () => {
    const image = await rasterizeImage(page, await exportMap(page, 'PNG'));
    expect(countInkPixels(image)).toBeGreaterThan(2000);
    return countInkPixels(image, {
      left: image.width - 140,
      top: image.height - 32,
    });
  };
  const [mapId] = await seedMaps(page, [{ nodeCount: 8 }]);
  await page.goto(`/?screen=map&mapId=${mapId}`);
  const sheet = await openExportSheet(page);
  const markSwitch = sheet.getByRole('switch', { name: 'Include mark' });
  await sheet.getByRole('radio', { name: '1×' }).click();
  await expect(markSwitch).toBeChecked();
  expect(await countMarkPixels()).toBeGreaterThan(50);

  await markSwitch.click();

  expect(await countMarkPixels()).toBe(0);
  await expect(getPaywall(page)).toBeHidden();

  await page.reload();
  await openExportSheet(page);
  await expect(markSwitch).not.toBeChecked();
  await expect(sheet.getByRole('radio', { name: '1×' })).toBeChecked();
});
