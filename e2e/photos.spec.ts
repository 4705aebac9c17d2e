import { imageDimensionsFromData } from 'image-dimensions';
import * as unpdf from 'unpdf';

import { addExif } from '@shared/lib/images/testing/addExif';

import {
  chooseMenuItem,
  chooseSelectionItem,
  getElementBox,
  getElementCenter,
  pressKeys,
  selectNode,
  tapButton,
  waitUntilSaved,
} from './support/canvas';
import { countInkPixels, rasterizeImage } from './support/images';
import { getButton } from './support/library';
import { openSeededMap } from './support/openSeededMap';
import {
  createJpeg,
  expectPhotoPixels,
  getPhoto,
  pickFile,
  sendJpegs,
} from './support/photos';
import { dragPointer, tapLocator, tapPoint } from './support/pointer';
import { accessStorage } from './support/seed';
import { expect, test } from './support/test';
import { exportMap } from './support/transfer';

test('a picked photo is stored upright and bare, is resized and is exported', async ({
  page,
}) => {
  await openSeededMap(page, 'Trip(Sea)');
  await selectNode(page, 'Sea');
  const choosePhoto = () => chooseSelectionItem(page, 'Photo');
  const photo = getPhoto(page, 'Sea');

  await pickFile(page, choosePhoto, 'notes.jpg', Buffer.from('text'));
  await expect(page.getByText('“notes.jpg” can’t be read')).toBeVisible();
  await pickFile(
    page,
    choosePhoto,
    'sea.jpg',
    addExif(await createJpeg(page), '35.68N'),
  );
  await expectPhotoPixels(page, photo);

  const [, uri] = (await accessStorage(page)).find(([key]) =>
    key.startsWith('image/'),
  );
  const bytes = Buffer.from(uri.split(',')[1], 'base64');
  expect(imageDimensionsFromData(bytes)).toMatchObject({
    width: 960,
    height: 1280,
  });
  expect(bytes.toString('latin1')).not.toMatch(/Exif|35\.68N/);

  const { height } = await getElementBox(page, photo);
  await choosePhoto();
  await page.getByRole('slider', { name: 'Size' }).focus();
  await pressKeys(page, 'PageUp Escape');
  const corner = await getElementCenter(page, getButton(page, 'Resize photo'));
  await dragPointer(page, corner, { x: corner.x + 60, y: corner.y + 80 });
  expect((await getElementBox(page, photo)).height).toBeGreaterThan(
    1.4 * height,
  );
  await waitUntilSaved(page);
  await page.reload();
  await expectPhotoPixels(page, photo);

  for (const format of ['PNG', 'SVG']) {
    const image = await rasterizeImage(page, await exportMap(page, format));
    expect(countInkPixels(image)).toBeGreaterThan(201 * 268);
  }
  const pdf = await exportMap(page, 'PDF');
  const [pdfImage] = await unpdf.extractImages(new Uint8Array(pdf.content), 1);
  expect(pdfImage.width / pdfImage.height).toBeCloseTo(0.75, 1);
  expect(new Set(pdfImage.data).size).toBeGreaterThan(2);
});

test('a photo is taken, viewed, removed and restored by touch @phone', async ({
  page,
}) => {
  await openSeededMap(page, 'Trip(Sea)');
  await selectNode(page, 'Sea');
  const photo = getPhoto(page, 'Sea');
  const viewer = page.getByRole('dialog', { name: 'Photo' });

  await chooseSelectionItem(page, 'Photo');
  await pickFile(
    page,
    () => tapButton(page, 'Take photo'),
    'sea.jpg',
    await createJpeg(page),
  );
  await photo.waitFor();
  await tapPoint(page, await getElementCenter(page, photo));
  await expectPhotoPixels(page, viewer.getByRole('img', { name: 'Sea' }));

  await tapLocator(page, getButton(viewer, 'Remove'));
  await expect(photo).toBeHidden();
  await tapLocator(page, getButton(page, 'Undo').first());
  await expectPhotoPixels(page, photo);
});

test('photos are pasted, dropped and copied, and open from the text view', async ({
  page,
}) => {
  await openSeededMap(page, 'Trip(Sea Food)');
  const jpeg = await createJpeg(page);
  const photos = page.getByRole('button', { name: /^Photo:/ });

  await selectNode(page, 'Sea');
  await sendJpegs(page, 'paste', [jpeg]);
  await expect(photos).toHaveCount(1);
  await pressKeys(page, 'Control+c');
  await selectNode(page, 'Food');
  await sendJpegs(page, 'drop', [jpeg, jpeg]);
  await expect(photos).toHaveCount(3);
  await pressKeys(page, 'Control+v');
  await expect(getPhoto(page, 'Sea')).toHaveCount(2);

  await tapButton(page, 'Text view');
  await expect(photos.locator('img')).toHaveCount(4);
  await getPhoto(page, 'Sea').last().press('Enter');
  await expect(
    page.getByRole('dialog').getByRole('img', { name: 'Sea' }),
  ).toBeVisible();
});

test('a mode that edits nothing takes no pasted or dropped photo', async ({
  page,
}) => {
  await openSeededMap(page, 'Trip(Food(Rice))');
  const jpeg = await createJpeg(page);
  for (const mode of ['Study mode', 'Review', 'Present']) {
    await chooseMenuItem(page, mode);
    await sendJpegs(page, 'paste', [jpeg]);
    await sendJpegs(page, 'drop', [jpeg]);
    await page.keyboard.press('Escape');
  }

  // Photos are encoded in order, so an earlier one would be on the map first.
  await selectNode(page, 'Rice');
  await sendJpegs(page, 'paste', [jpeg]);
  await expect(getPhoto(page, 'Rice')).toBeAttached();
  await expect(page.getByRole('treeitem')).toHaveCount(3);
});
