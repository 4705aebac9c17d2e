/** The web's surface can draw once its worker has started. */
export async function importSurface() {
  const [surface] = await Promise.all([
    import('./SceneSurface'),
    import('../lib/renderers/blocks/rasterizeInWorker.web').then(client =>
      client.startRasterWorker(),
    ),
  ]);
  return surface;
}
