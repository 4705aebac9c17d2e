/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import '@entities/scene/testing/setUpSkia';

import { createTestFontStore } from '@entities/scene/testing/createTestFontStore';
import {
  createTestTree,
  listFanNodes,
} from '@entities/scene/testing/createTestTree';

import { createExportTree } from '../lib/createExportTree';
import { createSampleTree, imageStore } from '../testing/createSampleTree';
import { readPdf } from '../testing/readPdf';
import { renderPdf, renderPdfPreview } from './pdfEncoders';

const unpdf = process.getBuiltinModule('module').createRequire(__filename)(
  'unpdf',
);
const fontStore = createTestFontStore();
const collapsedTree = createSampleTree();
const tree = createExportTree(collapsedTree, collapsedTree.root, 'expand');

const createOptions = (print = {}, options = {}) => ({
  fontStore,
  imageStore,
  print: { paperSize: 'a4', ...print },
  ...options,
});

async function renderPages(source, ...options) {
  const { content } = await renderPdf(source, createOptions(...options));
  return readPdf(unpdf, content);
}

describe('renderPdf', () => {
  it('has the text, the stored image and a link over its label', async () => {
    const [page, ...otherPages] = await renderPages(tree);

    expect(otherPages).toEqual([]);
    expect(page.texts).toEqual(
      expect.arrayContaining([
        'Biology',
        '細胞核 𠮷 🧬',
        'Water them',
        'only in',
      ]),
    );
    expect(await page.readOperands('paintImageXObject')).toHaveLength(1);
    expect(page.links.map(({ url }) => url)).toEqual([
      'https://example.org/a_(b)?c=1&d=2',
    ]);
    const [left, bottom, right, top] = page.links[0].rect;
    const { x, y } = page.lines.find(({ text }) => text.includes('Wall'));
    expect([left < x && x < right, bottom < y && y < top]).toEqual([
      true,
      true,
    ]);
  });

  it('points each cross-reference at its object', async () => {
    const { content } = await renderPdf(tree, createOptions());
    const source = Buffer.from(content).toString('latin1');
    const table = source.slice(Number(/(\d+)\n%%EOF\n$/.exec(source)[1]));
    const objectNumbers = table
      .match(/\d{10}(?= 00000 n)/g)
      .map(offset => parseInt(source.slice(Number(offset)), 10));

    expect(table).toMatch(new RegExp(`^xref\n0 ${objectNumbers.length + 1}\n`));
    expect(objectNumbers).toEqual(objectNumbers.map((_, index) => index + 1));
  });

  it('keeps markup, right-to-left text and wrapped lines as text', async () => {
    const kanji = String.fromCharCode(
      ...Array.from({ length: 150 }, (_, index) => 0x4e00 + index),
    );
    const sentence = 'A label with an emoji 🧬 that wraps over several lines';
    const texts = [') Tj (\\', '<b>', 'bell\u0007s', 'שלום עולם'];
    const [page] = await renderPages(
      createTestTree({
        nodes: [...texts, sentence, kanji].map((text, index) => ({
          text,
          parentId: index ? 'n0' : null,
        })),
      }),
    );

    expect(page.texts.slice(0, 4)).toEqual(texts.with(2, 'bell s'));
    expect(page.texts).not.toContain(sentence);
    expect(page.texts.join(' ')).toContain(sentence);
    expect(page.texts.join('')).toContain(kanji);
  });

  it.each([
    ['a4', 2, '842×595'],
    ['letter', 60, '612×792'],
    ['a3', 60, '842×1191'],
  ])('fits %s to %i leaves as %s', async (paperSize, leafCount, expected) => {
    const pages = await renderPages(
      createTestTree({ nodes: listFanNodes(leafCount) }),
      { paperSize },
    );
    expect(pages.map(({ size }) => size)).toEqual([expected]);
  });

  it.each(['right', 'down'])(
    'tiles layout %s so that every label is whole and no text is under 7 pt',
    async layout => {
      const nodes = listFanNodes(150);
      const largeTree = createTestTree({ nodes, layout });
      const pages = await renderPages(largeTree, { isTiled: true });
      const lines = pages.flatMap(page => page.lines);
      const words = lines.flatMap(({ text }) => text.match(/Leaf \d+/g) ?? []);

      expect((await renderPdf(largeTree, createOptions())).isLegible).toBe(
        false,
      );
      expect(pages[1].texts.at(-1)).toContain(`Page 2 of ${pages.length} (row`);
      expect(lines.filter(({ fontSize }) => fontSize < 7)).toEqual([]);
      expect(new Set(words).size).toBe(150);
      // The overlap repeats labels.
      expect(words.length).toBeGreaterThan(150);
    },
  );

  it('follows a worksheet that reveals no answer with the answers', async () => {
    const [worksheet, answers] = await renderPages(tree, { isWorksheet: true });
    const [hinted] = await renderPages(tree, {
      isWorksheet: true,
      hasHints: true,
    });
    const listAnswers = ({ texts }) =>
      texts
        .join()
        .match(/Cells|Plants|Nucleus|Wall|細胞核|example|\b[NW]\b|細/g);

    expect(listAnswers(worksheet)).toEqual(['Cells', 'Plants']);
    expect(worksheet.links).toEqual([]);
    expect(listAnswers(hinted)).toEqual(['Cells', 'Plants', 'N', '細', 'W']);
    expect(listAnswers(answers)).toHaveLength(6);
    expect(answers.texts).toContain('Answers');
  });

  it('continues an appendix over pages without losing or repeating a word', async () => {
    const words = Array.from({ length: 1500 }, (_, index) => `w${index}`);
    const [, ...pages] = await renderPages(
      createTestTree({
        nodes: [{ text: 'Root', details: `${words.join(' ')}\n\n한국어` }],
      }),
      { hasAppendix: true },
    );
    const text = pages.flatMap(({ texts }) => texts).join(' ');

    expect(pages.length).toBeGreaterThan(1);
    expect(text.match(/w\d+/g)).toEqual(words);
    expect(text).toMatch(/^Details Root w0 .* 한국어 Page/);
  });

  it('omits the paper, the branch fills and the note fill to save ink', async () => {
    const listFillColors = async savesInk => {
      const [page] = await renderPages(tree, { savesInk });
      return (await page.readOperands('setFillRGBColor')).map(
        channels => `#${Buffer.from(channels).toString('hex')}`,
      );
    };
    const solidColors = ['#fcf9f0', '#4fb878', '#ffec99'];

    expect(await listFillColors(false)).toEqual(
      expect.arrayContaining(solidColors),
    );
    expect(
      (await listFillColors(true)).filter(color => solidColors.includes(color)),
    ).toEqual([]);
  });

  it.each([true, false])('follows includeMark %s', async includeMark => {
    const [page] = await renderPages(tree, {}, { includeMark });
    expect(page.texts.includes('Inksprig')).toBe(includeMark);
  });

  it('stops when the signal is aborted halfway', async () => {
    const signal = { aborted: false };
    const readImage = jest.fn(async () => {
      signal.aborted = true;
      return null;
    });
    await expect(
      renderPdf(tree, createOptions({}, { signal, imageStore: { readImage } })),
    ).rejects.toThrow('aborted');
    expect(readImage).toHaveBeenCalledTimes(1);
  });
});

it('previews the last page when spreadIndex is past the end', async () => {
  const preview = await renderPdfPreview(
    tree,
    createOptions(
      { isWorksheet: true, hasAppendix: true },
      { spreadIndex: 9, maxSize: { width: 80, height: 80 } },
    ),
  );
  expect(preview).toMatchObject({ pageNumber: 3, pageCount: 3 });
});
