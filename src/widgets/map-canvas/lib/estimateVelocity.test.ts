import { appendSample, estimateVelocity } from './estimateVelocity';

const createSamples = (...entries) =>
  entries.map(([time, x]) => ({ time, x, y: 0 })).reduce(appendSample, []);

it.each([
  ['a flick', 1000, 40, [0, 0], [16, 16], [32, 32]],
  [
    'a flick after a slow start',
    2000,
    130,
    [0, 0],
    [30, 1],
    [60, 2],
    [90, 62],
    [120, 122],
  ],
  ['a release after a stop', 0, 100, [0, 0], [16, 16], [32, 32]],
  ['a slip after a stop', 0, 210, [0, 0], [16, 16], [32, 32], [200, 40]],
  ['simultaneous samples', 0, 10, [5, 0], [5, 16], [5, 32]],
])('%s has %d pixels per second', (_name, speed, releaseTime, ...entries) => {
  expect(estimateVelocity(createSamples(...entries), releaseTime)).toEqual({
    x: expect.closeTo(speed),
    y: 0,
  });
});
