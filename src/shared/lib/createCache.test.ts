import { createCache } from './createCache';

it('disposes each evicted value once, and keeps the values in use', () => {
  const disposedKeys = [];
  const cache = createCache(2, ({ key }) => disposedKeys.push(key));
  const createValue = jest.fn(key => ({ key }));
  [...'abacadaea'].forEach(key => cache.getOrCreate(key, createValue));
  expect(createValue).toHaveBeenCalledTimes(5);
  expect(disposedKeys).toEqual(['b', 'c']);
  cache.clear();
  expect(disposedKeys.sort()).toEqual([...'abcde']);
});
