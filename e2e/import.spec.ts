import {
  describeContent,
  readFixture,
} from '@features/import-map/testing/documentContent';
import { createZip } from '@shared/lib/outline/testing/outlineHelpers';
import { XMIND_JSON } from '@shared/lib/outline/testing/xmindContents';

import { getNode } from './support/canvas';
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
  expect(await readStoredContent(page)).toEqual(expectedContent);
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
