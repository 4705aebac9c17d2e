import { getButton, getHeading } from '../support/library';
import { expect, test } from '../support/test';

test('describes Plus and offers sign-in instead of a store', async ({
  page,
}) => {
  await page.goto('/?screen=plus');
  await expect(getHeading(page, 'Free')).toBeVisible();
  await expect(
    page.getByRole('button', { name: /Restore purchases|Developer panel/ }),
  ).toHaveCount(0);

  await page.getByRole('button', { name: 'About Plus' }).click();
  await expect(getHeading(page, 'Get Plus in the phone app')).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveCount(6);
  await expect(page.getByRole('radio')).toHaveCount(0);

  await getButton(page, 'Sign in').click();
  await expect(getHeading(page, 'Account')).toBeVisible();
});
