/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import '../../../testing/setUpSkia';

import { createTestFontStore } from '../../../testing/createTestFontStore';
import { scaleRect } from '../../geometry/rects';
import { createRasterizer } from './createRasterizer.web';
import { drawShapes } from './drawShapes';
import { recordRegion } from './recordPicture';

Object.assign(globalThis, { ImageData: jest.fn(data => ({ data })) });

const SIZE = { width: 64, height: 1280 };
const STYLE = { fontSize: 20, lineHeight: 25, maxWidth: 260 };
const { computeWithFonts, getTextEngine } = createTestFontStore();

it.each([0.7, 1.1, 2.1])(
  'rounds a baseline between two rows equally in every block at scale %d',
  async scale => {
    const [{ runs }] = await computeWithFonts(() =>
      getTextEngine('patrickHand').shapeText('T', STYLE),
    );
    const rasterizer = createRasterizer(SIZE.width * SIZE.height);
    const findFirstRow = (baseline, top) => {
      const region = scaleRect({ ...SIZE, x: 0, y: top }, 1 / scale);
      const picture = recordRegion(region, scale, canvas =>
        drawShapes(canvas, [{ x: 0, y: baseline, runs, color: '#000000' }]),
      );
      const { data } = rasterizer.rasterizePicture(picture, SIZE, true);
      return top + Math.floor(data.findIndex(Boolean) / 4 / SIZE.width);
    };

    for (const baseline of [25, 35, 45, 55, 65, 75, 85, 95]) {
      expect(findFirstRow(baseline, -1024)).toBe(findFirstRow(baseline, 0));
    }
  },
);
