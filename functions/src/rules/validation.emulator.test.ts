import * as constants from '@abstract/records/constants';
import { MAX_NODE_TEXT_LENGTH } from '@abstract/records/limits';
import { RECORD_SCHEMA_VERSION } from '@abstract/records/versions';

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

  it('is denied with an unknown field, also in place of a known one', async () => {
    const space = await createSpace();
    await expectDenied(writeRecord(space, kind, { extra: null }));
    for (const field of [
      ...Object.keys(testRecords[kind].record),
      'schemaVersion',
      'syncedAt',
    ]) {
      await expectDenied(
        writeRecord(space, kind, { [field]: undefined, extra: null }),
      );
    }
  });

  it('is accepted from schema 1 until a later schema has written it', async () => {
    const space = await createSpace();
    const schema1Fields = { schemaVersion: undefined };
    await expectAllowed(writeRecord(space, kind, schema1Fields));
    await expectAllowed(writeRecord(space, kind, schema1Fields));

    await expectAllowed(writeRecord(space, kind));
    await expectDenied(
      writeRecord(space, kind, { ...schema1Fields, updatedAt: LATER }),
    );
  });
});

it.each([
  ['node', { id: 'other' }],
  ['node', { syncedAt: new Date() }],
  ['node', { schemaVersion: RECORD_SCHEMA_VERSION + 1 }],
  ['node', { schemaVersion: String(RECORD_SCHEMA_VERSION) }],
  ['map', { purgeRequestedAt: LATER }],
])('denies a %s with %p', async (kind, fields) => {
  await expectDenied(writeRecord(await createSpace(), kind, fields));
});

it('counts text length in UTF-16 code units', async () => {
  const space = await createSpace();
  const text = '🌱'.padEnd(MAX_NODE_TEXT_LENGTH, '旅');
  await expectAllowed(writeRecord(space, 'node', { text }));
  await expectDenied(writeRecord(space, 'node', { text: `${text}旅` }));
});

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
