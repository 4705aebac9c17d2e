import { BRANCH_STYLES, MAP_LAYOUTS } from '@abstract/records/constants';
import { createSeededRandom } from '@shared/lib/testing/createSeededRandom';

import { applyRandomLayoutEdit } from '../../testing/applyRandomLayoutEdit';
import {
  createTestTree,
  listFanNodes,
  writeTestRecord,
} from '../../testing/createTestTree';
import { listHiddenTexts } from '../../testing/listHiddenTexts';
import { addVector } from '../geometry/points';
import {
  getRectCenter,
  inflateRect,
  rectsIntersect,
  translateRect,
} from '../geometry/rects';
import { estimatedTextEngine } from '../text/estimatedTextEngine';
import { buildScene } from './buildScene';
import { measureDecoration } from './elements/elementKinds';
import { getCollapseBadgeRect, getLabelRect } from './nodeGeometry';
import { BODY_CLEARANCE } from './packing/bodies';
import { hitTest } from './queries/hitTest';

const EDIT_COUNT = 60;

const listPositions = ({ nodes, decorations }) =>
  [...nodes, ...decorations.map(({ id, position }) => ({ id, ...position }))]
    .filter(({ id }) => id !== 'added')
    .map(({ id, x, y }) => `${id} ${x} ${y}`)
    .join();
const listRoutes = ({ relations }) =>
  JSON.stringify(relations.map(({ id, getRoute }) => [id, getRoute()]));

describe.each(
  BRANCH_STYLES.flatMap(branchStyle =>
    MAP_LAYOUTS.map(layout => ({ branchStyle, layout })),
  ),
)('random edits in style $branchStyle and layout $layout', style => {
  function* generateScenes(seedCount) {
    for (let seed = 1; seed <= seedCount; seed++) {
      const random = createSeededRandom(seed);
      let tree = createTestTree({ ...style, nodes: listFanNodes(3) });
      for (let index = 0; index < EDIT_COUNT; index++) {
        tree = applyRandomLayoutEdit(tree, random, `seed${seed}-${index}`);
        yield { scene: buildScene(tree, estimatedTextEngine), random };
      }
    }
  }

  it('hide no text, and leave each label the target of a tap', () => {
    for (const { scene } of generateScenes(4)) {
      expect(listHiddenTexts(scene)).toEqual([]);
      const { root, tree, nodes } = scene;
      expect(
        nodes.map(
          node =>
            hitTest(
              { root, tree, relations: [] },
              getRectCenter(getLabelRect(node)),
              8,
            ).id,
        ),
      ).toEqual(nodes.map(({ id }) => id));
    }
  });

  it('leave a map in which a note on free paper moves nothing', () => {
    const content = { id: 'added', kind: 'note', color: 'yellow', text: 'New' };
    let placementCount = 0;
    for (const { scene, random } of generateScenes(4)) {
      const node = random.pickItem(scene.nodes);
      const [dx, dy] = [0, 1].map(() => random.getInteger(400) - 200);
      const area = translateRect(
        inflateRect(measureDecoration(content, scene).bounds, BODY_CLEARANCE),
        addVector(getRectCenter(node), { x: dx, y: dy }),
      );
      const isFree = [
        ...scene.nodes,
        ...scene.nodes.map(getCollapseBadgeRect),
        ...scene.decorations.map(({ bounds }) => bounds),
      ].every(rect => !rect || !rectsIntersect(rect, area));
      if (isFree) {
        placementCount++;
        const tree = writeTestRecord(scene.tree, 'decorations', {
          ...content,
          nodeId: node.id,
          dx,
          dy,
        });
        expect(listPositions(buildScene(tree, estimatedTextEngine))).toBe(
          listPositions(scene),
        );
      }
    }
    expect(placementCount).toBeGreaterThan(15);
  });

  it('give the positions and routes of a device without caches', () => {
    for (const { scene } of generateScenes(1)) {
      const { tree } = scene;
      const uncachedScene = buildScene(
        { ...tree, relations: tree.relations.map(record => ({ ...record })) },
        {
          ...estimatedTextEngine,
          measureText: (text, textStyle) =>
            estimatedTextEngine.measureText(text, textStyle),
        },
      );
      expect(listPositions(scene)).toBe(listPositions(uncachedScene));
      expect(listRoutes(scene)).toBe(listRoutes(uncachedScene));
    }
  });
});
