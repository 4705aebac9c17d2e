import {
  chooseMenuItem,
  countPixels,
  expectOutline,
  getElementBox,
  getNode,
  isInkPixel,
  panNodeTo,
  pressKeys,
  selectNode,
  tapButton,
  waitForCanvas,
} from '../support/canvas';
import { createOutline, getButton } from '../support/library';
import { openSeededMap } from '../support/openSeededMap';
import { seedMaps } from '../support/seed';
import { expect, test } from '../support/test';

const OUTLINE =
  'Trip(Food(Ramen(Miso Salt) Sushi(Tuna Eel Egg) Tea(Green Black)) Stay(Hotel Inn) Sights(Zoo Park Tower Castle Shrine))';

// A change of most tiles then exceeds what the main thread rasterizes.
test.use({ deviceScaleFactor: 4, viewport: { width: 900, height: 640 } });

/** Holds the messages to workers while `selector` matches. The returned function delivers them. */
async function suspendWorkers(page, selector = 'body') {
  const resume = await page.evaluateHandle(activeSelector => {
    const { postMessage } = Worker.prototype;
    const calls = [];
    Worker.prototype.postMessage = function (...parameters) {
      const sendMessage = () => postMessage.apply(this, parameters);
      if (document.querySelector(activeSelector)) {
        calls.push(sendMessage);
      } else {
        sendMessage();
      }
    };
    return () => {
      Worker.prototype.postMessage = postMessage;
      calls.forEach(call => call());
    };
  }, selector);
  return () => resume.evaluate(resumeWorkers => resumeWorkers());
}

const getView = page => page.getByTestId('scene-view');

/** Waits until the tiles around the window are rasterized too. */
async function waitForPrefetch(page) {
  let tileCount;
  await expect(async () => {
    const previousCount = tileCount;
    tileCount = await getView(page).locator('canvas').count();
    expect(tileCount).toBe(previousCount);
  }).toPass({ intervals: [1500] });
}

test('a pan and a zoom move the tiles without the worker', async ({ page }) => {
  await openSeededMap(page, OUTLINE);
  await waitForPrefetch(page);
  const initialBox = await getElementBox(page, getNode(page, 'Trip'));
  const resumeWorkers = await suspendWorkers(page);

  await page.mouse.move(100, 500);
  await page.mouse.wheel(0, 600);
  await pressKeys(page, 'Control+-');

  await expect(async () => {
    const box = await getNode(page, 'Trip').boundingBox();
    expect(box.y).toBeLessThan(initialBox.y - 100);
    expect(box.width).toBeLessThan(initialBox.width * 0.9);
    expect(await countPixels(page, box, isInkPixel)).toBeGreaterThan(
      box.width * box.height * 0.4,
    );
  }).toPass({ timeout: 20_000 });
  await expect(getView(page)).toHaveAttribute('aria-busy', 'true');
  await resumeWorkers();
  await expect(getView(page)).toHaveAttribute('aria-busy', 'false');
});

test('a pan frees its tiles without a layout for each @phone', async ({
  page,
  context,
}) => {
  await openSeededMap(page, OUTLINE);
  await waitForPrefetch(page);
  const tileCount = await getView(page).locator('canvas').count();
  const session = await context.newCDPSession(page);
  await session.send('Performance.enable');

  await panNodeTo(page, 'Trip', { x: 0, y: -2000 });

  const { metrics } = await session.send('Performance.getMetrics');
  const layoutCount = metrics.find(({ name }) => name === 'LayoutCount').value;
  expect(layoutCount).toBeLessThan(tileCount / 2);
});

test('a typed label stays on screen while the next edit waits for the worker', async ({
  page,
}) => {
  await openSeededMap(page, OUTLINE);
  await selectNode(page, 'Food');
  await page.keyboard.type('Noodles');
  await waitForCanvas(page);
  await waitForPrefetch(page);
  const box = await getElementBox(page, getNode(page, 'Noodles'));
  const typedPixelCount = await countPixels(page, box, isInkPixel);
  const resumeWorkers = await suspendWorkers(page);

  await page.keyboard.press('Tab');

  await expect(getView(page)).toHaveAttribute('aria-busy', 'true');
  expect(await countPixels(page, box, isInkPixel)).toBeGreaterThan(
    typedPixelCount / 2,
  );
  await resumeWorkers();
  await expect(getView(page)).toHaveAttribute('aria-busy', 'false');
});

test('a button that is pressed before the first tiles leaves the keys to the map', async ({
  page,
}) => {
  await seedMaps(page, [{ root: createOutline('Trip') }]);
  await page.goto('/');
  await getButton(page, 'Trip').click();
  await waitForCanvas(page);
  await page.goBack();
  const resumeWorkers = await suspendWorkers(page);
  await getButton(page, 'Trip').click();
  await expect(getView(page)).toHaveAttribute('aria-busy', 'true');

  await chooseMenuItem(page, 'Fit');
  await pressKeys(page, 'ArrowRight Tab S e a Enter');

  await resumeWorkers();
  await expectOutline(page, ['Trip', '  Sea']);
});

test('a pan shows no covered label from a tile that was prefetched before Study', async ({
  page,
}) => {
  const label = 'Endoplasmic';
  await openSeededMap(page, `Cell(Parts(${label}))`);
  const { width } = await getElementBox(page, getNode(page, label));

  // A label stays in a prefetched tile only at some offsets from the grid.
  for (const offset of [10, 70]) {
    await panNodeTo(page, label, { x: 900 + width / 2 + offset, y: 320 });
    await waitForPrefetch(page);
    const resumePrefetch = await suspendWorkers(
      page,
      '[data-testid="scene-view"][aria-busy="false"]',
    );
    await chooseMenuItem(page, 'Study mode');
    await waitForCanvas(page);
    const resumeWorkers = await suspendWorkers(page);

    await page.mouse.move(100, 320);
    await page.mouse.wheel(1200, 0);

    const node = getNode(page, 'Covered branch');
    await expect(node).toBeInViewport({ ratio: 0.99 });
    const box = await node.boundingBox();
    expect(
      await countPixels(page, { ...box, height: box.height - 8 }, isInkPixel),
    ).toBe(0);
    await resumeWorkers();
    await resumePrefetch();
    await tapButton(page, 'Done');
  }
});

test('the main thread draws the map after the worker has failed', async ({
  page,
  pageErrors,
}) => {
  await openSeededMap(page, OUTLINE);
  await waitForPrefetch(page);
  await page.workers()[0].evaluate(() => {
    self.createImageBitmap = () => Promise.reject(new Error('out of memory'));
  });

  await page.setViewportSize({ width: 1400, height: 640 });

  await expect.poll(() => pageErrors.join()).toContain('out of memory');
  pageErrors.length = 0;
  await expect(getView(page)).toHaveAttribute('aria-busy', 'false');
  const box = await getElementBox(page, getNode(page, 'Trip'));
  expect(await countPixels(page, box, isInkPixel)).toBeGreaterThan(
    box.width * box.height * 0.4,
  );
});
