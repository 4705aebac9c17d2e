import { getButton } from '../support/library';
import { buyOnPaywall, getPaywall } from '../support/plus';
import { seedMaps } from '../support/seed';
import { expect, test } from '../support/test';
import { openExportSheet } from '../support/transfer';

test('acceptance check 9: 4× opens the paywall, and a purchase returns to the sheet @responsive', async ({
  page,
}) => {
  const [mapId] = await seedMaps(page, [{ nodeCount: 4 }]);
  await page.goto(`/?screen=map&mapId=${mapId}`);
  const sheet = await openExportSheet(page);
  const scaleOption = sheet.getByRole('radio', { name: '4×' });

  await scaleOption.click();
  await expect(getPaywall(page)).toBeVisible();
  await expect(page.getByRole('radio')).toHaveText([
    /Monthly.*14 days free.*\$2\.99.*per month/,
    /Annual.*\$19\.99.*per year/,
    /Lifetime.*\$49\.99.*once/,
  ]);

  await getButton(page, 'Close').click();
  await expect(scaleOption).not.toBeChecked();

  await scaleOption.click();
  await buyOnPaywall(page, 'Annual');
  await expect(scaleOption).toBeChecked();
  await expect(getPaywall(page)).toBeHidden();
});
