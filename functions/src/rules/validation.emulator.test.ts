import * as constants from '@abstract/records/constants';
import * as limits from '@abstract/records/limits';

import {
  expectAllowed,
  expectDenied,
  setUpRulesEnvironment,
} from '../testing/setUpRulesEnvironment';
import { testRecords } from '../testing/testRecords';

const { createSpace, writeRecord } = setUpRulesEnvironment();

const EARLIER = '2029-12-31T23:59:59.999Z';
const LATER = '2030-01-01T00:00:00.001Z';

describe.each(Object.keys(testRecords))('a %s', kind => {
  it('is accepted in an equal or newer version and denied in a stale one', async () => {
    const space = await createSpace();
    await expectAllowed(writeRecord(space, kind));

    await expectDenied(
      writeRecord(space, kind, { updatedAt: EARLIER, updatedBy: 'device-z' }),
    );
    await expectDenied(writeRecord(space, kind, { updatedBy: 'device-a' }));
    await expectAllowed(writeRecord(space, kind));
    await expectAllowed(writeRecord(space, kind, { updatedBy: 'device-z' }));
    await expectAllowed(
      writeRecord(space, kind, {
        updatedAt: LATER,
        deletedAt: LATER,
        updatedBy: 'device-a',
      }),
    );
  });

  it('is denied with an extra, a substituted or a mistyped field', async () => {
    const space = await createSpace();
    await expectDenied(writeRecord(space, kind, { extra: null }));
    for (const field of [
      ...Object.keys(testRecords[kind].record),
      'syncedAt',
    ]) {
      await expectDenied(
        writeRecord(space, kind, { [field]: undefined, extra: null }),
      );
      await expectDenied(writeRecord(space, kind, { [field]: { a: 1, b: 2 } }));
    }
  });
});

it.each([
  ['node', { id: 'other' }],
  ['node', { syncedAt: new Date() }],
  ['node', { updatedAt: 'tomorrow' }],
  ['node', { deletedAt: '' }],
  ['node', { mapId: 'a/b' }],
  ['node', { parentId: 'a'.repeat(65) }],
  ['node', { order: NaN }],
  ['node', { offsetX: Infinity }],
  ['map', { wobble: -1 }],
  ['map', { wobble: 0.5 }],
  ['map', { wobble: limits.MAX_WOBBLE + 1 }],
  ['map', { rev: -1 }],
  ['map', { purgeRequestedAt: LATER }],
  ['stroke', { points: [0] }],
  ['relation', { label: null }],
])('denies a %s with %p', async (kind, fields) => {
  await expectDenied(writeRecord(await createSpace(), kind, fields));
});

it.each([
  ['map', 'title', limits.MAX_TITLE_LENGTH],
  ['node', 'text', limits.MAX_NODE_TEXT_LENGTH],
  ['note', 'text', limits.MAX_NOTE_TEXT_LENGTH],
  ['relation', 'label', limits.MAX_RELATION_LABEL_LENGTH],
  ['stroke', 'points', limits.MAX_STROKE_COORDINATE_COUNT],
])('limits %s.%s to a length of %d', async (kind, field, maxLength) => {
  const space = await createSpace();
  const writeLength = length =>
    writeRecord(space, kind, {
      [field]:
        field === 'points' ? Array(length).fill(1) : '🌱'.padEnd(length, '旅'),
    });

  await expectAllowed(writeLength(maxLength));
  await expectDenied(writeLength(maxLength + 1));
});

it.each([
  ['map', 'layout', constants.MAP_LAYOUTS],
  ['map', 'font', constants.MAP_FONTS],
  ['map', 'paperType', constants.PAPER_TYPES],
  ['map', 'paperColor', constants.PAPER_COLORS],
  ['node', 'markerColor', constants.MARKER_COLORS],
  ['node', 'side', constants.NODE_SIDES],
  ['note', 'color', constants.NOTE_COLORS],
  ['sticker', 'stickerId', constants.STICKER_IDS],
  ['stroke', 'color', constants.STROKE_COLORS],
  ['stroke', 'strokeTool', constants.STROKE_TOOLS],
])(
  'accepts exactly the values of %s.%s that the app defines',
  async (kind, field, values) => {
    const space = await createSpace({ allowsPlusContent: true });
    await expectAllowed(
      Promise.all(
        values.map(value => writeRecord(space, kind, { [field]: value })),
      ),
    );
    await expectDenied(writeRecord(space, kind, { [field]: 'unknown' }));
  },
);

it('accepts only free paper and stickers without allowsPlusContent', async () => {
  const space = await createSpace();
  await expectDenied(writeRecord(space, 'map', { paperType: 'dot' }));
  await expectAllowed(
    writeRecord(space, 'map', {
      paperType: constants.DEFAULT_PAPER_TYPE,
      paperColor: constants.DEFAULT_PAPER_COLOR,
    }),
  );
  await expectDenied(writeRecord(space, 'map', { paperColor: 'kraft' }));
  for (const stickerId of constants.FREE_STICKER_IDS) {
    await expectAllowed(writeRecord(space, 'sticker', { stickerId }));
  }
  for (const stickerId of constants.PLUS_STICKER_IDS) {
    await expectDenied(writeRecord(space, 'sticker', { stickerId }));
  }
});

it('allows restoring a deleted map until its purge is requested', async () => {
  const space = await createSpace();
  await writeRecord(space, 'map', { deletedAt: EARLIER });
  await expectAllowed(writeRecord(space, 'map'));

  await writeRecord(space, 'map', {
    deletedAt: LATER,
    purgeRequestedAt: LATER,
  });
  await expectDenied(writeRecord(space, 'map', { updatedAt: LATER }));
});
