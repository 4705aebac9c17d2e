import { createTestTree } from '../../../testing/createTestTree';
import { buildScene } from '../../layout/buildScene';
import { estimatedTextEngine } from '../../text/estimatedTextEngine';
import { createDrawableKey } from './drawableKeys';

function getKey(nodeFields, mapFields = {}) {
  const tree = createTestTree({ nodes: [nodeFields], ...mapFields });
  return createDrawableKey(
    buildScene(tree, estimatedTextEngine),
    tree.root.record,
    [],
  );
}

it('changes with any new field, but not with the version or position of a record', () => {
  expect(getKey({ newField: true })).not.toBe(getKey({}));
  expect(getKey({}, { newField: true })).not.toBe(getKey({}));
  expect(getKey({ updatedBy: 'other', offsetX: 9 }, { rev: 9 })).toBe(
    getKey({}),
  );
});

it('changes with the points of a stroke, but not with its offset', () => {
  const scene = buildScene(
    createTestTree({ nodes: [{}] }),
    estimatedTextEngine,
  );
  const stroke = { id: 'd0', points: [0, 0, 5, 5], dx: 0 };
  const getStrokeKey = fields =>
    createDrawableKey(scene, { ...stroke, ...fields }, []);

  expect(getStrokeKey({ points: [0, 0, 5, 6] })).not.toBe(getStrokeKey({}));
  expect(getStrokeKey({ dx: 9 })).toBe(getStrokeKey({}));
});
