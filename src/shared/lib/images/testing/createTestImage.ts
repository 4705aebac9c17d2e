import { ImageFormat, Skia } from '@shopify/react-native-skia';

/** Returns a file whose left half is red and whose right half is `rightColor`. */
export function createTestImage(
  width,
  height,
  format = 'PNG',
  rightColor = 'blue',
) {
  const surface = Skia.Surface.Make(width, height);
  const paint = Skia.Paint();
  paint.setColor(Skia.Color('red'));
  surface.getCanvas().clear(Skia.Color(rightColor));
  surface.getCanvas().drawRect({ x: 0, y: 0, width: width / 2, height }, paint);
  return Buffer.from(
    surface.makeImageSnapshot().encodeToBytes(ImageFormat[format], 90),
  );
}
