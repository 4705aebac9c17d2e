import fc from 'fast-check';

import { listStrips } from './listStrips';

const page = { region: { x: -120, y: -75 } };
const MAX_PIXEL_COUNT = 1_000_000;

it('covers each row once, in strips of at most maxPixelCount', () => {
  const length = fc.integer({ min: 1, max: 32_767 });
  const scale = fc.constantFrom(0.37, 1, 4);
  fc.assert(
    fc.property(fc.record({ width: length, height: length, scale }), size => {
      let expectedTop = 0;
      const strips = listStrips(page, size, MAX_PIXEL_COUNT);
      for (const { pixelRect, region } of strips) {
        expect(pixelRect.y).toBe(expectedTop);
        expect(pixelRect.height).toBeGreaterThan(0);
        expect(pixelRect.width * pixelRect.height).toBeLessThanOrEqual(
          MAX_PIXEL_COUNT,
        );
        expect((region.y - page.region.y) * size.scale).toBeCloseTo(
          expectedTop,
        );
        expectedTop += pixelRect.height;
      }
      expect(expectedTop).toBe(size.height);
    }),
  );
});
