import { DEFINITION_CACHE_CAPACITY } from '../defineDrawable';
import { createRequestEncoder } from './createRequestEncoder';

const createBlock = keys => ({
  drawables: keys.map(key => ({
    key: String(key),
    position: { x: 0, y: 0 },
    bounds: { x: 0, y: 0, width: 1, height: 1 },
    createShapes: () => ({ ink: [{ path: String(key) }] }),
  })),
});

it('sends a definition once, and keeps it in the receiver while a request uses it', () => {
  const encodeRequest = createRequestEncoder();
  const receivedDefinitions = new Map();
  const executeRequest = request => {
    request.definitions.forEach((value, id) =>
      receivedDefinitions.set(id, value),
    );
    const paths = request.blocks.flatMap(({ drawables }) =>
      drawables.map(
        ({ definitionId }) =>
          receivedDefinitions.get(definitionId).shapesByPass.ink[0].path,
      ),
    );
    request.evictedDefinitionIds.forEach(id => receivedDefinitions.delete(id));
    return paths;
  };
  const listDrawnPaths = keys =>
    encodeRequest([createBlock(keys)]).flatMap(readRequest =>
      executeRequest(readRequest()),
    );
  const manyKeys = Array.from(
    { length: 3 * DEFINITION_CACHE_CAPACITY },
    (_value, index) => String(index),
  );

  expect(listDrawnPaths(['a', 'b'])).toEqual(['a', 'b']);
  expect(listDrawnPaths(['b', 'a'])).toEqual(['b', 'a']);
  expect(receivedDefinitions.size).toBe(2);
  expect(listDrawnPaths(manyKeys)).toEqual(manyKeys);
  expect(listDrawnPaths(['a', '0'])).toEqual(['a', '0']);
  expect(receivedDefinitions.size).toBeLessThanOrEqual(
    2 * DEFINITION_CACHE_CAPACITY,
  );
});
