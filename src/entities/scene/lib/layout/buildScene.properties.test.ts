import fc from 'fast-check';

import { buildTree } from '@entities/map/lib/buildTree';
import { applyRandomEdit } from '@entities/map/testing/applyRandomEdit';
import { createTestProfile } from '@entities/map/testing/createTestProfile';
import { describeTree } from '@entities/map/testing/describeTree';
import { createSeededRandom } from '@shared/lib/testing/createSeededRandom';

import { estimatedTextEngine } from '../text/estimatedTextEngine';
import { buildScene } from './buildScene';

/** A new `measureText` has no cached metrics. */
const createUncachedEngine = () => ({
  ...estimatedTextEngine,
  measureText: (text, style) => estimatedTextEngine.measureText(text, style),
});

function describeScene(scene, nodeIds) {
  return {
    nodes: nodeIds.map(nodeId => {
      const { x, y, width, height, direction, subtreeBounds, trunkOffset } =
        scene.nodesById.get(nodeId) ?? {};
      return { x, y, width, height, direction, subtreeBounds, trunkOffset };
    }),
    decorations: scene.decorations.map(({ id, node, bounds }) => [
      id,
      node.id,
      bounds,
    ]),
    relations: scene.relations.map(({ id, maxBounds }) => [id, maxBounds]),
    tree: describeTree(scene.tree, nodeIds),
  };
}

it('derives the tree and scene of a full build after any edits, and leaves earlier ones unchanged', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.integer(), { maxLength: 80, size: 'max' }),
      async seeds => {
        const tab = await createTestProfile().openTab();
        tab.createMap('Root(A(A1(A2(A3 A4)) A5) B(B1 B2(B3)) C)');
        const versions = seeds.map(seed => {
          applyRandomEdit(tab, createSeededRandom(seed), () => `word${seed}`);
          const document = tab.getDocument();
          const nodeIds = [...document.nodes.keys()];
          const expected = describeScene(
            buildScene(buildTree(document), createUncachedEngine()),
            nodeIds,
          );
          const scene = buildScene(tab.getTree(), estimatedTextEngine);
          return { scene, nodeIds, expected };
        });
        await tab.flush();

        for (const { scene, nodeIds, expected } of versions) {
          expect(describeScene(scene, nodeIds)).toEqual(expected);
        }
      },
    ),
    { seed: 2027, numRuns: 40, endOnFailure: true },
  );
});
