import {
  expectOutline,
  getTextEditor,
  pressKeys,
  tapButton,
  waitForCanvas,
} from './support/canvas';
import { expect, test } from './support/test';

test('topics show and can be edited until CanvasKit arrives, and the caret stays @responsive', async ({
  page,
}) => {
  let releaseDownload;
  const downloadGate = new Promise(resolve => (releaseDownload = resolve));
  await page.route(/\.wasm$/, async route => {
    await downloadGate;
    await route.continue();
  });
  const plainMap = page.getByTestId('plain-map');
  const progressBar = page.getByRole('progressbar', { name: 'hand-drawn' });
  await page.goto('/');
  await tapButton(page, 'New map');
  await pressKeys(page, 'T r i p Tab V s a Enter Enter F o o d Enter');

  await expect(plainMap).toHaveText('TripVsaFood');
  await expect(progressBar).toBeVisible();

  // The gesture surface covers the label.
  await page.getByRole('tree').waitFor({ state: 'attached' });
  await plainMap.getByText('Vsa').dblclick({ force: true });
  await expect(getTextEditor(page)).toHaveValue('Vsa');
  await pressKeys(page, 'Home ArrowRight');
  releaseDownload();
  await waitForCanvas(page);
  await pressKeys(page, 'i Enter');

  await expect(plainMap).not.toBeAttached();
  await expect(progressBar).not.toBeAttached();
  await expectOutline(page, ['Trip', '  Visa', '  Food']);
});

test('the input and the fill hold every line of a long topic before CanvasKit arrives', async ({
  page,
}) => {
  await page.route(/\.wasm$/, () => {});
  await page.goto('/');
  await tapButton(page, 'New map');
  await getTextEditor(page).fill('Summer trip to Kyoto and Nara');
  await page.evaluate(() => document.fonts.ready);

  await expect
    .poll(() =>
      getTextEditor(page).evaluate(
        input =>
          (input.scrollHeight - input.clientHeight) /
          parseFloat(getComputedStyle(input).lineHeight),
      ),
    )
    .toBeLessThan(0.5);

  await pressKeys(page, 'Enter');
  const label = page.getByTestId('plain-map').getByText('Summer trip');
  const textBox = await label.boundingBox();
  const fillBox = await label.locator('../..').boundingBox();
  const topPadding = textBox.y - fillBox.y;
  expect(topPadding).toBeGreaterThan(0);
  expect(fillBox.height - textBox.height).toBeCloseTo(2 * topPadding, -1);
});
