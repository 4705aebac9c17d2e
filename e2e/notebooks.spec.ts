import { getNode, getTextEditor, submitText } from './support/canvas';
import {
  createOutline,
  getButton,
  getHeading,
  selectMapAction,
} from './support/library';
import { readStoredMaps, seedMaps } from './support/seed';
import { expect, test } from './support/test';

const listCardTitles = page =>
  page
    .getByRole('button', { name: /^Actions for (?!notebook)/ })
    .evaluateAll(buttons =>
      buttons.map(button => button.ariaLabel.replace('Actions for ', '')),
    );
const expectCards = (page, titles) =>
  expect.poll(() => listCardTitles(page)).toEqual(titles);

test('maps are sorted, pinned, filed and deleted together @responsive', async ({
  page,
}) => {
  await seedMaps(
    page,
    ['Kyoto', 'Budget', 'Oslo'].map(title => ({
      root: createOutline(title, ['Food']),
    })),
  );
  await page.goto('/');
  const dialog = page.getByRole('dialog');

  await getButton(page, 'Sort').click();
  await page.getByRole('menuitemcheckbox', { name: 'Title' }).click();
  await selectMapAction(page, 'Oslo', 'Pin');
  await expectCards(page, ['Oslo', 'Budget', 'Kyoto']);

  await selectMapAction(page, 'Oslo', 'Select');
  await page.getByRole('checkbox', { name: 'Kyoto' }).press('Space');
  await getButton(page, 'Move to notebook').click();
  await getButton(dialog, 'New notebook').click();
  await expect(dialog.getByRole('textbox', { name: 'Name' })).toBeFocused();
  await page.keyboard.type(' Travel \n');
  await getButton(page, 'Travel').click();
  await expectCards(page, ['Oslo', 'Kyoto']);
  await expect(getButton(page, 'Oslo')).toContainText('Pinned · Travel ·');

  await selectMapAction(page, 'notebook Travel', 'Rename');
  await dialog.getByRole('textbox', { name: 'Name' }).fill('Trips');
  await dialog.getByRole('radio', { name: 'Pink' }).click();
  await getButton(dialog, 'Save').click();
  await expect(getHeading(page, 'Trips')).toBeVisible();

  await page.getByRole('searchbox').fill('kyoto food');
  await expect(getButton(page, 'Food')).toBeVisible();
  await expect(getButton(page, 'Kyoto')).toContainText('Trips ·');
  await expect(getButton(page, 'Kyoto').locator('img')).toBeAttached();
  await getButton(page, 'Clear search').click();

  await getButton(page, 'Select').click();
  await getButton(page, 'Select all').click();
  await getButton(page, 'Delete').click();
  await getButton(dialog, 'Delete').click();
  await expectCards(page, ['Budget']);
  await getButton(page, 'Undo').click();

  await getButton(page, 'Trips').click({ button: 'right' });
  await page.getByRole('menuitem', { name: 'Remove notebook' }).click();
  await getButton(dialog, 'Remove notebook').click();
  await expect(page.getByRole('group', { name: 'Notebooks' })).toBeHidden();
  await expectCards(page, ['Oslo', 'Budget', 'Kyoto']);
});

test('a new map or template is kept only once it is changed', async ({
  page,
}) => {
  const emptyHeading = getHeading(page, 'No maps yet — tap New map.');
  await page.goto('/');
  await getButton(page, 'New map').click();
  await expect(getTextEditor(page)).toBeFocused();
  await expect(page).toHaveURL(/mapId/);
  await page.getByTestId('scene-view').waitFor();
  await page.reload();
  await expect(emptyHeading).toBeVisible();

  await getButton(page, 'Templates').click();
  await getButton(page, 'Meeting').click();
  await expect(getNode(page, 'Agenda')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(emptyHeading).toBeVisible();

  await getButton(page, 'Templates').click();
  await getButton(page, 'Trip').click();
  await getButton(page, 'Add').click();
  await submitText(page, 'Visa');
  await getButton(page, 'Back').click();
  await expectCards(page, ['Trip']);
  await expect.poll(() => readStoredMaps(page)).toHaveLength(1);
});
