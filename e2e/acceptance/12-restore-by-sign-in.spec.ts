import { grantPlus } from '../support/plus';
import { readStoredMaps } from '../support/seed';
import {
  ANDROID_OPTIONS,
  createMapSeed,
  createTestEmail,
  expectMapTitles,
  signIn,
  test,
  waitUntilSynced,
} from '../support/sync';
import { expect } from '../support/test';

test('acceptance check 12: signing in with Apple on a new device downloads the cloud maps', async ({
  openDevice,
}) => {
  const email = createTestEmail();
  const [lostDevice, newDevice] = await Promise.all([
    openDevice([
      createMapSeed('Kyoto trip', 'Temples', 'Food'),
      {
        ...createMapSeed('Garden', 'Tomatoes'),
        style: { paperType: 'dot', paperColor: 'mint' },
      },
    ]),
    openDevice([], ANDROID_OPTIONS),
  ]);
  const expectedDocuments = await readStoredMaps(lostDevice);
  await grantPlus(lostDevice);
  await signIn(lostDevice, 'Apple', email);
  await waitUntilSynced(lostDevice);
  await lostDevice.close();

  await signIn(newDevice, 'Apple', email);

  await expectMapTitles(newDevice, ['Garden', 'Kyoto trip']);
  await expect.poll(() => readStoredMaps(newDevice)).toEqual(expectedDocuments);
});
