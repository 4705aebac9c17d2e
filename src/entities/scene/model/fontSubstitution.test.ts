/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import '../testing/setUpSkia';

import { createTestFontService } from '@shared/services/fonts/testing/createTestFontService';
import { createFakeNetwork } from '@shared/services/network/testing/createFakeNetwork';

import { createTestFontStore } from '../testing/createTestFontStore';
import { computeArea, rasterizeText } from '../testing/rasterizeText';

const TEXT = '新幹線';
const STYLE = { fontSize: 20, lineHeight: 25, maxWidth: 260 };
/** Each glyph is a square of 10 by 10 pixels. */
const systemFont = {
  createGlyph: text => ({
    text,
    advance: 1,
    getLayers: () => [{ pathData: 'M0 0V-250H250V0z', color: '#0000ff' }],
  }),
};

function createOfflineStore(cachedFontIds) {
  const network = createFakeNetwork(false);
  let isOnline;
  network.subscribe(value => (isOnline = value));
  const fonts = createTestFontService(
    fontId => isOnline || cachedFontIds.includes(fontId),
    systemFont,
  );
  return { fonts, network, fontStore: createTestFontStore(fonts, network) };
}

const waitForChange = fontStore =>
  new Promise(resolve => {
    const unsubscribe = fontStore.subscribe(() => resolve(unsubscribe()));
  });

async function countSystemGlyphs(fontStore, text) {
  const pixels = await rasterizeText(fontStore, text);
  return Math.round(
    computeArea(pixels.filter(({ color }) => color === '0000ff')) / 100,
  );
}

it('draws with a cached typeface when the fallback font is unavailable', async () => {
  const { fontStore } = createOfflineStore(['patrickHand', 'zenKurenaido']);
  const pixels = await rasterizeText(fontStore, TEXT);
  const expectedPixels = await rasterizeText(fontStore, TEXT, 'zenKurenaido');

  expect(pixels.length).toBeGreaterThan(500);
  expect(pixels.length / expectedPixels.length).toBeCloseTo(1, 1);
});

it.each([
  [['patrickHand'], `To ${TEXT}\u3000`, 3],
  [['patrickHand'], `${TEXT}\n𠮷`, 4],
  [['patrickHand'], 'ಕನ್ನಡ خطة', 2],
  [[], 'خطة (2027)', 1],
  [[], `To ${TEXT}`, 5],
  [[], 'Map\n𠮷 خطة', 5],
])(
  'with only %j cached draws %j with %d system glyphs',
  async (cachedFontIds, text, expectedCount) => {
    const { fontStore } = createOfflineStore(cachedFontIds);
    expect(await countSystemGlyphs(fontStore, text)).toBe(expectedCount);
  },
);

it('keeps the substitute during a retry, then loads only the right font', async () => {
  const { fontStore, fonts, network } = createOfflineStore(['patrickHand']);
  await rasterizeText(fontStore, TEXT);
  const substituteEngine = fontStore.getTextEngine('patrickHand');
  const change = waitForChange(fontStore);
  fonts.readFontFile.mockClear();

  network.setOnline(true);
  expect(fontStore.getTextEngine('patrickHand')).toBe(substituteEngine);
  await change;

  expect(await rasterizeText(fontStore, TEXT)).toEqual(
    await rasterizeText(createTestFontStore(), TEXT),
  );
  expect(fonts.readFontFile.mock.calls).toEqual([['yomogi']]);
  expect(fontStore.hasFailedFonts()).toBe(false);
});

it('substitutes a font whose download is slow, without starting another', async () => {
  let finishDownload;
  const download = new Promise(resolve => (finishDownload = resolve));
  const fonts = createTestFontService(
    fontId => fontId !== 'yomogi' || download,
    systemFont,
  );
  const fontStore = createTestFontStore(fonts);
  const shapeLine = () =>
    fontStore.getTextEngine('patrickHand').shapeText(TEXT, STYLE)[0];
  await rasterizeText(fontStore, 'Plan');

  expect(shapeLine().pathGlyphs).toHaveLength(0);
  await waitForChange(fontStore);
  expect(shapeLine().pathGlyphs).toHaveLength(3);
  finishDownload(true);

  expect(await countSystemGlyphs(fontStore, TEXT)).toBe(0);
  expect(fonts.readFontFile).toHaveBeenCalledTimes(2);
});
