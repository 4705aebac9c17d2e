import { randomBytes } from 'node:crypto';

import { checkStartupSize } from './checkStartupSize';

/** About 150 kB gzipped. */
const createChunk = (fileName, fields = {}) => ({
  fileName,
  code: randomBytes(150_000).toString('base64'),
  isEntry: false,
  imports: [],
  moduleIds: [`/src/${fileName}.ts`],
  ...fields,
});

it('counts the entry, its static imports and Japanese, but no other chunk', () => {
  const chunks = [
    createChunk('index', { isEntry: true, imports: ['shared'] }),
    createChunk('shared', { imports: ['index'] }),
    createChunk('SyncScreen'),
  ];

  expect(checkStartupSize(chunks)).toEqual([]);
  expect(
    checkStartupSize([...chunks, createChunk('japaneseResources')]),
  ).toEqual([expect.stringContaining('exceeds MAX_STARTUP_BYTE_COUNT')]);
});
