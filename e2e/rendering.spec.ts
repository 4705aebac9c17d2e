import {
  getElementBox,
  getNode,
  getTextEditor,
  selectNode,
  waitForCanvas,
} from './support/canvas';
import { rasterizeImage } from './support/images';
import { createOutline } from './support/library';
import { seedMaps } from './support/seed';
import { expect, test } from './support/test';

const INK_THRESHOLD = 130;
const EDGE_THRESHOLD = 60;
const NEIGHBOUR_OFFSETS = [-2, -1, 0, 1, 2];

test.use({ deviceScaleFactor: 2, viewport: { width: 900, height: 600 } });

async function captureImage(page, clip) {
  return rasterizeImage(page, {
    name: 'screenshot.png',
    content: await page.screenshot({ clip }),
  });
}

/** Returns the fraction of ink in `first` that is over one CSS pixel from any in `second`. */
function getUnmatchedRatio(first, second) {
  const inkIndexes = [...first.ink.keys()].filter(
    index => first.ink[index] > INK_THRESHOLD,
  );
  const unmatchedIndexes = inkIndexes.filter(index =>
    NEIGHBOUR_OFFSETS.every(dy =>
      NEIGHBOUR_OFFSETS.every(
        dx => !(second.ink[index + dy * first.width + dx] > EDGE_THRESHOLD),
      ),
    ),
  );
  return inkIndexes.length > 50
    ? unmatchedIndexes.length / inkIndexes.length
    : 1;
}

test('the canvas and the editor draw the same glyphs in every script', async ({
  page,
}) => {
  const texts = ['Walking shoes', '東京 서울', 'Привет 👩🏽‍🔬', 'خطة (2027) v2!'];
  const [mapId] = await seedMaps(page, [
    { root: createOutline('Text', [createOutline('Scripts', texts)]) },
  ]);
  await page.goto(`/?screen=map&mapId=${mapId}`);
  await waitForCanvas(page);

  // A major label is bold, coloured and spaced.
  for (const text of ['Scripts', ...texts]) {
    await selectNode(page, text);
    // Fallback fonts load on demand, so the comparison repeats until they have.
    await expect(async () => {
      const box = await getElementBox(page, getNode(page, text));
      const clip = { ...box, height: box.height * 0.75 };
      const canvasImage = await captureImage(page, clip);
      await page.keyboard.press('F2');
      await getTextEditor(page).press('End');
      const editorImage = await captureImage(page, clip);
      await page.keyboard.press('Enter');
      expect(getUnmatchedRatio(canvasImage, editorImage), text).toBeLessThan(
        0.03,
      );
      expect(getUnmatchedRatio(editorImage, canvasImage), text).toBeLessThan(
        0.03,
      );
    }).toPass();
  }
});

test('a map downloads only the fonts that its text needs', async ({ page }) => {
  const fontNames = new Set();
  page.on('request', request =>
    fontNames.add(/(\w+)_\d00\w+.*\.ttf/.exec(request.url())?.[1]),
  );
  const [mapId] = await seedMaps(page, [
    { root: createOutline('Plan', ['שלום']) },
  ]);
  await page.goto(`/?screen=map&mapId=${mapId}`);
  await waitForCanvas(page);

  await expect
    .poll(() => [...fontNames].filter(Boolean).sort())
    .toEqual(['NotoSansHebrew', 'PatrickHand']);
});
