import { createSampleTree } from '../testing/createSampleTree';
import { createExportTree } from './createExportTree';

const tree = createSampleTree();
const listIds = items => items.map(({ id }) => id).join(' ');

it('returns the same tree when nothing changes', () => {
  expect(createExportTree(tree, tree.root, 'keep')).toBe(tree);
});

it('expands collapsed nodes and shares the other subtrees', () => {
  const { root } = createExportTree(tree, tree.root, 'expand');
  expect(root.subtree.visibleNodeCount).toBe(6);
  expect(root.subtree.children[1]).toBe(tree.root.subtree.children[1]);
});

it('prunes hidden nodes with their relations', () => {
  const { nodes, relations } = createExportTree(tree, tree.root, 'prune');
  expect([listIds(nodes), listIds(relations)]).toEqual([
    'n0 n1 n2 n4 n5',
    'r0',
  ]);
});

it('makes a branch a map with its own title, direction, colour and relations', () => {
  const branch = createExportTree(tree, tree.nodesById.get('n1'), 'keep');

  expect(branch.map).toMatchObject({ title: 'Cells', layout: 'left' });
  expect(branch.nodes.map(node => node.markerColor)).toEqual([
    null,
    ...Array(3).fill('gray'),
  ]);
  expect(listIds(branch.relations)).toBe('r1');
  expect(branch.decorations).toEqual([]);
  expect(branch.nodesById.has('n0')).toBe(false);
});
