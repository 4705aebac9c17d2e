import { readStoredMaps } from '../support/seed';
import {
  ANDROID_OPTIONS,
  enterPairCode,
  expectMapTitles,
  getPairCode,
  MAC_OPTIONS,
  startPairing,
  test,
} from '../support/sync';
import { expect } from '../support/test';

const decorations = [
  { kind: 'note', text: 'Book early 予約', color: 'yellow', dx: 80, dy: 60 },
  { kind: 'sticker', stickerId: 'heart', color: 'red', dx: 0, dy: -40 },
  {
    kind: 'stroke',
    strokeTool: 'highlighter',
    color: 'lime',
    points: [0, 0, 30.5, 2, 60, -1],
    dx: -30,
    dy: 0,
  },
];
const mapWithEveryRecordKind = {
  style: { layout: 'right', wobble: 80 },
  root: {
    text: 'Kyoto trip',
    children: [
      { key: 'temples', text: 'Temples', children: [], decorations },
      { text: 'Food', children: [{ key: 'tea', text: 'Tea', children: [] }] },
    ],
  },
  relations: [{ fromKey: 'tea', toKey: 'temples', label: 'same day' }],
};

test('acceptance check 8: a code gives a second device the same maps, and a third is refused', async ({
  openDevice,
}) => {
  const [laptop, phone, thirdDevice] = await Promise.all([
    openDevice([mapWithEveryRecordKind], MAC_OPTIONS),
    openDevice([], ANDROID_OPTIONS),
    openDevice(),
  ]);
  const [expectedDocument] = await readStoredMaps(laptop);
  expect(expectedDocument.decorations.size).toBe(3);
  expect(expectedDocument.relations.size).toBe(1);

  const code = await startPairing(laptop);
  expect(code).toMatch(/^[A-HJ-NP-Z2-9]{4} [A-HJ-NP-Z2-9]{4}$/);
  await enterPairCode(phone, code.toLowerCase().replace(' ', '－'));

  await expect.poll(() => readStoredMaps(phone)).toEqual([expectedDocument]);
  await expect(phone.getByText('Chrome (Mac)')).toBeVisible();
  await expect(laptop.getByText('Chrome (Android)')).toBeVisible();
  await expect(getPairCode(laptop)).toBeHidden();
  await expectMapTitles(phone, ['Kyoto trip']);

  await enterPairCode(thirdDevice, code);
  await expect(thirdDevice.getByRole('alert')).toHaveText(
    'This space already has 2 devices.',
  );
  expect(await readStoredMaps(thirdDevice)).toEqual([]);
});
