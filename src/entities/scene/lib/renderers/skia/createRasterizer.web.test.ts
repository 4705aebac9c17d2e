/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import '../../../testing/setUpSkia';

import { createRasterizer } from './createRasterizer.web';
import { getPaint } from './drawShapes';
import { recordPicture } from './recordPicture';

Object.assign(globalThis, {
  ImageData: jest.fn(channels => ({ data: [...channels] })),
});

it('returns unpremultiplied pixels, without those of the previous picture', () => {
  const rasterizer = createRasterizer(4);
  const rasterizePixel = (x, paint) => {
    const rect = { x, y: 0, width: 1, height: 1 };
    return rasterizer.rasterizePicture(
      recordPicture(rect, canvas => canvas.drawRect(rect, paint)),
      { width: 2, height: 1 },
      true,
    ).data;
  };
  expect(rasterizePixel(0, getPaint('#102030'))).toEqual([
    16, 32, 48, 255, 0, 0, 0, 0,
  ]);
  expect(rasterizePixel(1, getPaint('#FF6400', 0.2))).toEqual([
    0, 0, 0, 0, 255, 100, 0, 51,
  ]);
});
