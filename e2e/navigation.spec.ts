import { expectOutline, getNode, submitText } from './support/canvas';
import { createOutline, getButton, getHeading } from './support/library';
import { openSeededMap } from './support/openSeededMap';
import { accessStorage, readStoredMaps, seedMaps } from './support/seed';
import { expect, test } from './support/test';

const readStoredSettings = async page =>
  new Map(await accessStorage(page)).get('persist:settings') ?? '';

test('each screen has a URL that survives reload and Back on a sub-path', async ({
  page,
}) => {
  await page.route('**/apps/inksprig/**', route =>
    route.continue({
      url: route.request().url().replace('/apps/inksprig', ''),
    }),
  );
  await page.goto('/apps/inksprig/');
  await getButton(page, 'Settings').click();
  await getButton(page, 'About').click();
  await expect(page).toHaveURL('/apps/inksprig/?screen=about');
  await expect(page).toHaveTitle('About – Inksprig');

  await page.reload();
  await expect(page.getByText(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
  // React Navigation sets the title when it starts to listen to the history.
  await expect(page).toHaveTitle('About – Inksprig');
  await page.goBack();
  await expect(getHeading(page, 'Settings')).toBeVisible();

  await page.goto('/apps/inksprig/?screen=font-licenses');
  await page.getByRole('button', { name: 'Patrick Hand' }).click();
  await expect(page.getByRole('dialog')).toContainText('SIL OPEN FONT LICENSE');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Privacy').click();
  await expect(page.getByText('a cloud store in Tokyo')).toBeVisible();
});

test('the Back of the browser keeps the state of the screens beneath', async ({
  page,
}) => {
  await seedMaps(page, [{ root: createOutline('Trip') }]);
  await page.goto('/');
  const searchField = page.getByRole('searchbox', { name: 'Search maps' });
  await searchField.fill('trip');
  await expect(page.getByText('Found in 1 map')).toBeVisible();
  await getButton(page, 'Trip').click();
  await getButton(page, 'Style').click();
  await page.getByRole('radio', { name: 'Dot' }).click();
  await expect(page).toHaveURL('/?screen=paywall');

  await page.goBack();
  await expect(page.getByRole('radio', { name: 'Grid' })).toBeChecked();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getNode(page, 'Trip')).toBeVisible();
  await page.goBack();

  await expect(searchField).toHaveValue('trip');
});

test('Back closes a sheet, then the text view, and adds no step after they are closed', async ({
  page,
}) => {
  const rootRow = page.getByRole('textbox', { name: 'Central topic' });
  await openSeededMap(page, 'Trip(Food)');
  await getButton(page, 'Text view').click();
  await getButton(page, 'Export').click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(rootRow).toBeVisible();
  await page.goBack();
  await expect(getNode(page, 'Food')).toBeVisible();

  await getButton(page, 'Back').click();
  for (const leaveMap of [
    () => page.goBack(),
    () => getButton(page, 'Back').click(),
  ]) {
    await getButton(page, 'Trip').click();
    await getButton(page, 'Style').click();
    await getButton(page, 'Close').click();
    await leaveMap();
    await expect(getButton(page, 'New map')).toBeVisible();
    await expect(page).toHaveURL('/?screen=maps');
  }
});

test('a later launch returns to the map that was open', async ({ page }) => {
  const [mapId] = await seedMaps(page, [{ root: createOutline('Trip') }]);
  await page.goto('/');
  await getButton(page, 'Trip').click();
  await expect.poll(() => readStoredSettings(page)).toContain(mapId);

  await page.goto('/');
  await expect(getNode(page, 'Trip')).toBeVisible();
  await expect(page).toHaveURL(`/?screen=map&mapId=${mapId}`);
  await expect(page).toHaveTitle('Trip – Inksprig');

  await getButton(page, 'Back').click();
  await expect.poll(() => readStoredSettings(page)).not.toContain(mapId);
  await page.goto('/');
  await expect(getButton(page, 'New map')).toBeVisible();
});

test.describe('on a Japanese device', () => {
  test.use({ locale: 'ja-JP' });

  test('the language follows the device until Settings overrides it', async ({
    page,
  }) => {
    await page.goto('/');
    await expect(page.locator('html')).toHaveAttribute('lang', 'ja');
    await getButton(page, 'サンプルを開く').click();
    await expect(getNode(page, 'ようこそ')).toBeVisible();
    await expect
      .poll(async () => (await readStoredMaps(page))[0]?.map.font)
      .toBe('zenKurenaido');

    await page.goBack();
    await getButton(page, '設定').click();
    await page.getByRole('radio', { name: 'English' }).click();
    await expect(getHeading(page, 'Settings')).toBeVisible();
    await expect.poll(() => readStoredSettings(page)).toContain('\\"en\\"');
    await page.reload();

    await expect(getHeading(page, 'Settings')).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', 'en');
  });
});

test('a map that is being read does not replace the screen opened meanwhile', async ({
  page,
}) => {
  await seedMaps(page, [{ root: createOutline('Trip') }]);
  await page.goto('/');
  const card = await getButton(page, 'Trip').elementHandle();

  await getButton(page, 'New map').evaluate(async (button, mapCard) => {
    mapCard.click();
    button.click();
    // Timers fire in order, so the timeout of the read precedes this one.
    await new Promise(resolve => setTimeout(resolve, 100));
  }, card);

  await submitText(page, 'Plan');
  await expectOutline(page, ['Plan']);
});
