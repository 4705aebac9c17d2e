import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

import { drawShapes } from '../lib/renderers/skia/drawShapes';
import { createTextShapes } from '../lib/shapes/textShapes';

const STYLE = { fontSize: 40, lineHeight: 80, maxWidth: 400 };
const MARGIN = 20;

export const computeArea = pixels =>
  pixels.reduce((sum, { alpha }) => sum + alpha, 0);

/** Draws `text` in black, and returns its visible pixels. */
export async function rasterizeText(fontStore, text, font = 'patrickHand') {
  const lines = await fontStore.computeWithFonts(() =>
    createTextShapes(text, fontStore.getTextEngine(font), {
      rect: { x: MARGIN, y: 0, width: 0, height: 0 },
      style: STYLE,
      color: '#000000',
      align: 'left',
    }),
  );
  const width =
    Math.ceil(Math.max(...lines.map(line => line.width))) + 2 * MARGIN;
  const height = lines.length * STYLE.lineHeight;
  const surface = Skia.Surface.Make(width, height);
  drawShapes(surface.getCanvas(), lines);
  const image = surface.makeImageSnapshot();
  const bytes = Buffer.from(
    image.readPixels(0, 0, {
      width,
      height,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Unpremul,
    }),
  );
  [image, surface].forEach(resource => resource.dispose());

  const pixels = [];
  for (let index = 0; index < width * height; index++) {
    const alpha = bytes[4 * index + 3] / 0xff;
    if (alpha > 0.1) {
      pixels.push({
        alpha,
        x: index % width,
        y: Math.floor(index / width),
        color: bytes.toString('hex', 4 * index, 4 * index + 3),
      });
    }
  }
  return pixels;
}
