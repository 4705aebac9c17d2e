import { FIELDS_BY_KIND } from '@abstract/records/fields/fieldTables';
import { listFieldValues } from '@abstract/records/testing/listFieldValues';

import {
  expectAllowed,
  setUpRulesEnvironment,
} from '../testing/setUpRulesEnvironment';

const { createSpace, writeRecord } = setUpRulesEnvironment();

const TIMESTAMP = '2030-01-01T00:00:00.000Z';

describe.each(Object.entries(FIELDS_BY_KIND))('a %s', (kind, table) => {
  const fields = listFieldValues(table).filter(({ name }) => name !== 'id');
  let space;
  let recordCount = 0;

  beforeAll(async () => {
    space = await createSpace({ allowsPlusContent: true });
  });

  /** Writes each value to a new record. A purge request needs `deletedAt`. */
  async function listAcceptedValues(name, values) {
    const results = await Promise.allSettled(
      values.map(value =>
        writeRecord(space, kind, {
          documentId: `record-${recordCount++}`,
          deletedAt: TIMESTAMP,
          [name]: value,
        }),
      ),
    );
    return values.filter((_, index) => results[index].status === 'fulfilled');
  }

  it.each(fields)(
    'accepts exactly the values of $name that the field table accepts',
    async ({ name, isOptional, validValues, invalidValues }) => {
      expect(validValues).not.toEqual([]);
      expect(
        await listAcceptedValues(name, [
          ...validValues,
          ...invalidValues,
          undefined,
        ]),
      ).toStrictEqual(isOptional ? [...validValues, undefined] : validValues);
    },
  );

  it('is created and updated with every field, within the expression limit', async () => {
    const record = {
      ...Object.fromEntries(
        fields.map(({ name, validValues }) => [name, validValues[0]]),
      ),
      origin: {
        spaceId: 'space',
        updatedAt: TIMESTAMP,
        updatedBy: 'device',
        schemaVersion: 1,
        baseValues: { text: 'Old' },
      },
      ...(kind === 'map' && {
        firstUpload: { recordCount: 1, startTime: 0 },
      }),
    };
    await expectAllowed(writeRecord(space, kind, record));
    await expectAllowed(writeRecord(space, kind, record));
  });
});
