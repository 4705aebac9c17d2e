import { DATABASE_NAME } from '@shared/services/storage/databaseName';

import {
  addNode,
  chooseSelectionItem,
  expectOutline,
  getNode,
  selectNode,
  submitText,
  tapButton,
  waitForCanvas,
} from './support/canvas';
import { createOutline, getButton, getHeading } from './support/library';
import { seedMaps } from './support/seed';
import { expect, test } from './support/test';

const getTopBar = page => page.locator('[aria-label="Top bar"]');

/** Keeps a write transaction open, which blocks reads. The returned function ends it. */
async function lockStorage(page) {
  const lock = await page.evaluateHandle(async databaseName => {
    const request = indexedDB.open(databaseName);
    await new Promise(resolve => (request.onsuccess = resolve));
    const [storeName] = request.result.objectStoreNames;
    const transaction = request.result.transaction(storeName, 'readwrite');
    const repeatRequest = () => {
      transaction.objectStore(storeName).count().onsuccess = repeatRequest;
    };
    repeatRequest();
    return transaction;
  }, DATABASE_NAME);
  return () => lock.evaluate(transaction => transaction.abort());
}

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

test('a new map takes text after a jump in the history from a linked map to the list', async ({
  page,
}) => {
  const listEntryKey = await page.evaluate(() => navigation.currentEntry.key);
  await getButton(page, 'Trip').click();
  await selectNode(page, 'Food');
  await chooseSelectionItem(page, 'New map from branch');
  await expect(getHeading(page, 'Food')).toBeVisible();

  await page.evaluate(key => void navigation.traverseTo(key), listEntryKey);
  await expect(getButton(page, 'New map')).toBeVisible();
  await expect(getTopBar(page)).toBeAttached();
  await getButton(page, 'New map').click();

  await submitText(page, 'Plan');
  await expectOutline(page, ['Plan']);
});

test('the editor runs no shortcut and shows no map title while its map loads', async ({
  page,
}) => {
  const unlockStorage = await lockStorage(page);
  await getButton(page, 'Trip').click();
  await expect(page.getByRole('progressbar')).toBeVisible();

  await page.keyboard.press('Control+k');
  await expect(page).not.toHaveTitle(/Untitled/);
  await unlockStorage();

  await expectOutline(page, ['Trip', '  Food']);
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.keyboard.press('Control+k');
  await expect(page.getByRole('dialog')).toBeVisible();
});

test('the first map reuses the canvases that the list reserved @responsive', async ({
  page,
}) => {
  await page.addInitScript(() => {
    window.reservedCanvases = new Set();
    new MutationObserver(() =>
      document
        .querySelectorAll('body > canvas')
        .forEach(canvas => window.reservedCanvases.add(canvas)),
    ).observe(document, { subtree: true, childList: true });
  });
  await page.reload();
  await page.waitForFunction(
    () =>
      window.reservedCanvases.size > 0 &&
      !document.querySelector('body > canvas'),
  );

  await getButton(page, 'Trip').click();
  await waitForCanvas(page);

  const reuseFlags = await page
    .getByTestId('scene-view')
    .locator('canvas')
    .evaluateAll(canvases =>
      canvases.map(canvas => window.reservedCanvases.has(canvas)),
    );
  expect(reuseFlags).toContain(true);
  await expect(page.locator('body > canvas')).toHaveCount(0);
});

test('a reserved canvas is never the target of a pointer', async ({ page }) => {
  await page.addInitScript(() =>
    new MutationObserver(() => {
      const canvas = document.querySelector('body > canvas');
      if (canvas) {
        const { x, y } = canvas.getBoundingClientRect();
        window.targetTagName = document.elementFromPoint(x, y).tagName;
      }
    }).observe(document, { subtree: true, childList: true }),
  );

  await page.reload();

  const tagName = await page.waitForFunction(() => window.targetTagName);
  expect(await tagName.jsonValue()).not.toBe('CANVAS');
});

test('a failed reservation reports no error and leaves no canvas in the body', async ({
  page,
}) => {
  await page.addInitScript(() => {
    const { createImageBitmap } = window;
    window.bitmapCount = 0;
    window.createImageBitmap = (...parameters) =>
      ++window.bitmapCount === 2
        ? Promise.reject(new Error('out of memory'))
        : createImageBitmap(...parameters);
  });
  await page.reload();
  await page.waitForFunction(() => window.bitmapCount >= 2);

  await getButton(page, 'Trip').click();

  await waitForCanvas(page);
  await expect(page.locator('body > canvas')).toHaveCount(0);
});
