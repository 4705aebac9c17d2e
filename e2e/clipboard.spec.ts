import { createNode } from '@shared/lib/outline/testing/outlineHelpers';

import { chooseSelectionItem, getNode, selectNode } from './support/canvas';
import { seedMaps } from './support/seed';
import { expect, test } from './support/test';

const STICKER = {
  kind: 'sticker',
  stickerId: 'star',
  color: 'ink',
  dx: 0,
  dy: -70,
};
const ROOT = createNode(
  'Trip',
  createNode('Food', {
    ...createNode('Rice', createNode('Brown')),
    decorations: [STICKER],
  }),
  createNode('Gear'),
);

test('the keyboard moves branches between tabs and applications without a permission', async ({
  page,
  context,
}) => {
  const [tripId, menuId] = await seedMaps(page, [
    { root: ROOT },
    { root: createNode('Menu') },
  ]);
  await page.goto(`/?screen=map&mapId=${tripId}`);
  await selectNode(page, 'Food');
  await page.keyboard.press('ControlOrMeta+x');
  await expect(getNode(page, 'Rice')).toBeHidden();

  const otherPage = await context.newPage();
  await otherPage.goto(`/?screen=map&mapId=${menuId}`);
  await selectNode(otherPage, 'Menu');
  await otherPage.keyboard.press('ControlOrMeta+v');
  await expect(getNode(otherPage, 'Brown')).toHaveAttribute('aria-level', '4');
  await expect(
    otherPage.getByRole('button', { name: 'Sticker: Star' }),
  ).toBeAttached();

  await otherPage.goto('data:text/html,<textarea></textarea>');
  const textArea = otherPage.getByRole('textbox');
  await textArea.press('ControlOrMeta+v');
  await expect(textArea).toHaveValue('Food\n\tRice\n\t\tBrown');
  await textArea.fill('* Tent\n    * Pegs\n* Stove');
  await textArea.press('ControlOrMeta+a');
  await textArea.press('ControlOrMeta+c');

  await page.bringToFront();
  await selectNode(page, 'Gear');
  await page.keyboard.press('ControlOrMeta+v');
  await expect(getNode(page, 'Pegs')).toHaveAttribute('aria-level', '4');
  await expect(getNode(page, 'Stove')).toHaveAttribute('aria-level', '3');
  await page.keyboard.press('ControlOrMeta+z');
  await expect(page.getByRole('treeitem')).toHaveCount(2);
});

test('the node menu copies and pastes a branch with its sticker @phone', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const [mapId] = await seedMaps(page, [
    { root: ROOT, style: { layout: 'right' } },
  ]);
  await page.goto(`/?screen=map&mapId=${mapId}`);

  await selectNode(page, 'Rice');
  await chooseSelectionItem(page, 'Copy');
  await expect(page.getByText('Branch copied').first()).toBeVisible();
  await selectNode(page, 'Trip');
  await chooseSelectionItem(page, 'Paste');

  await expect(page.getByRole('button', { name: 'Sticker: Star' })).toHaveCount(
    2,
  );
});

test('the text view pastes one line into the row and several lines as a subtree', async ({
  page,
  context,
}) => {
  const pasteText = async text => {
    await page.evaluate(value => navigator.clipboard.writeText(value), text);
    await page.keyboard.press('ControlOrMeta+v');
  };
  await context.grantPermissions(['clipboard-write']);
  const [mapId] = await seedMaps(page, [{ root: createNode('Trip') }]);
  await page.goto(`/?screen=map&mapId=${mapId}`);
  await page.getByRole('button', { name: 'Text view' }).click();
  const rows = page.getByRole('textbox');
  await expect(rows.first()).toHaveValue('Trip');
  await rows.first().press('End');

  const expectRows = expectedRows =>
    expect
      .poll(() =>
        rows.evaluateAll(inputs =>
          inputs.map(
            input =>
              '>'.repeat(input.ariaLabel.match(/\d+/) ?? 0) + input.value,
          ),
        ),
      )
      .toEqual(expectedRows);
  const focusedRow = page.locator('textarea:focus');

  await pasteText(' plan\r\n');
  await pasteText('Food\r\n\u3000Rice');
  const foodRows = ['Trip plan', '>Food', '>>Rice'];
  await expectRows(foodRows);

  // A list from a web page is nested only in its HTML. It replaces the empty row.
  await rows.nth(1).press('End');
  await page.keyboard.press('Enter');
  await page.evaluate(() =>
    navigator.clipboard.write([
      new ClipboardItem({
        'text/plain': 'Gear\nTent\nMaps',
        'text/html':
          '<ul><li><p>Gear</p></li><ul><li><p>Tent</p></li></ul><li>Maps</li></ul>',
      }),
    ]),
  );
  await page.keyboard.press('ControlOrMeta+v');
  await expectRows([...foodRows, '>Gear', '>>Tent', '>Maps']);
  await expect(focusedRow).toHaveValue('Maps');

  // A phone keyboard inserts the text without a paste event.
  await page.keyboard.insertText('Rail\n\tPass');
  await expectRows([
    ...foodRows,
    '>Gear',
    '>>Tent',
    '>Maps',
    '>>Rail',
    '>>>Pass',
  ]);

  await page.keyboard.press('ControlOrMeta+x');
  await expect(focusedRow).toHaveValue('Trip plan');
});
