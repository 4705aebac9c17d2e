import { createMap } from '@entities/map/model/openMapThunks';
import { createTestStore } from '@entities/map/testing/createTestStore';
import { renderThumbnail } from '@entities/scene/api/renderThumbnail';

import { refreshThumbnail } from './refreshThumbnail';

jest.mock('@entities/scene/api/renderThumbnail', () => ({
  renderThumbnail: jest.fn(),
}));

async function createUriCollector(hasFailedFonts = () => false) {
  const { store } = await createTestStore({
    dependencies: { fontStore: { hasFailedFonts } },
  });
  const id = store.dispatch(createMap());
  await store.dispatch((_dispatch, _getState, { mapRepository }) =>
    mapRepository.flush(),
  );

  return async (
    revision,
    signal = new AbortController().signal,
    kind = 'card',
  ) => {
    const uris = [];
    await store.dispatch(
      refreshThumbnail({ id, revision }, kind, signal, uri => uris.push(uri)),
    );
    return uris;
  };
}

beforeEach(() => {
  let renderCount = 0;
  renderThumbnail
    .mockReset()
    .mockImplementation(async () => `uri${++renderCount}`);
});

it('renders each revision once, and reports the stale thumbnail meanwhile', async () => {
  const collectUris = await createUriCollector();

  expect(await collectUris(1)).toEqual(['uri1']);
  expect(await collectUris(1)).toEqual(['uri1']);
  expect(await collectUris(2)).toEqual(['uri1', 'uri2']);
});

it('caches the wide and the card thumbnail of one revision together', async () => {
  const collectUris = await createUriCollector();

  expect(await collectUris(1)).toEqual(['uri1']);
  expect(await collectUris(1, undefined, 'wide')).toEqual(['uri2']);
  expect(await collectUris(1)).toEqual(['uri1']);
});

it('renders a thumbnail with substituted fonts again, and shows it meanwhile', async () => {
  const collectUris = await createUriCollector(
    jest.fn(() => false).mockReturnValueOnce(true),
  );

  expect(await collectUris(1)).toEqual(['uri1']);
  expect(await collectUris(1)).toEqual(['uri1', 'uri2']);
  expect(await collectUris(1)).toEqual(['uri2']);
});

it('skips an aborted render, and continues after a failed one', async () => {
  const collectUris = await createUriCollector();
  const controller = new AbortController();
  controller.abort();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  renderThumbnail.mockRejectedValueOnce(new Error('Font download failed'));

  expect(await collectUris(1, controller.signal)).toEqual([]);
  expect(renderThumbnail).not.toHaveBeenCalled();
  expect(await collectUris(1)).toEqual([]);
  expect(await collectUris(1)).toEqual(['uri1']);
});
