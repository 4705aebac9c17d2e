import { unzipSync } from 'fflate';

import {
  addNode,
  createMap,
  expectOutline,
  getNode,
  getTextEditor,
  tapButton,
  waitForCanvas,
  waitUntilSaved,
} from './support/canvas';
import { getButton } from './support/library';
import { openSeededMap } from './support/openSeededMap';
import { accessStorage, readStoredMaps, seedMaps } from './support/seed';
import { expect, test } from './support/test';
import { downloadFile } from './support/transfer';

test('two tabs keep each other’s edits', async ({ page, context }) => {
  await openSeededMap(page, 'Trip');
  const otherPage = await context.newPage();
  await otherPage.goto(page.url());
  await waitForCanvas(otherPage);

  await Promise.all([
    addNode(page, 'Trip', 'Visa'),
    addNode(otherPage, 'Trip', 'Hotel'),
  ]);
  await expect(getNode(page, 'Hotel')).toBeAttached();
  await expect(getNode(otherPage, 'Visa')).toBeAttached();

  for (const tab of [page, otherPage]) {
    await tab.reload();
    await expect(getNode(tab, 'Visa')).toBeAttached();
    await expect(getNode(tab, 'Hotel')).toBeAttached();
  }
});

test('text survives a reload with the editor open, even before its write', async ({
  page,
}) => {
  await page.goto('/');
  await createMap(page, 'School');
  await waitUntilSaved(page);
  const [{ map }] = await readStoredMaps(page);
  await tapButton(page, 'Add');
  await expect(getTextEditor(page)).toBeFocused();
  await page.keyboard.type('Exam');

  // Holding the map's lock keeps the remaining writes pending until the unload.
  await page.evaluate(
    lockName =>
      new Promise(resolve =>
        navigator.locks.request(
          lockName,
          () => new Promise(() => resolve(null)),
        ),
      ),
    `inksprig/map/${map.id}`,
  );
  await page.keyboard.type(' Friday');
  await page.reload();

  await expectOutline(page, ['School', '  Exam Friday']);
});

test('a rejected write shows a warning with Export until it is stored', async ({
  page,
}) => {
  await openSeededMap(page, 'Trip');
  const restoreWrites = await page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('', 'QuotaExceededError');
    };
    return () => void (IDBObjectStore.prototype.put = put);
  });
  await addNode(page, 'Trip', 'Visa');

  const warning = page
    .getByRole('alert')
    .filter({ hasText: 'Changes can’t be stored' });
  await expect(warning).toBeVisible();
  await expect(
    page.getByRole('img', { name: 'Saved', exact: true }),
  ).toBeHidden();
  const { content } = await downloadFile(getButton(warning, 'Export'));
  expect(Buffer.concat(Object.values(unzipSync(content))).toString()).toContain(
    'Visa',
  );

  const dialogEvent = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  const dialog = await dialogEvent;
  expect(dialog.type()).toBe('beforeunload');
  await dialog.dismiss();

  await restoreWrites.evaluate(restore => restore());
  await expect(warning).toBeHidden();
  const [{ nodes }] = await readStoredMaps(page);
  expect([...nodes.values()].map(node => node.text)).toEqual(['Trip', 'Visa']);
});

test('a map with a damaged segment opens with a notice @responsive', async ({
  page,
}) => {
  await openSeededMap(page, 'Trip');
  await addNode(page, 'Trip', 'Visa');
  await addNode(page, 'Trip', 'Hotel');
  await waitUntilSaved(page);
  const [key, value] = (await accessStorage(page)).find(([storedKey]) =>
    storedKey.startsWith('map/'),
  );
  const damagedEntry = [key, value.replace('"Trip"', '"Trip')];
  await accessStorage(page, [damagedEntry]);
  await page.reload();

  await expectOutline(page, ['Trip', '  Visa', '  Hotel']);
  const notice = page.getByRole('status').filter({ hasText: 'was damaged' });
  await getButton(notice, 'Dismiss').click();
  await expect(notice).toBeHidden();
  expect(await accessStorage(page)).toContainEqual(damagedEntry);
});

test('an unrecoverable map is kept, and the other maps still open', async ({
  page,
}) => {
  const [damagedId] = await seedMaps(page, [
    { nodeCount: 1, title: 'Damaged' },
    { nodeCount: 1, title: 'Intact' },
  ]);
  const [key] = (await accessStorage(page)).find(([storedKey]) =>
    storedKey.startsWith(`map/${damagedId}`),
  );
  await accessStorage(page, [[key, '[["n",']]);

  await page.goto(`/?screen=map&mapId=${damagedId}`);
  await expect(
    page.getByRole('heading', { name: /can’t be (read|opened)/ }),
  ).toBeVisible();
  await page.goto('/?screen=maps');
  await getButton(page, 'Intact').click();
  await expectOutline(page, ['Intact']);
  expect(await accessStorage(page)).toContainEqual([key, '[["n",']);
});
