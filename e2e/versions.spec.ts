import {
  chooseMenuItem,
  chooseSelectionItem,
  countPixels,
  expectOutline,
  getElementBox,
  getNode,
  getNodeCenter,
  selectNode,
  tapButton,
  waitForCanvas,
} from './support/canvas';
import { openSeededMap } from './support/openSeededMap';
import { dragPointer, tapPoint } from './support/pointer';
import { expect, test } from './support/test';

const NOTATION = 'Trip(Pack Food(Tea Rice))';
const OUTLINE = ['Trip', '  Pack', '  Food', '    Tea', '    Rice'];

const isMarkPixel = (red, green, blue) => red > 170 && green + blue < 190;

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('restores a subtree that was cut just before a reload @responsive', async ({
  page,
}) => {
  page.on('dialog', dialog => dialog.accept());
  await openSeededMap(page, NOTATION);
  await selectNode(page, 'Food');
  await chooseSelectionItem(page, 'Cut');
  await page.reload();
  await expectOutline(page, ['Trip', '  Pack']);

  await chooseMenuItem(page, 'History');
  await expect(
    page.getByRole('radio', { name: '3 branches removed' }),
  ).toBeChecked();
  await expectOutline(page, OUTLINE);
  const node = getNode(page, 'Tea');
  await expect(node).toHaveAccessibleDescription('No longer in the map');
  await expect
    .poll(async () => {
      const { x, y, height } = await getElementBox(page, node);
      return countPixels(page, { x: x - 6, y, width: 6, height }, isMarkPixel);
    })
    .toBeGreaterThan(0);

  const rootCenter = await getNodeCenter(page, 'Trip');
  const { x, y } = await getNodeCenter(page, 'Tea');
  await dragPointer(page, { x, y }, { x, y: y + 60 });
  expect((await getNodeCenter(page, 'Trip')).y).toBeGreaterThan(
    rootCenter.y + 40,
  );

  await tapButton(page, 'Restore this version');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expectOutline(page, OUTLINE);
  await page.keyboard.press('Control+z');
  await expectOutline(page, ['Trip', '  Pack']);
});

test('copies a subtree and a whole map out of a version', async ({ page }) => {
  await openSeededMap(page, NOTATION);
  await chooseMenuItem(page, 'History');
  await tapButton(page, 'Back to the map');
  await selectNode(page, 'Food');
  await chooseSelectionItem(page, 'Cut');

  await chooseMenuItem(page, 'History');
  await tapPoint(page, await getNodeCenter(page, 'Tea'));
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Delete');
  await tapButton(page, 'Copy branch');
  await expect(page.getByText('Branch copied')).toBeVisible();
  await page.keyboard.press('Escape');
  await selectNode(page, 'Pack');
  await page.keyboard.press('Control+v');
  await expectOutline(page, ['Trip', '  Pack', '    Rice']);

  await chooseMenuItem(page, 'History');
  await tapButton(page, 'Open as a copy');
  await expect(page).toHaveTitle(/Trip \(copy from /);
  await waitForCanvas(page);
  await expectOutline(page, OUTLINE);
  await page.goBack();
  await expectOutline(page, ['Trip', '  Pack', '    Rice']);
});
