import {
  getNode,
  getSelectionBar,
  selectNode,
  tapButton,
  waitForCanvas,
} from './support/canvas';
import {
  createOutline,
  deleteMap,
  getButton,
  getHeading,
} from './support/library';
import { openSeededMap } from './support/openSeededMap';
import { setStoreResponse } from './support/plus';
import { accessStorage, openRepository, seedMaps } from './support/seed';
import { expect, test } from './support/test';

function listOverflowingMenuItems(page) {
  return page
    .getByRole('menu')
    .locator('button')
    .evaluateAll(items =>
      items
        .filter(item => item.scrollWidth > item.clientWidth)
        .map(item => item.ariaLabel),
    );
}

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

test('a toast stays below the editor’s notices, and follows them @responsive', async ({
  page,
}) => {
  const [mapId] = await seedMaps(page, [{ root: createOutline('Trip') }]);
  const { storage, mapRepository } = await openRepository(
    await accessStorage(page),
  );
  await mapRepository.mapStore.updateMap(mapId, storedMap => {
    storedMap.awaitedUpload = { recordCount: 9, startTime: Date.now() };
  });
  await accessStorage(page, [...storage.values]);
  await page.goto(`/?screen=map&mapId=${mapId}`);
  await waitForCanvas(page);
  const { y, height } = await getButton(page, 'Stop waiting').boundingBox();
  const getToastTop = async () =>
    (await page.getByRole('alert').boundingBox()).y;

  await tapButton(page, 'Add');
  await expect.poll(getToastTop).toBeGreaterThan(y + height);

  await tapButton(page, 'Stop waiting');
  await expect.poll(getToastTop).toBeLessThan(y + height);
});

test('a card shows the whole descenders of its title @responsive', async ({
  page,
}) => {
  // The second line starts with the j at both sizes.
  const title = 'Geography homework jigsaws/journeying';
  await seedMaps(page, [{ root: createOutline(title) }]);
  await page.goto('/');
  const titleText = page.getByText(title);
  await titleText.waitFor();
  await page.evaluate(() => document.fonts.ready);
  const { x, y, width, height } = await titleText.boundingBox();
  const clip = { x: x - 4, y, width: width + 4, height: height + 4 };

  const clippedImage = await page.screenshot({ clip });
  await titleText.evaluate(({ style }) => (style.overflow = 'visible'));

  expect(clippedImage.equals(await page.screenshot({ clip }))).toBe(true);
});

test('the paywall’s links keep their positions during a restore', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/?screen=paywall');
  await page.getByRole('radio', { name: 'Lifetime' }).waitFor();
  await setStoreResponse(page, 'Delayed');
  const restoreLink = getButton(page, 'Restore purchases');
  await restoreLink.scrollIntoViewIfNeeded();
  const expectedBox = await getButton(page, 'Privacy').boundingBox();

  await restoreLink.click();

  await expect(page.getByRole('progressbar')).toBeVisible();
  expect(await getButton(page, 'Privacy').boundingBox()).toEqual(expectedBox);
});

test('a menu that scrolls gives the focus to its first item, and fits its shortcuts', async ({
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
  expect(await listOverflowingMenuItems(page)).toEqual([]);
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

    await expect(page.getByRole('menu')).toBeVisible();
    expect(await listOverflowingMenuItems(page)).toEqual([]);
  });

  test('the top bar shows a title of ten characters beside its buttons @phone', async ({
    page,
  }) => {
    const title = '夏の京都旅行の計画表';
    await openSeededMap(page, title);

    const overflow = await getHeading(page, title).evaluate(heading => ({
      x: heading.scrollWidth - heading.clientWidth,
      lineCount: Math.round(
        (heading.scrollHeight - heading.clientHeight) /
          parseFloat(getComputedStyle(heading).lineHeight),
      ),
    }));
    expect(overflow).toEqual({ x: 0, lineCount: 0 });
    for (const name of ['戻る', 'スタイル', '書き出し', 'その他']) {
      await expect(getButton(page, name)).toBeInViewport({ ratio: 1 });
    }
  });

  test('the example opens with its instructions on screen @phone', async ({
    page,
  }) => {
    await page.goto('/');
    await getButton(page, 'サンプルを開く').tap();

    await expect(getNode(page, 'ダブルタップで編集')).toBeInViewport({
      ratio: 0.99,
    });
  });
});
