import { strFromU8, unzipSync } from 'fflate';

import { createTestTree } from '@entities/scene/testing/createTestTree';
import { decodeDataUri } from '@shared/lib/images/dataUris';
import {
  parseXml,
  selectAttributes,
  selectElements,
  selectTexts,
} from '@shared/lib/outline/xml/parseXml';

import {
  createSampleTree,
  IMAGE_URI,
  imageStore,
} from '../../../testing/createSampleTree';
import { encodeWord } from './encodeWord';

/** Parses every XML part, and describes each paragraph as `style list level: text`. */
async function readPackage(tree) {
  const files = unzipSync(
    await encodeWord(tree, { imageStore, paperSize: 'a4' }),
  );
  const parts = Object.fromEntries(
    Object.entries(files)
      .filter(([path]) => !path.includes('media'))
      .map(([path, bytes]) => [path, parseXml(strFromU8(bytes))]),
  );
  const lines = selectElements(parts['word/document.xml'], 'body', 'p').map(
    paragraph => {
      const values = [
        ['pstyle'],
        ['numpr', 'numid'],
        ['numpr', 'ilvl'],
      ].flatMap(path => selectAttributes(paragraph, ['ppr', ...path], 'val'));
      return `${values.join(' ')}: ${selectTexts(paragraph)}`;
    },
  );
  return { files, parts, lines };
}

it('writes headings, nested lists, details, notes and relations', async () => {
  expect((await readPackage(createSampleTree())).lines).toEqual([
    'Title: Biology',
    'Heading1: Cells',
    ': Unit of <b>life</b>',
    ': R&D &amp; more',
    'ListParagraph 3 0: ☒ Nucleus',
    'ListParagraph 1 1: 細胞核 𠮷 🧬',
    'ListParagraph 0 0: → Wall',
    'ListParagraph 3 0: ☐ Wall',
    'ListParagraph 0 0: → Plants (only in)',
    'Heading1: Plants',
    ': ',
    ': Water them',
  ]);
});

it('resolves the link and the stored image', async () => {
  const { files, parts } = await readPackage(createSampleTree());
  const relationships = selectElements(
    parts['word/_rels/document.xml.rels'],
    'relationship',
  ).map(({ attributes }) => attributes);
  const targets = strFromU8(files['word/document.xml'])
    .match(/rId\d+/g)
    .map(id => relationships.find(item => item.id === id).target);

  expect(targets).toEqual([
    'https://example.org/a_(b)?c=1&d=2',
    'media/image1.png',
  ]);
  expect(files['word/media/image1.png']).toEqual(
    decodeDataUri(IMAGE_URI).bytes,
  );
});

it('keeps nodes below the ninth list level on that level', async () => {
  const nodes = Array.from({ length: 30 }, (_, index) => ({
    text: `Level\0${index}`,
    parentId: index ? `n${index - 1}` : null,
  }));
  const { lines } = await readPackage(createTestTree({ nodes }));
  expect(lines.at(-1)).toBe('ListParagraph 1 8: Level 29');
});
