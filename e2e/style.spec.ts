import {
  countPixels,
  getElementBox,
  getNode,
  getNodeCenter,
  isInkPixel,
  waitForCanvas,
  waitUntilSaved,
} from './support/canvas';
import { createOutline, getButton } from './support/library';
import { buyOnPaywall, getPaywall } from './support/plus';
import { dragPointer } from './support/pointer';
import { readStoredMaps, seedMaps } from './support/seed';
import { expect, test } from './support/test';

const getOption = (page, name) =>
  page.getByRole('radio', { name, exact: true });

test.beforeEach(async ({ page }) => {
  const [mapId] = await seedMaps(page, [
    { root: createOutline('Trip', ['Hotel']) },
  ]);
  await page.goto(`/?screen=map&mapId=${mapId}`);
  await waitForCanvas(page);
  await getButton(page, 'Style').click();
});

test('the Style sheet previews and stores layout, wobble and typeface @responsive', async ({
  page,
}) => {
  await getOption(page, 'Left').click();
  await expect
    .poll(
      async () =>
        (await getNodeCenter(page, 'Hotel')).x -
        (await getNodeCenter(page, 'Trip')).x,
    )
    .toBeLessThan(0);
  await getOption(page, 'Caveat').click();

  const slider = page.getByRole('slider', { name: 'Wobble' });
  const { x, y, width, height } = await slider.boundingBox();
  const centerY = y + height / 2;
  await dragPointer(
    page,
    { x: x + width / 2, y: centerY },
    { x: x + width + 40, y: centerY },
  );
  await expect(slider).toHaveAttribute('aria-valuenow', '100');
  await slider.press('ArrowLeft');
  await getButton(page, 'Close').click();
  await waitUntilSaved(page);
  const readStoredMap = async () => (await readStoredMaps(page))[0].map;
  expect(await readStoredMap()).toMatchObject({
    layout: 'left',
    font: 'caveat',
    wobble: 99,
  });

  // The key press and the whole drag are one undo step each.
  await getButton(page, 'Undo').click();
  await getButton(page, 'Undo').click();
  await expect
    .poll(readStoredMap)
    .toMatchObject({ font: 'caveat', wobble: 50 });
});

test('a new map has the ink root of Felt tip, until Fine pen is chosen', async ({
  page,
}) => {
  const getRootInkRatio = async () => {
    const box = await getElementBox(page, getNode(page, 'Trip'));
    return (await countPixels(page, box, isInkPixel)) / box.width / box.height;
  };
  await expect(getOption(page, 'Felt tip')).toBeChecked();
  await expect.poll(getRootInkRatio).toBeGreaterThan(0.5);

  await getOption(page, 'Fine pen').click();

  await expect.poll(getRootInkRatio).toBeLessThan(0.2);
  await waitUntilSaved(page);
  expect((await readStoredMaps(page))[0].map).not.toHaveProperty('branchStyle');
});

test('paper opens the paywall, and is usable after a purchase', async ({
  page,
}) => {
  await getOption(page, 'Kraft').click();
  await expect(getPaywall(page)).toBeVisible();
  await buyOnPaywall(page, 'Lifetime');
  await getOption(page, 'Kraft').click();
  await getOption(page, 'Plain').click();

  const clip = { x: 100, y: 120, width: 50, height: 50 };
  const isKraftPixel = (red, green, blue) =>
    red === 0xe6 && green === 0xd3 && blue === 0xb3;
  await expect
    .poll(() => countPixels(page, clip, isKraftPixel))
    .toBe(clip.width * clip.height);

  await getButton(page, 'Close').click();
  await getButton(page, 'Text view').click();
  await expect(getButton(page, 'Map view')).toBeVisible();
  expect(
    await countPixels(page, { ...clip, x: 600, y: 400 }, isKraftPixel),
  ).toBe(clip.width * clip.height);
});

test('a swipe down on its title closes a sheet @phone', async ({ page }) => {
  const title = page
    .getByRole('dialog')
    .getByRole('heading', { name: 'Style' });
  await title.tap({ trial: true });
  const { x, y } = await title.boundingBox();

  await dragPointer(
    page,
    { x: x + 100, y: y + 10 },
    { x: x + 100, y: y + 200 },
  );

  await expect(title).toBeHidden();
});
