/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import '@entities/scene/testing/setUpSkia';

import { XMLParser } from 'fast-xml-parser';

import { createTestFontStore } from '@entities/scene/testing/createTestFontStore';
import {
  createTestTree,
  listFanNodes,
} from '@entities/scene/testing/createTestTree';
import { decodeImage } from '@entities/scene/testing/decodeImage';

import { measureImage, renderPng, renderSvg } from './imageEncoders';

const tree = createTestTree({
  nodes: listFanNodes(3),
  paperType: 'plain',
  paperColor: 'kraft',
});
const options = {
  fontStore: createTestFontStore(),
  scale: 1,
  isTransparent: false,
  includeMark: false,
};

describe('renderPng', () => {
  it.each([
    [false, 'e6d3b3ff'],
    [true, '00000000'],
  ])(
    'with isTransparent %s draws ink on %s',
    async (isTransparent, expectedBackground) => {
      const { colors } = decodeImage(
        (await renderPng(tree, { ...options, isTransparent })).content,
      );
      expect([colors[0], colors.at(-1)]).toEqual([
        expectedBackground,
        expectedBackground,
      ]);
      expect(colors).toContain('26303fff');
    },
  );

  it('lowers the scale of an image over the size limits', async () => {
    const size = await measureImage(
      createTestTree({ nodes: listFanNodes(600) }),
      { ...options, scale: 4 },
    );
    expect(size.scale).toBeLessThan(2);
    expect(size.height).toBeLessThanOrEqual(32_767);
    expect((await measureImage(tree, { ...options, scale: 4 })).scale).toBe(4);
  });

  it('rejects when the signal is aborted', async () => {
    await expect(
      renderPng(tree, { ...options, signal: { aborted: true } }),
    ).rejects.toThrow('aborted');
  });
});

describe('renderSvg', () => {
  const createTreeWithTexts = (texts, style = {}) =>
    createTestTree({
      ...style,
      nodes: texts.map((text, index) => ({
        text,
        parentId: index ? 'n0' : null,
        markerColor: 'sky',
      })),
    });

  it('keeps labels as text in well-formed XML, and defines each glyph', async () => {
    const { svg } = await renderSvg(
      createTreeWithTexts(['<script>', 'A & B', 'bell\u0007s']),
      options,
    );
    const document = new XMLParser().parse(svg, true);
    expect(document.svg.g.at(-1).text).toEqual(['<script>', 'A & B', 'bell s']);
    const referencedIds = [...svg.matchAll(/href="#(\w+)"/g)].map(
      match => match[1],
    );
    expect(referencedIds.length).toBeGreaterThan(10);
    expect(referencedIds.filter(id => !svg.includes(`id="${id}"`))).toEqual([]);
  });

  it('defines emoji as coloured outlines', async () => {
    const { svg } = await renderSvg(
      createTreeWithTexts(['🔴🟢', '👍🏿🇯🇵']),
      options,
    );
    for (const color of ['#dd2e44', '#78b159', '#7c543e', '#ed1b2f']) {
      expect(svg).toMatch(new RegExp(`<path d="M[^"]{40,}" fill="${color}"`));
    }
  });

  it.each(['yomogi', 'zenKurenaido', 'yuseiMagic', 'hachiMaruPop'])(
    'stays under 500 kB for 30 nodes with 240 distinct kanji in %s',
    async font => {
      // Rows 16 to 18 of JIS X 0208 hold common kanji.
      const bytes = Array.from({ length: 240 }, (_, index) => [
        0xb0 + Math.floor(index / 94),
        0xa1 + (index % 94),
      ]);
      const kanji = new TextDecoder('euc-jp').decode(
        Uint8Array.from(bytes.flat()),
      );
      const { svg } = await renderSvg(
        createTreeWithTexts(kanji.match(/.{8}/g), { font }),
        options,
      );
      expect(Buffer.byteLength(svg)).toBeLessThan(500_000);
    },
  );
});
