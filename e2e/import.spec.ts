import {
  describeContent,
  readFixture,
} from '@features/import-map/testing/documentContent';
import { XMIND_JSON } from '@features/import-map/testing/xmindContents';
import { createZip } from '@shared/lib/outline/testing/outlineHelpers';

import { expectOutline, getNode, selectNode } from './support/canvas';
import { openSeededMap } from './support/openSeededMap';
import { readStoredMaps, seedMaps } from './support/seed';
import { expect, test } from './support/test';
import { downloadFile, exportMap, importFiles } from './support/transfer';

async function readStoredContent(page) {
  return new Set((await readStoredMaps(page)).map(describeContent));
}

async function clearSiteData(page) {
  const { origin } = new URL(page.url());
  await page.goto('about:blank');
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', {
    origin,
    storageTypes: 'all',
  });
  await page.goto('/');
  await expect(page.getByText('No maps yet')).toBeVisible();
}

test('a JSON export restores everything after site data is cleared @responsive', async ({
  page,
}) => {
  await page.goto('/');
  await importFiles(page, [
    { name: 'Trip.json', content: readFixture('version-1-export.json') },
  ]);
  await expect(page.getByText('Plus stickers will become stars')).toBeVisible();
  await page.getByRole('button', { name: 'Import anyway' }).click();
  await expect(getNode(page, 'Kyoto')).toBeVisible();
  const file = await exportMap(page, 'JSON');
  const expectedContent = await readStoredContent(page);
  expect(JSON.parse(file.content.toString())).toMatchObject({
    schemaVersion: 1,
    decorations: [{ kind: 'sticker' }, { kind: 'note' }, { kind: 'stroke' }],
    relations: [{ label: 'same day' }],
  });

  await clearSiteData(page);
  await importFiles(page, [file]);

  await expect(getNode(page, 'Kyoto')).toBeVisible();
  expect(await readStoredContent(page)).toEqual(expectedContent);
});

test('Import restores the file of "Back up all maps"', async ({ page }) => {
  await seedMaps(page, [
    { nodeCount: 40, title: 'Plan' },
    { nodeCount: 5, title: 'Plan' },
  ]);
  await page.goto('/?screen=settings');
  const file = await downloadFile(
    page.getByRole('button', { name: 'Back up all maps' }),
  );
  const expectedContent = await readStoredContent(page);

  await clearSiteData(page);
  await importFiles(page, [file]);

  await expect(
    page.getByRole('dialog', { name: '2 maps imported' }),
  ).toBeVisible();
  await page.getByRole('button', { name: 'OK' }).click();
  await importFiles(page, [file]);
  await expect(
    page.getByRole('dialog', { name: 'Nothing to restore' }),
  ).toContainText('2 maps are already here');
  expect(await readStoredContent(page)).toEqual(expectedContent);
});

test('a file dropped on a map can be cancelled, or goes under the selection', async ({
  page,
}) => {
  await openSeededMap(page, 'Year(July)');
  await selectNode(page, 'July');
  const dataTransfer = await page.evaluateHandle(() => {
    const transfer = new DataTransfer();
    transfer.items.add(new File(['mindmap\n  ((Camp))\n    Tent'], 'Camp.mmd'));
    return transfer;
  });
  // The first read of a file stays pending until the test resumes it.
  const pendingRead = await page.evaluateHandle(() => {
    const { arrayBuffer } = Blob.prototype;
    const { promise, resolve } = Promise.withResolvers();
    Blob.prototype.arrayBuffer = function () {
      return promise.then(() => arrayBuffer.call(this));
    };
    return { resume: resolve };
  });

  await page.dispatchEvent('body', 'drop', { dataTransfer });
  const dialog = page.getByRole('dialog', { name: 'Importing…' });
  await dialog.getByRole('button', { name: 'Cancel' }).click();
  await expect(dialog).toBeHidden();
  await pendingRead.evaluate(read => read.resume(null));

  await page.dispatchEvent('body', 'dragenter', { dataTransfer });
  await expect(page.getByText('Drop to add to this map')).toBeVisible();
  await page.dispatchEvent('body', 'drop', { dataTransfer });
  await expectOutline(page, ['Year', '  July', '    Camp', '      Tent']);
  await page.keyboard.press('ControlOrMeta+z');
  await expectOutline(page, ['Year', '  July']);
});

test('dropped files give a summary of maps, omissions and failures', async ({
  page,
}) => {
  await page.goto('/');
  await expect(page.getByText('No maps yet')).toBeVisible();
  const dataTransfer = await page.evaluateHandle(
    xmindBytes => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([new Uint8Array(xmindBytes)], 'Plan.xmind'));
      transfer.items.add(new File(['<opml>\n<body>\n</opml>'], 'Broken.opml'));
      return transfer;
    },
    [...createZip({ 'content.json': XMIND_JSON })],
  );

  await page.dispatchEvent('body', 'dragenter', { dataTransfer });
  await expect(page.getByText('Drop to import')).toBeVisible();
  await page.dispatchEvent('body', 'drop', { dataTransfer });

  const summary = page.getByRole('dialog', { name: '2 maps imported' });
  await expect(summary).toContainText('Not carried over: 1 image, 1 icon.');
  await expect(summary.getByRole('alert')).toContainText(
    /Broken\.opml.*damaged.*line 3/,
  );
  await summary.getByRole('button', { name: 'OK' }).click();
  await expect(
    page.getByRole('button', { name: 'Budget', exact: true }),
  ).toBeVisible();
});
