import { yieldToEventLoop } from '@shared/lib/yieldToEventLoop';

import { DEFINITION_CACHE_CAPACITY } from '../defineDrawable';
import { createRequestQueue } from './createRequestQueue';

const listKeys = (prefix, keyCount) =>
  Array.from({ length: keyCount }, (_value, index) => `${prefix}${index}`);

const createBlock = keys => ({
  drawables: keys.map(key => ({
    key,
    position: { x: 0, y: 0 },
    bounds: { x: 0, y: 0, width: 1, height: 1 },
    createShapes: () => ({ ink: [{ path: key }] }),
  })),
});

/** `drawKeys` resolves to the keys whose definitions the receiver had when their block arrived. */
function createHarness(initialization = Promise.resolve()) {
  const definitions = new Map();
  const enqueueBlocks = createRequestQueue(async request => {
    request.definitions.forEach((value, id) => definitions.set(id, value));
    const drawnKeys = request.blocks.flatMap(({ drawables }) =>
      drawables.flatMap(
        ({ definitionId }) =>
          definitions.get(definitionId)?.shapesByPass.ink[0].path ?? [],
      ),
    );
    request.evictedDefinitionIds.forEach(id => definitions.delete(id));
    return drawnKeys;
  }, initialization);
  return { definitions, drawKeys: keys => enqueueBlocks([createBlock(keys)]) };
}

/** Takes many requests, and evicts every earlier definition and some of its own. */
const EVICTING_KEYS = listKeys('evicting', 3 * DEFINITION_CACHE_CAPACITY);

it('sends a definition once, and evicts it only after the block that uses it', async () => {
  const { definitions, drawKeys } = createHarness();

  expect(await drawKeys(['a', 'b'])).toEqual(['a', 'b']);
  expect(await drawKeys(['b', 'a'])).toEqual(['b', 'a']);
  expect(definitions.size).toBe(2);
  for (const keys of [
    ['a', ...EVICTING_KEYS],
    ['a', EVICTING_KEYS[0]],
  ]) {
    expect(await drawKeys(keys)).toEqual(keys);
  }
  expect(definitions.size).toBeLessThanOrEqual(2 * DEFINITION_CACHE_CAPACITY);
});

it('sends a block after the definitions that an overlapping call has yet to send', async () => {
  const { drawKeys } = createHarness();
  const firstKeys = listKeys('first', DEFINITION_CACHE_CAPACITY);
  const secondKeys = firstKeys.slice(-1);

  const firstResult = drawKeys(firstKeys);
  await yieldToEventLoop();

  expect(await drawKeys(secondKeys)).toEqual(secondKeys);
  expect(await firstResult).toEqual(firstKeys);
});

it('sends a block before an overlapping call evicts its definitions', async () => {
  const { drawKeys } = createHarness();
  const firstKeys = listKeys('first', 2 * DEFINITION_CACHE_CAPACITY);
  const keyLists = [
    firstKeys,
    // The cache is full, so one request evicts half of the first call's keys.
    ['a'],
    [firstKeys.at(-1), ...EVICTING_KEYS],
  ];

  expect(await Promise.all(keyLists.map(drawKeys))).toEqual(keyLists);
});

it('sends nothing before the receiver is initialized', async () => {
  let finishInitialization;
  const { definitions, drawKeys } = createHarness(
    new Promise(resolve => (finishInitialization = resolve)),
  );

  const result = drawKeys(['a']);
  await yieldToEventLoop();

  expect(definitions.size).toBe(0);
  finishInitialization();
  expect(await result).toEqual(['a']);
});
