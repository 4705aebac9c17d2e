import { countPixels, waitForCanvas } from './support/canvas';
import { getButton } from './support/library';
import { expect, test } from './support/test';

test.use({ colorScheme: 'dark' });

test('the interface follows the system theme, and the paper stays light', async ({
  page,
}) => {
  const countDarkCornerPixels = () =>
    countPixels(page, { x: 0, y: 0, width: 4, height: 4 }, red => red < 60);
  await page.goto('/');
  await expect(page.getByRole('main')).toHaveCSS(
    'background-color',
    'rgb(23, 27, 35)',
  );
  expect(await countDarkCornerPixels()).toBe(16);

  await getButton(page, 'Open an example').click();
  await waitForCanvas(page);
  expect(await countDarkCornerPixels()).toBe(0);
  await expect(getButton(page, 'Add')).toHaveCSS(
    'background-color',
    'rgb(241, 237, 226)',
  );

  await page.emulateMedia({ colorScheme: 'light' });
  await expect(getButton(page, 'Add')).toHaveCSS(
    'background-color',
    'rgb(38, 48, 63)',
  );
});
