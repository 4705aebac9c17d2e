import { getSelectionBar, selectNode } from './support/canvas';
import { createOutline, deleteMap, getButton } from './support/library';
import { openSeededMap } from './support/openSeededMap';
import { seedMaps } from './support/seed';
import { expect, test } from './support/test';

test('a toast stays below the header in every frame @responsive', async ({
  page,
}) => {
  await seedMaps(page, [{ root: createOutline('Trip') }]);
  await page.goto('/');
  const { y, height } = await getButton(page, 'Settings').boundingBox();

  const [minToastTop] = await Promise.all([
    page.evaluate(async () => {
      const tops = [];
      while (tops.length < 20) {
        await new Promise(requestAnimationFrame);
        const toast = document.querySelector('[role="alert"]');
        tops.push(...(toast ? [toast.getBoundingClientRect().top] : []));
      }
      return Math.min(...tops);
    }),
    deleteMap(page, 'Trip'),
  ]);

  expect(minToastTop).toBeGreaterThanOrEqual(y + height);
});

test('a menu that scrolls gives the focus to its first item', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 400 });
  await openSeededMap(page, 'Trip(Food)');
  await selectNode(page, 'Food');
  await getButton(getSelectionBar(page), 'More').click();

  const items = page.getByRole('menuitem', { disabled: false });
  await expect(items.first()).toBeFocused();
  await page.keyboard.press('ArrowDown');
  await expect(items.nth(1)).toBeFocused();
});

test.describe('in Japanese at 320 px', () => {
  test.use({ locale: 'ja-JP', viewport: { width: 320, height: 568 } });

  test('every label of the selection menu fits its item @phone', async ({
    page,
  }) => {
    await openSeededMap(page, 'Trip(Food)');
    await selectNode(page, 'Food');
    await getButton(
      page.getByRole('group', { name: '選択中' }),
      'その他',
    ).tap();

    const items = page.getByRole('menu').locator('button');
    await expect(items.first()).toBeVisible();
    expect(
      await items.evaluateAll(elements =>
        elements
          .filter(item => item.scrollWidth > item.clientWidth)
          .map(item => item.ariaLabel),
      ),
    ).toEqual([]);
  });
});
