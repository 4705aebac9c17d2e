import { checkProductionModules } from './checkModules';

const checkPaths = modulePaths =>
  checkProductionModules({ name: 'ios', entryPath: 'index.js', modulePaths });

it('reports modules from dev/ and test doubles, but not similar library paths', () => {
  expect(
    checkPaths([
      'index.js',
      'dev/billing/createFakeBilling.ts',
      'src/shared/services/storage/testing/createMemoryStorage.ts',
      'src/shared/services/device-info/types.ts',
      'node_modules/library/dev/index.js',
    ]),
  ).toEqual([
    'ios: contains development module dev/billing/createFakeBilling.ts',
    'ios: contains development module src/shared/services/storage/testing/createMemoryStorage.ts',
  ]);
});

it('fails when the paths are not relative to the repository root', () => {
  expect(checkPaths(['/repository/index.js'])).toHaveLength(1);
});
