/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import '@entities/scene/testing/setUpSkia';

import { Skia } from '@shopify/react-native-skia';
import fc from 'fast-check';

import { tracePath } from '@entities/scene/lib/geometry/tracePath';

import { AsciiBuffer } from './AsciiBuffer';
import { writePathData } from './writePathData';

function serializePath(path) {
  const buffer = new AsciiBuffer();
  writePathData(buffer, path);
  return Buffer.from(buffer.drainBytes()).toString();
}

const coordinateArbitrary = fc
  .integer({ min: -30_000, max: 30_000 })
  .map(hundredths => hundredths / 100);
const splineArbitrary = fc
  .array(fc.tuple(coordinateArbitrary, coordinateArbitrary), {
    minLength: 1,
    maxLength: 40,
    size: 'max',
  })
  .map(points => points.flat());
const contourArbitrary = fc.record({
  splines: fc.array(splineArbitrary, { minLength: 2, maxLength: 4 }),
  isClosed: fc.boolean(),
});

describe('writePathData', () => {
  it('is parsed as the commands that the canvas draws, to within its rounding', () => {
    fc.assert(
      fc.property(
        fc.array(contourArbitrary, { minLength: 1, maxLength: 3 }),
        path => {
          const expected = tracePath(path, Skia.PathBuilder.Make())
            .build()
            .toCmds()
            .flat();
          const actual = Skia.Path.MakeFromSVGString(serializePath(path))
            .toCmds()
            .flat();
          expect(actual).toHaveLength(expected.length);
          expect(
            actual.filter(
              (value, index) => Math.abs(value - expected[index]) > 0.06,
            ),
          ).toEqual([]);
        },
      ),
      { seed: 1 },
    );
  });

  it('closes a single point, which SVG would otherwise not stroke', () => {
    expect(serializePath([{ splines: [[1.26, -2]], isClosed: false }])).toBe(
      'M 1.3-2z',
    );
  });
});
