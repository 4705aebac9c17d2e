import {
  addNode,
  expectOutline,
  getNode,
  tapButton,
  waitForCanvas,
} from './support/canvas';
import { createOutline, getButton, getHeading } from './support/library';
import { seedMaps } from './support/seed';
import { expect, test } from './support/test';

const getTopBar = page => page.locator('[aria-label="Top bar"]');

test.beforeEach(async ({ page }) => {
  await seedMaps(page, [
    { root: createOutline('Trip', ['Food']) },
    { root: createOutline('Garden', ['Roses']) },
  ]);
  await page.goto('/?screen=maps');
  await expect(getTopBar(page)).toBeAttached();
});

test('the preloaded editor takes no focus, key or history entry', async ({
  page,
}) => {
  await expect(getTopBar(page)).toBeHidden();
  await expect(page).toHaveTitle('Inksprig');

  const focusedNames = [];
  for (let index = 0; index < 20; index++) {
    await page.keyboard.press('Tab');
    focusedNames.push(
      await page.evaluate(() => document.activeElement.ariaLabel),
    );
  }
  expect(focusedNames).toContain('Actions for Trip');
  expect(focusedNames).not.toContain('Marker');

  await getButton(page, 'Trip').click();
  await waitForCanvas(page);
  await page.goBack();
  await expect(getTopBar(page)).toBeAttached();
  await expect(getTopBar(page)).toBeHidden();
  await page.goForward();
  await expectOutline(page, ['Trip', '  Food']);
});

test('each map opens in the preloaded bars, without the state of the last @responsive', async ({
  page,
}) => {
  for (const title of ['Trip', 'Garden']) {
    await expect(getTopBar(page)).toBeAttached();
    const topBar = await getTopBar(page).elementHandle();

    await getButton(page, title).click();
    await expect(getHeading(page, title)).toBeVisible();
    expect(await topBar.isVisible()).toBe(true);
    await expect(page).toHaveTitle(`${title} – Inksprig`);
    await expect(getButton(page, 'Undo')).toBeDisabled();
    await expect(getNode(page, title)).toBeInViewport();

    await addNode(page, title, 'Budget');
    await tapButton(page, 'Back');
    await expect(getButton(page, `Actions for ${title}`)).toBeVisible();
  }
});
