/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import '../testing/setUpSkia';

import { MAP_FONTS } from '@abstract/records/constants';
import { MAX_NODE_TEXT_LENGTH } from '@abstract/records/limits';
import { createTestFontService } from '@shared/services/fonts/testing/createTestFontService';

import { createTestFontStore } from '../testing/createTestFontStore';
import { createTestTree, listFanNodes } from '../testing/createTestTree';
import { getScene } from './getScene';

const fonts = createTestFontService();
const { readFontFile } = fonts;
const fontStore = createTestFontStore(fonts);
const { computeWithFonts, getTextEngine, retryFailedFonts } = fontStore;
const style = { fontSize: 20, lineHeight: 25, maxWidth: 260 };

const shapeText = (text, font = 'patrickHand') =>
  computeWithFonts(() => getTextEngine(font).shapeText(text, style));
const measureText = (text, font = 'patrickHand') =>
  computeWithFonts(() => getTextEngine(font).measureText(text, style));

async function listGlyphs(text, font = 'patrickHand') {
  return (await shapeText(text, font))
    .flatMap(line => line.runs)
    .flatMap(({ fontId, glyphIds, coordinates }) =>
      glyphIds.map((glyphId, index) => ({
        fontId,
        glyphId,
        x: coordinates[2 * index],
      })),
    )
    .sort((first, second) => first.x - second.x);
}

const listGlyphIds = async text =>
  (await listGlyphs(text)).map(({ glyphId }) => glyphId);

describe('text engine', () => {
  it('lays out a map in a loaded typeface while its own is unavailable', async () => {
    await shapeText('Plan');
    const tree = createTestTree({ font: 'kalam', nodes: listFanNodes(1) });
    readFontFile.mockRejectedValueOnce(new Error('Network request failed'));
    expect(getScene(tree, fontStore).isProvisional).toBe(true);
    const { isProvisional, textEngine } = await computeWithFonts(() =>
      getScene(tree, fontStore),
    );
    expect([isProvisional, textEngine.font]).toEqual([false, 'patrickHand']);
    retryFailedFonts();
    expect(
      (await computeWithFonts(() => getScene(tree, fontStore))).textEngine.font,
    ).toBe('kalam');
  });

  it.each([
    ['東京', 'yomogi', 2],
    ['서울', 'nanumPenScript', 2],
    ['Привет', 'playpenSans', 6],
    ['👩🏽‍🔬', 'twemoji', 1],
    ['这', 'notoSansSc', 1],
    ['क्ष', 'notoSansDevanagari', 1],
    ['ক্ষ', 'notoSansBengali', 1],
    ['🇯🇵🏴󠁧󠁢󠁳󠁣󠁴󠁿🏳️‍🌈1️⃣❤️‍🔥👨‍👩‍👧', 'twemoji', 6],
    ['1\u20E3🏃\u200D♀', 'twemoji', 2],
    ['₂⁻⁴ₙ', 'patrickHand', 4],
  ])(
    'draws %s in %s with %d glyphs',
    async (text, expectedFontId, expectedCount) => {
      const glyphs = await listGlyphs(text);
      expect(
        glyphs.map(({ fontId, glyphId }) => glyphId > 0 && fontId),
      ).toEqual(Array(expectedCount).fill(expectedFontId));
    },
  );

  it('gives emoji the advance of format-1 maps', async () => {
    const expectedAdvance = (2600 / 2048) * 0.86 * style.fontSize;
    const [line] = await shapeText('📚✅❤️👩🏽‍🔬🇯🇵');
    expect(line.width).toBeCloseTo(5 * expectedAdvance, 0);
  });

  it('reorders and joins right-to-left text', async () => {
    const glyphs = await listGlyphs('خطة (2027) v2!');
    const expectedLatinIds = await listGlyphIds('!v2\t(2027)');
    expect(glyphs.slice(0, 10).map(({ glyphId }) => glyphId)).toEqual(
      expectedLatinIds,
    );
    expect(glyphs.at(-1).fontId).toBe('notoSansArabic');
    expect(await listGlyphIds('خطة')).not.toContain(
      (await listGlyphIds('ط'))[0],
    );
  });

  it('draws decomposed text like composed text', async () => {
    expect(await listGlyphIds('éが'.normalize('NFD'))).toEqual(
      await listGlyphIds('éが'),
    );
  });

  it.each(['', ' ', 'a\n', '\n\nb', '🙂\n', '\n🙂\n\nb', '\u200B'])(
    'measures one line per line of %j',
    async text => {
      expect((await measureText(text)).height).toBe(
        text.split('\n').length * style.lineHeight,
      );
    },
  );

  it.each(MAP_FONTS)(
    'fits shaped text in its measured box in %s',
    async font => {
      for (const text of [
        'AVATAR office',
        'W'.repeat(500),
        'Walking to the old temple '.repeat(19),
        '東京の旅。'.repeat(100),
        '🙂 smile '.repeat(50),
      ]) {
        const { width, height } = await measureText(text, font);
        const lines = await shapeText(text, font);
        const shapedWidth = Math.max(...lines.map(line => line.width));
        expect(lines.length * style.lineHeight).toBe(height);
        expect(shapedWidth).toBeLessThan(width + 7);
        expect(shapedWidth).toBeGreaterThan(width * 0.88);
      }
    },
  );
});

describe.each(MAP_FONTS)('words shaped together in %s', font => {
  const words = [
    'office',
    'AVATAR',
    'Wörter,',
    'Привет',
    '東京Tower',
    'a\u2BFFb',
    '1.',
  ];

  it('equal the words shaped as paragraphs', async () => {
    await shapeText(words.join(' '), font);
    for (const word of words) {
      // A carriage return selects the paragraph shaper.
      const expectedGlyphs = await listGlyphs(`\r${word}`, font);
      expect(await listGlyphs(word, font)).toEqual(
        expectedGlyphs.map(glyph => ({
          ...glyph,
          x: expect.closeTo(glyph.x, 0),
        })),
      );
    }
  });
});

it('shapes many long labels in lines whose glyph count fits in 16 bits', async () => {
  await shapeText('東京', 'yomogi');
  const { textShaper } = await import('../lib/renderers/skia/textShaper');
  const shapeWords = jest.spyOn(textShaper, 'shapeWords');
  const texts = Array.from({ length: 70 }, (_, index) =>
    String(index).padEnd(MAX_NODE_TEXT_LENGTH, '東京'),
  );

  getTextEngine('yomogi').prepareTexts(texts);

  const glyphCounts = shapeWords.mock.results.map(
    ({ value: words }) =>
      words.flatMap(word => word.runs).flatMap(run => run.glyphIds).length,
  );
  shapeWords.mockRestore();
  expect(Math.max(...glyphCounts)).toBeLessThan(2 ** 15);
  expect(glyphCounts.reduce((sum, count) => sum + count)).toBe(
    texts.join('').length,
  );
});
