import * as unpdf from 'unpdf';

import { readPdf } from '@features/export-map/testing/readPdf';
import { createNode } from '@shared/lib/outline/testing/outlineHelpers';

import { chooseMenuItem, selectNode } from './support/canvas';
import { readPngSize } from './support/images';
import { openSeededMap } from './support/openSeededMap';
import { expect, test } from './support/test';
import { exportMap, openExportSheet } from './support/transfer';

const root = createNode(
  'Trip',
  { ...createNode('Food', createNode('寿司')), collapsed: true },
  createNode('Sights'),
);

async function readPageTexts(bytes) {
  return (await readPdf(unpdf, bytes)).map(({ texts }) => texts.join(' '));
}

test('a PDF has the folded branches unless they are switched off, or one branch alone', async ({
  page,
}) => {
  await openSeededMap(page, { root });
  await selectNode(page, 'Food');
  const sheet = await openExportSheet(page);
  const exportTexts = async () =>
    readPageTexts((await exportMap(page, 'PDF')).content);

  expect(await exportTexts()).toEqual(['Trip Food 寿司 Sights Inksprig']);

  const foldSwitch = sheet.getByRole('switch', { name: 'Include folded' });
  await foldSwitch.click();
  await sheet.getByRole('switch', { name: 'Include mark' }).click();
  expect(await exportTexts()).toEqual(['Trip 1 Food Sights']);

  await foldSwitch.click();
  await sheet.getByRole('switch', { name: 'Selected branch only' }).click();
  expect(await exportTexts()).toEqual(['Food 寿司']);

  await sheet.getByRole('switch', { name: 'Worksheet' }).click();
  await sheet.getByRole('button', { name: 'Next page' }).click();
  await expect(sheet.getByText('Page 2 of 2')).toBeVisible();
  expect((await exportMap(page, 'Word')).name).toBe('Food.docx');
});

test('Mod+P prints the PDF on the chosen paper, and Copy as image copies the PNG', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openSeededMap(page, 'Trip(Food)');
  const png = await exportMap(page, 'PNG');
  await page.getByRole('button', { name: 'Copy as image' }).click();
  await expect(page.getByText('Image copied.')).toBeVisible();
  const copiedWidth = await page.evaluate(async () => {
    const [item] = await navigator.clipboard.read();
    return (await createImageBitmap(await item.getType('image/png'))).width;
  });
  expect(copiedWidth).toBe(readPngSize(png).width);

  await page.getByRole('radio', { name: 'PDF' }).click();
  await page.getByRole('radio', { name: 'A3' }).click();
  await page.getByRole('button', { name: 'Close' }).click();
  // A headless browser has no print dialog.
  await page.evaluate(() => {
    window.printedFile = new Promise(resolve =>
      Object.defineProperty(HTMLIFrameElement.prototype, 'contentWindow', {
        get() {
          return { print: () => resolve(fetch(this.src)) };
        },
      }),
    );
  });
  await page.keyboard.press('ControlOrMeta+p');
  const bytes = await page.evaluate(async () => [
    ...new Uint8Array(await (await window.printedFile).arrayBuffer()),
  ]);

  expect(await readPdf(unpdf, bytes)).toMatchObject([
    { size: '1191×842', texts: ['Trip', 'Food', 'Inksprig'] },
  ]);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('Cancel ends a print and an export at once, and neither gives a file @phone', async ({
  page,
  context,
}) => {
  const moduleRoute = new Promise(resolve => {
    void context.route('**/pdfEncoders*', resolve);
  });
  const fileNames = [];
  page.on('download', download => fileNames.push(download.suggestedFilename()));
  await openSeededMap(page, 'Trip(Food)');
  const cancelButton = page.getByRole('button', { name: 'Cancel' });

  await chooseMenuItem(page, 'Print');
  await cancelButton.click();
  const sheet = await openExportSheet(page);
  await sheet.getByRole('radio', { name: 'PDF' }).click();
  await sheet.getByRole('button', { name: 'Export PDF' }).click();
  await cancelButton.click();

  await expect(
    page.getByRole('progressbar', { name: 'Exporting' }),
  ).toBeHidden();
  await (await moduleRoute).continue();
  await expect(sheet.getByText('Page 1 of 1')).toBeVisible();
  await exportMap(page, 'OPML');
  expect(fileNames).toEqual(['Trip.opml']);
});

test("the browser's Print menu prints the map without the bars", async ({
  page,
}) => {
  await openSeededMap(page, 'Trip(Food)');
  await page.getByRole('button', { name: 'Export' }).waitFor();

  const bytes = await page.pdf();

  expect(await readPageTexts(bytes)).toEqual(['']);
  expect(await unpdf.extractImages(new Uint8Array(bytes), 1)).toHaveLength(1);
  await expect(page.locator('#print-content')).toHaveCount(0);
});
