import { DAY_MS } from '@abstract/entitlement/constants';

import { createMap, tapButton, waitUntilSaved } from './support/canvas';
import { readPngSize } from './support/images';
import { getButton } from './support/library';
import { openSeededMap } from './support/openSeededMap';
import { expect, test } from './support/test';
import { downloadFile, exportMap, importFiles } from './support/transfer';

const WEEK_MS = 7 * DAY_MS;

test.use({
  userAgent:
    'Mozilla/5.0 (Macintosh) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.0 Safari/605.1.15',
});

const setStorageManager = (page, isPersistent) =>
  page.addInitScript(hasManager => {
    const grantRequest = async () => true;
    Object.defineProperty(navigator, 'storage', {
      configurable: true,
      value: hasManager
        ? { persist: grantRequest, persisted: grantRequest }
        : undefined,
    });
  }, isPersistent);

test('without navigator.storage, Safari stores maps and warns until they are safe', async ({
  page,
}) => {
  const warning = page.getByRole('status').filter({ hasText: 'seven days' });
  await setStorageManager(page, false);
  await page.goto('/');
  await expect(getButton(page, 'Import')).toBeVisible();
  await expect(warning).toBeHidden();
  await importFiles(page, [{ name: 'Trip.md', content: '# Trip' }]);
  await waitUntilSaved(page);
  await tapButton(page, 'Back');

  await getButton(warning, 'Keep your maps safe').click();
  const backupButton = page.getByRole('button', { name: 'Back up all maps' });
  await downloadFile(backupButton);
  await expect(backupButton).toContainText('Last backup: Just now');
  await tapButton(page, 'Close');
  await expect(warning).toBeHidden();

  await page.clock.setSystemTime(Date.now() + WEEK_MS);
  await page.reload();
  await expect(warning).toBeVisible();

  await setStorageManager(page, true);
  await page.reload();
  await createMap(page, 'Exam');
  await tapButton(page, 'Back');
  await expect(getButton(page, 'Exam')).toBeVisible();
  await expect(warning).toBeHidden();
});

test('Safari gets filtered tiles, an enabled Copy and a PNG within its canvas limit', async ({
  page,
  context,
}) => {
  await context.route('**/pngWorker*', async route => {
    const source = await (await route.fetch()).text();
    const limitCanvas = () => {
      const { prototype } = OffscreenCanvasRenderingContext2D;
      const { fillRect } = prototype;
      prototype.fillRect = function (...args) {
        if (this.canvas.width * this.canvas.height <= 4096 ** 2) {
          fillRect.apply(this, args);
        }
      };
    };
    await route.fulfill({
      contentType: 'text/javascript',
      body: `(${limitCanvas})();${source}`,
    });
  });
  await openSeededMap(page, { nodeCount: 200 });

  await expect(
    page.getByTestId('scene-view').locator('canvas').first(),
  ).toHaveCSS('image-rendering', 'auto');
  expect(
    await page.evaluate(() =>
      ['beforecopy', 'beforecut'].map(type => {
        const event = new Event(type, { bubbles: true, cancelable: true });
        document.activeElement.dispatchEvent(event);
        return event.defaultPrevented;
      }),
    ),
  ).toEqual([true, true]);

  const { width, height } = readPngSize(await exportMap(page, 'PNG'));
  expect(width * height).toBeGreaterThan(15_000_000);
  expect(width * height).toBeLessThanOrEqual(16_000_000);
  await expect(page.getByRole('alert')).toContainText('the scale is lowered');
});
