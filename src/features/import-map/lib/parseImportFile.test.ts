import { zipSync } from 'fflate';

import { MAX_NODE_COUNT } from '@abstract/records/limits';
import {
  createZip,
  listDetails,
  listRows,
} from '@shared/lib/outline/testing/outlineHelpers';
import { createInputFile } from '@shared/services/files/testing/createMemoryFileService';

import { MIND_MAP_FILES } from '../testing/mindMapFiles';
import { XMIND_XML } from '../testing/xmindContents';
import { parseImportFile } from './parseImportFile';

const PAGE_ID = '0123456789abcdef0123456789abcdef';
const NOTION_EXPORT = createZip({
  [`Camp ${PAGE_ID}.md`]: `# Camp\n\n[Food & tea](Camp%20${PAGE_ID}/Food%20%26%20tea%20${PAGE_ID}.md)\n\n- Tent`,
  [`Camp ${PAGE_ID}/Food & tea ${PAGE_ID}.md`]:
    '# Food & tea\n\n- Rice\n\n![](a.png)',
  [`Camp ${PAGE_ID}/Gear ${PAGE_ID}.csv`]: 'Stove,2 kg',
  [`Camp ${PAGE_ID}/Gear ${PAGE_ID}_all.csv`]: 'Stove,2 kg\nLamp,1 kg',
  [`__MACOSX/._Camp ${PAGE_ID}.md`]: '\0',
});

/** Sets the byte at `offset` from the first occurrence of `anchor`. */
function replaceByte(bytes, anchor, offset, value) {
  return bytes.with(Buffer.from(bytes).indexOf(anchor) + offset, value);
}

async function parseOutline(name, content) {
  return (
    await parseImportFile(createInputFile(name, content), {
      reportProgress: async () => {},
    })
  ).outlines[0];
}

it.each(Object.entries(MIND_MAP_FILES))('reads %s', async (name, content) => {
  const { nodes, relations } = await parseOutline(name, content);
  const [food] = nodes[0].children;

  expect(listRows(nodes)).toEqual([
    'Camp',
    '>Food\nand tea',
    '>>[x] 米',
    '>Gear',
  ]);
  expect(food).toMatchObject({ collapsed: true, markerColor: 'green' });
  expect(listDetails(food)).toEqual(['Buy early']);
  expect(relations).toEqual(
    name.endsWith('.km') ? [] : [{ fromKey: '3', toKey: '4', label: 'needs' }],
  );
});

it.each([
  [
    'Shop.csv',
    'Veg,Leek\n,"Kale, red"\n"one\ntwo"',
    ['Shop', '>Veg', '>>Leek', '>>Kale, red', '>one\ntwo'],
  ],
  [
    'Shop.csv',
    'Veg;1,5 kg\r\n;Kale\r\nTea',
    ['Shop', '>Veg', '>>1,5 kg', '>>Kale', '>Tea'],
  ],
  ['Shop.csv', 'sep=|\nVeg|Leek', ['Veg', '>Leek']],
  ['Shop.csv', '```csv\r\nVeg,Leek\r\n```\r\n', ['Veg', '>Leek']],
  [
    'Shop.csv',
    'Market,\n,\nCategory,Item\nVeg,Leek\nFruit,Pear',
    ['Market', '>Veg', '>>Leek', '>Fruit', '>>Pear'],
  ],
  [
    'Old.mup',
    '{"id":1,"formatVersion":2,"title":"A","ideas":{"-1":{"title":"C"},"2":{"title":"B"}}}',
    ['A', '>B', '>C'],
  ],
  [
    'Old.json',
    '{"data":{"text":"A"},"children":[{"data":{"text":7}}]}',
    ['A', '>7'],
  ],
  [
    'Notes.zip',
    createZip({
      'Term/10 遺伝.md': '- DNA',
      'Term/2 Cells.md': '# Parts\n- Wall',
      '.obsidian/a.md': 'x',
    }),
    ['Term', '>2 Cells', '>>Parts', '>>>Wall', '>10 遺伝', '>>DNA'],
  ],
  [
    'a.xmind',
    createZip({ '/content.xml': XMIND_XML }),
    ['Trip', '>Food', '>>米', '>Visa'],
  ],
])('reads %s, case %#', async (name, content, expectedRows) => {
  expect(listRows((await parseOutline(name, content)).nodes)).toEqual(
    expectedRows,
  );
});

it.each([[NOTION_EXPORT], [zipSync({ 'Part-1.zip': NOTION_EXPORT })]])(
  'nests the pages of a Notion export, case %#',
  async content => {
    const { nodes, omissions } = await parseOutline('Export.zip', content);
    expect(listRows(nodes)).toEqual([
      'Camp',
      '>Food & tea',
      '>>Rice',
      '>Tent',
      '>Gear',
      '>>Stove',
      '>>>2 kg',
      '>>Lamp',
      '>>>1 kg',
    ]);
    expect(omissions).toEqual(['image']);
  },
);

it('converts a link between Markdown files to a relation', async () => {
  const { nodes, relations } = await parseOutline(
    'a.zip',
    createZip({ 'A.md': '- See [B](x/../B.md)', 'B.md': 'Text' }),
  );
  const [first, second] = nodes[0].children;
  expect(relations).toMatchObject([
    { fromKey: first.children[0].key, toKey: second.key },
  ]);
});

it.each([
  ['corrupt', 'a.mup', '{"id":1,"ideas":{"1":5}}'],
  ['corrupt', 'a.itmz', MIND_MAP_FILES['a.itmz'].subarray(0, 100)],
  [
    'corrupt',
    'a.smmx',
    createZip({
      'document/mindmap.xml':
        '<simplemind-mindmaps><mindmap><topics><topic id="0" parent="0"/></topics></mindmap></simplemind-mindmaps>',
    }),
  ],
  [
    'encrypted',
    'a.mmap',
    replaceByte(MIND_MAP_FILES['a.mmap'], 'PK\x01\x02', 8, 1),
  ],
  ['corrupt', 'a.mmap', replaceByte(MIND_MAP_FILES['a.mmap'], 'Camp', 0, 0x4c)],
  [
    'nodeCountLimit',
    'a.km',
    JSON.stringify({
      data: { text: 'A' },
      children: Array(MAX_NODE_COUNT).fill({ data: {} }),
    }),
  ],
  [
    'nodeCountLimit',
    'a.zip',
    createZip({
      'a.md': '- a\n'.repeat(MAX_NODE_COUNT / 2),
      'b.md': '- b\n'.repeat(MAX_NODE_COUNT / 2),
    }),
  ],
  [
    'nodeDepthLimit',
    'a.mup',
    `${'{"id":1,"ideas":{"1":'.repeat(300)}{}${'}}'.repeat(300)}`,
  ],
])('rejects with reason %s a file %s', async (reason, name, content) => {
  await expect(parseOutline(name, content)).rejects.toMatchObject({ reason });
});
