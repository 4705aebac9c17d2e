import { getButton, getHeading } from '../support/library';
import { backdatePurchase, buyOnPaywall } from '../support/plus';
import { expect, test } from '../support/test';

test('acceptance check 10: a trial that ends in 2 days is announced on each app open @responsive', async ({
  page,
}) => {
  const reminder = page.getByRole('dialog', {
    name: 'Your free trial ends in 2 days',
  });
  await page.goto('/?screen=paywall');
  await buyOnPaywall(page, 'Monthly');
  await expect(page).not.toHaveURL(/paywall/);
  await backdatePurchase(page, 12);

  await page.goto('/');
  await expect(reminder).toContainText(
    'The monthly plan starts then. You’ll be charged $2.99 a month',
  );
  await getButton(reminder, 'OK').click();
  await expect(reminder).toBeHidden();

  await page.reload();
  await getButton(reminder, 'Review plan').click();
  await expect(getHeading(page, 'Free trial')).toBeVisible();
});
