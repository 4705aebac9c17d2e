/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import '../testing/setUpSkia';

import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { MAP_FONTS } from '@abstract/records/constants';
import { createTestFontService } from '@shared/services/fonts/testing/createTestFontService';

import { createTestFontStore } from '../testing/createTestFontStore';
import { computeArea, rasterizeText } from '../testing/rasterizeText';

const UNCOVERED_CHARACTER = '𓀀';
const COVERED_GRAPHEMES = [
  '\u20E3',
  ...splitGraphemes(
    '₀₂₉₊₋₌₍ₓₙᵢᵦ⁰¹⁴⁹⁺⁻⁼⁾ⁿᵀᶿ∈∉ℝℏ∀∮⊗⟨⨁𝔽𝑥x⃗x̄⇌↦→⟶☐☑☒✓✗★⌘♞⅓Ⅻ⑳⠿ɔːʒἄӿ' +
      'বাংதமிతెಕമગુਪසිខ្មែລမြქՀአกאبक한这東',
  ),
];

const fontStore = createTestFontStore();
const listColors = pixels => [
  ...new Set(
    pixels.filter(({ alpha }) => alpha === 1).map(({ color }) => color),
  ),
];
const listRows = pixels => pixels.map(({ y }) => y);

describe.each(MAP_FONTS)('in %s', font => {
  const rasterize = text => rasterizeText(fontStore, text, font);

  it('draws each covered grapheme with pixels of its own', async () => {
    const graphemesByImage = new Map([['[]', 'blank']]);
    for (const grapheme of [UNCOVERED_CHARACTER, ...COVERED_GRAPHEMES]) {
      const image = JSON.stringify(await rasterize(grapheme));
      expect([grapheme, graphemesByImage.get(image)]).toEqual([
        grapheme,
        undefined,
      ]);
      graphemesByImage.set(image, grapheme);
    }
  });

  it('draws one box for each uncovered character or mark', async () => {
    const measureArea = async text => computeArea(await rasterize(text));
    const boxArea = await measureArea(UNCOVERED_CHARACTER);
    const letterArea = await measureArea('o');

    expect(boxArea).toBeGreaterThan(150);
    for (const text of ['o𓀀\uE000', 'oཀཁ', 'o\u0F35\u0F37']) {
      expect(((await measureArea(text)) - letterArea) / boxArea).toBeCloseTo(
        2,
        0.5,
      );
    }
  });

  it('raises a superscript and lowers a subscript, at a legible size', async () => {
    const rows = listRows(await rasterize('2'));
    const raisedRows = listRows(await rasterize('²'));
    const loweredRows = listRows(await rasterize('₂'));
    // A zero-width space selects the paragraph shaper.
    const combinedRows = listRows(await rasterize('₂²\u200B'));

    expect(raisedRows[0]).toBeLessThan(rows[0]);
    expect(loweredRows.at(-1)).toBeGreaterThan(rows.at(-1) + 4);
    expect(loweredRows.length).toBeGreaterThan(rows.length / 2);
    expect(combinedRows[0]).toBeCloseTo(raisedRows[0], -0.5);
    expect(combinedRows.at(-1)).toBeCloseTo(loweredRows.at(-1), -0.5);
  });

  it('draws emoji in colour, and text symbols in the colour of the text', async () => {
    for (const [text, expectedColor] of [
      ['🔴', 'dd2e44'],
      ['🟢', '78b159'],
      ['🟡', 'fdcb58'],
      ['🔵', '55acee'],
      ['✅', '77b255'],
      ['❤️', 'dd2e44'],
      ['1️⃣', '3b88c3'],
      ['👍🏿', '7c543e'],
      ['👩🏽‍🔬', 'd5ab88'],
      ['🏳️‍🌈', '880082'],
      ['🇯🇵', 'ed1b2f'],
    ]) {
      expect(listColors(await rasterize(text))).toContain(expectedColor);
    }
    expect(listColors(await rasterize('1#©™↔☑'))).toEqual(['000000']);
  });
});

it.each([
  ['CO₂ 10⁻⁴', []],
  ['สวัสดี', ['notoSansThai']],
  ['ශ්‍රී', ['notoSansSinhala']],
  ['x ∈ ℝ', ['notoSansMath', 'notoSans']],
  ['☐ ✗', ['notoSansSymbols2']],
  ['👩🏽‍🔬 ✅', ['twemoji']],
  [UNCOVERED_CHARACTER, []],
])('loads for %s only the fallback fonts %j', async (text, expectedFontIds) => {
  const fonts = createTestFontService();
  await rasterizeText(createTestFontStore(fonts), text);
  expect(fonts.readFontFile.mock.calls.flat()).toEqual([
    'patrickHand',
    ...expectedFontIds,
  ]);
});
