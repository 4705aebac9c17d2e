import {
  computeFitViewport,
  computeRevealViewport,
  followPointers,
  getNextZoom,
} from './viewportMath';

const area = { x: 0, y: 100, width: 400, height: 400 };
const identity = { x: 0, y: 0, zoom: 1 };

describe('viewportMath', () => {
  it.each([
    [200, 2],
    [900, 4],
    [5, 0.25],
  ])('pinches from a span of 100 to %d about the pointers', (span, zoom) => {
    const createPoints = width => [
      { x: 100 - width / 2, y: 50 },
      { x: 100 + width / 2, y: 50 },
    ];

    expect(
      followPointers(identity, createPoints(100), createPoints(span)),
    ).toEqual({ x: 100 - 100 * zoom, y: 50 - 50 * zoom, zoom });
  });

  it('steps the zoom within its limits', () => {
    expect([
      getNextZoom(1.1, 1),
      getNextZoom(1.1, -1),
      getNextZoom(4, 1),
    ]).toEqual([1.25, 1, 4]);
  });

  it('fits a map in the area', () => {
    const bounds = { x: -100, y: -100, width: 800, height: 200 };

    expect(computeFitViewport({ bounds }, area)).toEqual({
      x: 50,
      y: 300,
      zoom: 0.5,
    });
  });

  it('fits a large map below 25%, from where a pinch only zooms in', () => {
    const bounds = { x: -100, y: -100, width: 8000, height: 200 };
    const viewport = computeFitViewport({ bounds }, area);
    const getPinchZoom = span =>
      followPointers(
        viewport,
        [
          { x: 0, y: 0 },
          { x: 100, y: 0 },
        ],
        [
          { x: 0, y: 0 },
          { x: span, y: 0 },
        ],
      ).zoom;

    expect(viewport).toEqual({ x: 5, y: 300, zoom: 0.05 });
    expect([50, 200].map(getPinchZoom)).toEqual([0.05, 0.1]);
  });

  it('reveals a rectangle with the least movement', () => {
    const rect = { x: 100, y: 200, width: 80, height: 30 };

    expect(computeRevealViewport(identity, rect, area)).toEqual(identity);
    expect(computeRevealViewport(identity, { ...rect, y: 600 }, area)).toEqual({
      x: 0,
      y: -130,
      zoom: 1,
    });
  });

  it('zooms out until a wide rectangle fits', () => {
    const rect = { x: 0, y: 50, width: 200, height: 30 };

    expect(
      computeRevealViewport({ ...identity, zoom: 3 }, rect, area).zoom,
    ).toBe(2);
  });
});
