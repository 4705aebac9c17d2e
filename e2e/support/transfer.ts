import fs from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';

type TestFile = { name: string; content: string | Uint8Array };

/** Chooses `files` in the Import control of the map list. */
export async function importFiles(page: Page, files: TestFile[]) {
  const pendingChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await (
    await pendingChooser
  ).setFiles(
    files.map(({ name, content }) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    })),
  );
}

export async function downloadFile(button: Locator) {
  const pendingDownload = button
    .page()
    .waitForEvent('download', { timeout: 90_000 });
  await button.click();
  const download = await pendingDownload;
  return {
    name: download.suggestedFilename(),
    content: await fs.readFile(await download.path()),
  };
}

export async function openExportSheet(page: Page) {
  const sheet = page.getByRole('dialog', { name: 'Export' });
  if (!(await sheet.isVisible())) {
    await page.getByRole('button', { name: 'Export', exact: true }).click();
  }
  await sheet.waitFor();
  return sheet;
}

/** Exports the open map. The sheet stays open. */
export async function exportMap(page: Page, format: string) {
  const sheet = await openExportSheet(page);
  await sheet.getByRole('radio', { name: format }).click();
  return downloadFile(sheet.getByRole('button', { name: `Export ${format}` }));
}
