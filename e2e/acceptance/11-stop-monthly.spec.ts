import { getButton, getHeading } from '../support/library';
import { backdatePurchase, grantPlus } from '../support/plus';
import { expect, test } from '../support/test';

test('acceptance check 11: buying lifetime during a monthly plan offers Stop monthly @responsive', async ({
  page,
}) => {
  const stopButton = getButton(page, 'Stop monthly');
  await page.goto('/?screen=plus');
  await grantPlus(page, 'monthly');
  await backdatePurchase(page, 20);
  await expect(getHeading(page, 'Monthly')).toBeVisible();

  await page.getByRole('button', { name: 'Switch to lifetime' }).click();
  await getButton(page, 'Buy lifetime').click();
  await expect(getHeading(page, 'Plus is yours for good')).toBeVisible();
  await expect(stopButton).toBeVisible();

  await getButton(page, 'Done').click();
  await expect(getHeading(page, 'Lifetime')).toBeVisible();
  await stopButton.click();
  await getButton(page, 'Cancel subscription').click();
  await expect(stopButton).toBeHidden();
  await expect(getHeading(page, 'Lifetime')).toBeVisible();
});
