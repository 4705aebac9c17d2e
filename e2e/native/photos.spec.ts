import { openTripMap } from './support/seedDevice';
import { expect, test } from './support/test';

test('takes a photo, draws it after a restart and shows it full screen', async ({
  device,
  app,
  engines: { canvasKit },
}) => {
  const surface = canvasKit.MakeSurface(400, 300);
  surface.getCanvas().clear(canvasKit.MAGENTA);
  device.pickedFiles = [
    { name: 'sea.png', content: surface.makeImageSnapshot().encodeToBytes() },
  ];
  const countMagentaPixels = () => {
    const image = canvasKit.MakeImageFromEncoded(app.captureCanvas());
    const { buffer } = image.readPixels(0, 0, {
      ...image.getImageInfo(),
      colorSpace: canvasKit.ColorSpace.SRGB,
    });
    image.delete();
    return new Uint32Array(buffer).filter(pixel => pixel === 0xffff00ff).length;
  };

  await openTripMap(device, app, 'Trip');
  await app.tapButton('Text view');
  await app.tapButton('Row actions');
  await app.tapElement('menuitem', 'Photo');
  await app.tapButton('Take photo');
  await app.findView('button', 'Photo: Trip');
  await app.findView('img', 'Saved');

  device.launchApp();
  await app.waitUntil(() =>
    expect(countMagentaPixels()).toBeGreaterThan(10_000),
  );
  await app.tapButton('Text view');
  // The canvas has a button of the same name until the text view replaces it.
  await app.findView('list', 'Outline');
  await app.waitUntilIdle();
  await app.tapButton('Photo: Trip');
  await app.tapButton('Enlarge photo');
  await app.findView('button', 'Fit photo');
});
