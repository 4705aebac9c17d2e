import { sampleLine } from './polylines';
import { applyWobble, createWobble } from './wobble';

const line = sampleLine({ x: 0, y: 0 }, { x: 1000, y: 0 });

describe('applyWobble', () => {
  it.each([
    [0, 0, 0],
    [50, 1.2, 1.6],
    [100, 2.6, 3.2],
  ])(
    'at wobble %d displaces a line by %d to %d px',
    (wobble, minExpected, maxExpected) => {
      const displacement = Math.max(
        ...applyWobble(line, createWobble(7, wobble)).map(({ y }) =>
          Math.abs(y),
        ),
      );
      expect(displacement).toBeGreaterThanOrEqual(minExpected);
      expect(displacement).toBeLessThanOrEqual(maxExpected);
    },
  );

  it('keeps the end points, and depends only on the seed', () => {
    const points = applyWobble(line, createWobble(7, 100));
    expect([points[0], points.at(-1)]).toEqual([line[0], line.at(-1)]);
    expect(applyWobble(line, createWobble(7, 100))).toEqual(points);
    expect(applyWobble(line, createWobble(8, 100))).not.toEqual(points);
  });
});
