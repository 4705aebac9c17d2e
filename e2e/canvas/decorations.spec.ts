import {
  addSticker,
  countPixels,
  getElementBox,
  getElementCenter,
  getNodeCenter,
  isInkPixel,
  submitText,
  tapButton,
  tapNode,
  waitUntilSaved,
} from '../support/canvas';
import { listDifferentPixels, rasterizeImage } from '../support/images';
import { openSeededMap } from '../support/openSeededMap';
import {
  dispatchTouch,
  dragPointer,
  offsetPoint,
  tapControl,
  tapPoint,
} from '../support/pointer';
import { readStoredMaps } from '../support/seed';
import { drawWithStylus } from '../support/stylus';
import { expect, test } from '../support/test';
import { exportMap, openExportSheet } from '../support/transfer';

const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true });

async function readStoredRecords(page, collection) {
  const [document] = await readStoredMaps(page);
  return [...document[collection].values()];
}

test('a stylus draws with pressure beside a palm, and a finger then pans @phone', async ({
  page,
}) => {
  const strokes = getButton(page, 'Pen stroke');
  const createLine = (y, pressure) =>
    [60, 110, 160].map(x => ({ x, y, pressure }));
  const countInkPixels = y =>
    countPixels(page, { x: 50, y: y - 10, width: 120, height: 20 }, isInkPixel);
  await openSeededMap(page, 'Plan(A)');
  await tapButton(page, 'Highlighter');
  await tapControl(page, 'radio', 'Pen');
  await tapControl(page, 'radio', 'Thick');
  const origin = await getNodeCenter(page, 'Plan');

  await drawWithStylus(page, createLine(140, 0.1), async () => {
    await dispatchTouch(page, 'touchStart', [{ x: 300, y: 250 }]);
    await dispatchTouch(page, 'touchMove', [{ x: 300, y: 330 }]);
    await dispatchTouch(page, 'touchCancel');
  });
  await dispatchTouch(page, 'touchStart', [{ x: 300, y: 250 }]);
  await drawWithStylus(page, createLine(160, 0.9), () =>
    dispatchTouch(page, 'touchMove', [{ x: 220, y: 250 }]),
  );
  await dispatchTouch(page, 'touchEnd');

  await expect(strokes).toHaveCount(2);
  expect(await getNodeCenter(page, 'Plan')).toEqual(origin);
  await expect.poll(() => countInkPixels(140)).toBeGreaterThan(150);
  await expect
    .poll(() => countInkPixels(160))
    .toBeGreaterThan(1.8 * (await countInkPixels(140)));

  await dragPointer(page, { x: 300, y: 200 }, { x: 300, y: 260 }, async () =>
    expect((await getNodeCenter(page, 'Plan')).y).toBeCloseTo(origin.y + 60, 0),
  );
  await tapControl(page, 'switch', 'Draw with finger');
  const center = await getElementCenter(page, strokes.first());
  await dragPointer(page, center, offsetPoint(center, 0, 60));
  await expect(strokes).toHaveCount(3);

  await tapButton(page, 'Close');
  await tapPoint(page, await getElementCenter(page, strokes.first()));
  await tapControl(page, 'radio', 'Red');
  await expect
    .poll(() => readStoredRecords(page, 'decorations'))
    .toMatchObject(Array(3).fill({ color: 'red', strokeWidth: 6 }));
});

test('handles reshape a sticker and an arrow, which a restart and both images keep @responsive', async ({
  page,
}) => {
  const sticker = getButton(page, 'Sticker: Flag');
  const arrow = getButton(page, 'Arrow from A to C: then');
  const dragHandle = async (name, x, y) => {
    const start = await getElementCenter(page, getButton(page, name));
    await dragPointer(page, start, offsetPoint(start, x, y));
  };
  await openSeededMap(page, 'R(A B C)');

  await addSticker(
    page,
    'Star',
    offsetPoint(await getNodeCenter(page, 'R'), 0, 150),
  );
  await tapButton(page, 'Close');
  await dragHandle('Resize', 24, 24);
  await dragHandle('Rotate', -20, -50);
  await tapButton(page, 'Change sticker');
  await tapControl(page, 'radio', 'Flag');
  await tapButton(page, 'Arrow');
  await tapNode(page, 'A');
  await tapNode(page, 'B');
  await submitText(page, 'then');
  await dragPointer(
    page,
    await getElementCenter(page, getButton(page, 'Arrow end')),
    await getNodeCenter(page, 'C'),
  );
  const middle = await getElementCenter(page, arrow);
  await dragHandle('Bend', -30, -120);

  expect((await getElementCenter(page, arrow)).y).toBeCloseTo(
    middle.y - 120,
    -0.5,
  );
  await waitUntilSaved(page);
  await page.reload();
  expect((await getElementBox(page, sticker)).width).toBeGreaterThan(70);
  expect(await readStoredRecords(page, 'decorations')).toMatchObject([
    { rotation: expect.closeTo(40, -1.5) },
  ]);
  expect(await readStoredRecords(page, 'relations')).toMatchObject([
    { controlOffsetY: expect.closeTo(-130, -2) },
  ]);
  await (
    await openExportSheet(page)
  )
    .getByRole('radio', { name: '1×' })
    .click();
  const png = await rasterizeImage(page, await exportMap(page, 'PNG'));
  const svg = await rasterizeImage(page, await exportMap(page, 'SVG'));
  expect(listDifferentPixels(png, svg, 150).length).toBeLessThan(20);
});
