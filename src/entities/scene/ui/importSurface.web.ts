import { reserveTiles } from '../lib/renderers/tiles/reserveTiles.web';

/** The web's surface can draw once its worker has started. */
export async function importSurface() {
  // Without a reservation, the first frame allocates its own tiles.
  reserveTiles().catch(() => undefined);
  const [surface] = await Promise.all([
    import('./SceneSurface'),
    import('../lib/renderers/blocks/rasterizeInWorker.web').then(client =>
      // Without a worker, the main thread rasterizes.
      client.startRasterWorker().catch(() => undefined),
    ),
  ]);
  return surface;
}
