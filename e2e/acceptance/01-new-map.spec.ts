import {
  countPixels,
  expectOutline,
  getElementCenter,
  getNode,
  isInkPixel,
  tapButton,
} from '../support/canvas';
import { expect, test } from '../support/test';

test('acceptance check 1: a new map takes its root text with no sign-in @responsive', async ({
  page,
}) => {
  await page.goto('/');
  await tapButton(page, 'New map');
  await page.keyboard.type('Trip');
  await page.keyboard.press('Enter');

  await expectOutline(page, ['Trip']);
  const { x, y } = await getElementCenter(page, getNode(page, 'Trip'));
  const labelArea = { x: x - 30, y: y - 15, width: 60, height: 30 };
  await expect
    .poll(() => countPixels(page, labelArea, isInkPixel))
    .toBeGreaterThan(80);
  await expect(page.getByRole('heading', { name: 'Trip' })).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByText(/sign in/i)).toHaveCount(0);
});
