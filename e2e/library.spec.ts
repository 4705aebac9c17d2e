import {
  addNode,
  countPixels,
  getNode,
  waitUntilSaved,
} from './support/canvas';
import {
  createOutline,
  deleteMap,
  getButton,
  getHeading,
  selectMapAction,
} from './support/library';
import { seedMaps } from './support/seed';
import { expect, test } from './support/test';

const trip = { root: createOutline('Trip', ['Hotel', 'Food']) };

test('the empty list opens an example map @responsive', async ({
  page,
  isMobile,
}) => {
  await page.goto('/');
  await expect(page.getByText('No maps yet — tap New map.')).toBeVisible();

  await getButton(page, 'Open an example').click();

  await expect(
    getNode(page, isMobile ? 'Double-tap to edit' : 'Double-click to edit'),
  ).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, isMobile ? 'Tips' : 'Welcome!')).toBeVisible();
});

test('a map is renamed, duplicated and deleted from its card @responsive', async ({
  page,
}) => {
  await seedMaps(page, [trip]);
  await page.goto('/');

  await selectMapAction(page, 'Trip', 'Rename');
  const titleField = page.getByRole('textbox', { name: 'Title' });
  await expect(titleField).toBeFocused();
  // An Esc that cancels a text composition leaves the dialog open.
  await titleField.dispatchEvent('keydown', {
    key: 'Escape',
    isComposing: true,
  });
  await titleField.dispatchEvent('keyup', { key: 'Escape' });
  await titleField.fill(' ');
  await titleField.press('Enter');
  await expect(page.getByText('Enter a title.')).toBeVisible();
  await titleField.fill('<b>A & {{B}}');
  await getButton(page, 'Save').click();

  await selectMapAction(page, '<b>A & {{B}}', 'Duplicate');
  await deleteMap(page, '<b>A & {{B}} copy');
  await getButton(page, 'Undo').click();
  await getButton(page, '<b>A & {{B}} copy').click();

  await expect(getNode(page, 'Hotel')).toBeVisible();
});

test('a long press opens the menu of a card @phone', async ({ page }) => {
  await seedMaps(page, [trip]);
  await page.goto('/');
  const { x, y } = await getButton(page, 'Trip').boundingBox();
  const session = await page.context().newCDPSession(page);

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: x + 60, y: y + 60 }],
  });
  await expect(page.getByRole('menu')).toBeVisible();
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await page.getByRole('menuitem', { name: 'Duplicate' }).tap();

  await expect(getButton(page, 'Trip copy')).toBeVisible();
});

test('a menu and its dialog trap and restore the keyboard focus', async ({
  page,
}) => {
  await seedMaps(page, [trip]);
  await page.goto('/');

  await getButton(page, 'Actions for Trip').press('Enter');
  await expect(page.getByRole('menuitem', { name: 'Rename' })).toBeFocused();
  await page.keyboard.press('ArrowUp');
  await page.keyboard.press('Enter');
  await expect(getButton(page, 'Cancel')).toBeFocused();
  await page.keyboard.press('Tab');
  await expect(getButton(page, 'Delete')).toBeFocused();
  await page.keyboard.press('Tab');
  await expect(getButton(page, 'Cancel')).toBeFocused();
  await page.keyboard.press('Escape');

  await expect(getButton(page, 'Actions for Trip')).toBeFocused();
});

test('a thumbnail shows the map and follows an edit', async ({ page }) => {
  const greenNode = createOutline('Hotel', [], { markerColor: 'green' });
  await seedMaps(page, [{ root: createOutline('Trip', [greenNode]) }]);
  await page.goto('/');
  const card = getButton(page, 'Trip');
  const initialUri = await card.locator('img').getAttribute('src');
  await expect
    .poll(async () =>
      countPixels(
        page,
        await card.boundingBox(),
        (red, green) => green - red > 30,
      ),
    )
    .toBeGreaterThan(200);

  await card.click();
  await addNode(page, 'Trip', 'Visa');
  await waitUntilSaved(page);
  await getButton(page, 'Back').click();
  await expect(card.locator('img')).not.toHaveAttribute('src', initialUri);
});

test('Recently deleted restores a map or deletes it permanently', async ({
  page,
}) => {
  await seedMaps(page, [trip, { root: createOutline('Draft') }]);
  await page.goto('/');
  await deleteMap(page, 'Trip');
  await deleteMap(page, 'Draft');

  await getButton(page, 'Recently deleted').click();
  const draftRow = page.getByRole('group', { name: 'Draft' });
  await expect(draftRow).toContainText('30 days left');
  await getButton(draftRow, 'Delete permanently').click();
  await getButton(page.getByRole('dialog'), 'Delete permanently').click();
  await getButton(page.getByRole('group', { name: 'Trip' }), 'Restore').click();
  await expect(getHeading(page, 'No deleted maps')).toBeVisible();

  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Trip')).toBeVisible();
  await expect(getButton(page, 'Draft')).toBeHidden();
});
