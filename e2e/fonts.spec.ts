import {
  countPixels,
  getElementBox,
  getNode,
  isInkPixel,
} from './support/canvas';
import {
  countInkPixels,
  listDifferentPixels,
  rasterizeImage,
} from './support/images';
import { getButton } from './support/library';
import { openSeededMap } from './support/openSeededMap';
import { expect, test } from './support/test';
import { exportMap, openExportSheet } from './support/transfer';

const TEXT = '新幹線';
const JAPANESE_FONT_PATTERN = /Yomogi|ZenKurenaido|YuseiMagic|HachiMaru|SansSC/;

test.use({ deviceScaleFactor: 2, viewport: { width: 900, height: 600 } });

/** Leaves out the line under the label. */
async function countLabelPixels(page) {
  const box = await getElementBox(page, getNode(page, TEXT));
  return countPixels(page, { ...box, height: box.height * 0.75 }, isInkPixel);
}

async function restoreNetwork(page) {
  await page.context().setOffline(true);
  await expect(
    page.getByText('Offline — saved on this device.').last(),
  ).toBeVisible();
  await page.unrouteAll();
  await page.context().setOffline(false);
}

test.beforeEach(async ({ page }) => {
  await page.route(JAPANESE_FONT_PATTERN, route => route.abort());
  await openSeededMap(page, `Trip(${TEXT})`);
});

test('text without its font is drawn and exported in a system font until that arrives', async ({
  page,
}) => {
  await expect.poll(() => countLabelPixels(page)).toBeGreaterThan(60);
  const substitutePixelCount = await countLabelPixels(page);
  const sheet = await openExportSheet(page);
  await sheet.getByRole('radio', { name: '1×' }).click();

  const png = await rasterizeImage(page, await exportMap(page, 'PNG'));
  const svg = await rasterizeImage(page, await exportMap(page, 'SVG'));

  const labelRect = { left: png.width - 115, bottom: png.height - 48 };
  expect(countInkPixels(png, labelRect)).toBeGreaterThan(450);
  expect(listDifferentPixels(png, svg, 110).length).toBeLessThan(30);

  await getButton(page, 'Close').click();
  await restoreNetwork(page);
  await expect(async () => {
    const pixelCount = await countLabelPixels(page);
    expect(pixelCount).toBeGreaterThan(60);
    expect(Math.abs(pixelCount - substitutePixelCount)).toBeGreaterThan(10);
  }).toPass();
});

test('a thumbnail is drawn again when its font arrives', async ({ page }) => {
  await getButton(page, 'Back').click();
  const thumbnail = getButton(page, 'Trip').locator('img');
  const substituteUri = await thumbnail.getAttribute('src');

  await restoreNetwork(page);

  await expect(thumbnail).not.toHaveAttribute('src', substituteUri);
});
