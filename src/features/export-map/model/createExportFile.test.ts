import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';

import { buildTree } from '@entities/map/lib/buildTree';
import { createTestTree } from '@entities/scene/testing/createTestTree';
import { createImportHarness } from '@features/import-map/testing/createImportHarness';

import { createExportTree } from '../lib/createExportTree';
import { createSampleTree, imageStore } from '../testing/createSampleTree';
import { createExportFile } from './createExportFile';

const OUTLINE_FIELDS = ['text', 'details', 'linkUrl', 'taskState', 'collapsed'];
const MARKUP = [
  ...'<b> </b> <br> &amp; &copy #35; & < > " \' ` * ** _ ~~ ( ) (( )) [ ] {{ }}'.split(
    ' ',
  ),
  ...'%% %%{ ::icon(x) :::a $$ \\ - 1. # ; mindmap ]]> <!-- word 語 🧬'.split(
    ' ',
  ),
  ...['a b', 'a\nb', 'a\tb'],
];

async function importExport(tree, format) {
  const { name, content } = await createExportFile(tree, {
    format,
    imageStore: { readImage: async () => null },
  });
  const { importFile } = await createImportHarness();
  const { documents, failures } = await importFile(name, content);
  expect(failures).toEqual([]);
  return buildTree(documents[0]);
}

const listValues = (nodes, names) =>
  nodes.map(({ depth, record }) => [depth, ...names.map(name => record[name])]);

it('imports OPML back with details, links, tasks and folds', async () => {
  const tree = createSampleTree();
  expect(
    listValues((await importExport(tree, 'opml')).nodes, OUTLINE_FIELDS),
  ).toEqual(listValues(tree.nodes, OUTLINE_FIELDS));
});

it('imports Xmind back also with colours, styles and relations', async () => {
  const names = [
    ...OUTLINE_FIELDS,
    ...['markerColor', 'textStyles', 'hasBoundary', 'hasNumberedChildren'],
  ];
  const tree = createSampleTree();
  const { nodes, nodesById, relations } = await importExport(tree, 'xmind');
  const getText = nodeId => nodesById.get(nodeId).record.text;

  expect(listValues(nodes.slice(0, -1), names)).toEqual(
    listValues(tree.nodes.slice(0, -1), names),
  );
  expect(nodes.at(-1).record).toMatchObject({
    markerColor: 'green',
    details: 'Water them',
  });
  expect(
    relations
      .map(item => [
        getText(item.fromNodeId),
        getText(item.toNodeId),
        item.label,
      ])
      .sort(),
  ).toEqual([
    ['Wall', 'Plants', 'only in'],
    ['細胞核 𠮷 🧬', 'Wall', undefined],
  ]);
});

it('lists the stored image of an Xmind topic in the manifest', async () => {
  const { content } = await createExportFile(createSampleTree(), {
    format: 'xmind',
    imageStore,
  });
  const files = unzipSync(content);
  const paths = strFromU8(files['content.json']).match(/(?<=xap:)[^"]+/g);

  expect(paths).toEqual(['resources/image1.png']);
  expect(strFromU8(files['manifest.json'])).toContain(paths[0]);
  expect(strFromU8(files[paths[0]])).toContain('PNG');
});

it.each(['json', 'md', 'mmd', 'opml', 'xmind'])(
  'imports one branch back from %s as a map',
  async format => {
    const tree = createSampleTree();
    const branch = createExportTree(tree, tree.nodesById.get('n1'), 'keep');
    const { map, nodes } = await importExport(branch, format);

    expect(map.title).toBe('Cells');
    expect(listValues(nodes, ['text'])).toEqual(
      listValues(branch.nodes, ['text']),
    );
  },
);

it.each(['mmd', 'opml', 'xmind'])(
  'keeps markup as text in %s',
  async format => {
    const texts = fc
      .sample(
        fc.array(fc.constantFrom(...MARKUP), { minLength: 1, maxLength: 5 }),
        {
          seed: 1,
          numRuns: 1500,
        },
      )
      .map(parts => parts.join(''));
    const tree = createTestTree({
      nodes: texts.map((text, index) => ({
        text,
        parentId: index ? `n${(index - 1) >> 2}` : null,
      })),
    });
    expect(
      listValues((await importExport(tree, format)).nodes, ['text']),
    ).toEqual(listValues(tree.nodes, ['text']));
  },
);
