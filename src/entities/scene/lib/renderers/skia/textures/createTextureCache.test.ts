import { createTextureCache } from './createTextureCache';
import { loadTexture } from './loadTexture';
import { countTextureBytes, MAX_TEXTURE_BYTE_COUNT } from './planTextures';

jest.mock('./loadTexture', () => ({ loadTexture: jest.fn() }));

const images = Array.from({ length: 200 }, (_, index) => ({
  id: `${index}`,
  width: 640,
  height: 480,
}));
const attachTextures = (cache, visibleImages) =>
  cache.attachTextures(visibleImages.map(image => ({ key: image.id, image })));

let textures;
beforeEach(() => {
  textures = new Set();
  loadTexture.mockReset().mockImplementation(async (_store, _imageId, size) => {
    const texture = { ...size, dispose: () => textures.delete(texture) };
    textures.add(texture);
    return texture;
  });
});

it('shows every requested image within the budget, at any scale', async () => {
  let maxByteCount = 0;
  const cache = createTextureCache(undefined, () => {
    maxByteCount = Math.max(maxByteCount, countTextureBytes(textures));
  });

  for (const [start, end, scale] of [
    [0, 6, 4],
    [4, 10, 4],
    [0, 200, 4],
    [0, 200, 0.1],
    [190, 200, 2],
  ]) {
    const visibleImages = images.slice(start, end);
    await cache.loadTextures(visibleImages, scale);

    expect(
      attachTextures(cache, visibleImages).filter(
        ({ texture }) => !textures.has(texture),
      ),
    ).toEqual([]);
  }
  cache.clear();

  expect(maxByteCount).toBeLessThanOrEqual(MAX_TEXTURE_BYTE_COUNT);
  expect(textures.size).toBe(0);
});

it('decodes nothing for an edit or a small zoom step', async () => {
  const cache = createTextureCache(undefined);
  for (const scale of [1, 1, 1.2]) {
    await cache.loadTextures(images.slice(0, 3), scale);
  }

  expect(loadTexture).toHaveBeenCalledTimes(3);
});

it('repaints a missing image once it is stored', async () => {
  const cache = createTextureCache(undefined);
  const visibleImages = images.slice(0, 1);
  loadTexture.mockResolvedValueOnce(null);
  await cache.loadTextures(visibleImages, 1);
  const [placeholder] = attachTextures(cache, visibleImages);

  cache.invalidateTexture('0');
  await new Promise(setImmediate);

  const [drawable] = attachTextures(cache, visibleImages);
  expect(placeholder.texture).toBeUndefined();
  expect(textures.has(drawable.texture)).toBe(true);
  expect(drawable.key).not.toBe(placeholder.key);
});
