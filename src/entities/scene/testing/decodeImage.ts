import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

export function decodeImage(bytes) {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
  const size = { width: image.width(), height: image.height() };
  const pixels = Buffer.from(
    image.readPixels(0, 0, {
      ...size,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Unpremul,
    }),
  );
  return { ...size, colors: pixels.toString('hex').match(/.{8}/g) };
}
