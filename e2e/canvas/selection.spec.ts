import { parseNotation } from '@entities/map/testing/createCommandHarness';

import {
  chooseSelectionItem,
  expectOutline,
  getNodeCenter,
  getSelectionBar,
  selectNode,
  tapButton,
  tapNode,
  waitForCanvas,
} from '../support/canvas';
import { createOutline } from '../support/library';
import { openSeededMap } from '../support/openSeededMap';
import { dispatchTouch, dragPointer, offsetPoint } from '../support/pointer';
import { seedMaps } from '../support/seed';
import { expect, test } from '../support/test';

const NOTATION = 'R(A(A1 A2 A3) B C)';

function expectSelection(page, expectedTexts) {
  return expect
    .poll(() =>
      page
        .getByRole('treeitem', { selected: true })
        .evaluateAll(items => items.map(item => item.ariaLabel)),
    )
    .toEqual(expectedTexts);
}

test('selects with a marquee and Mod+click, and drags the selection', async ({
  page,
}) => {
  const holdKey = async (key, performAction) => {
    await page.keyboard.down(key);
    await performAction();
    await page.keyboard.up(key);
  };
  await openSeededMap(page, NOTATION);
  const start = offsetPoint(await getNodeCenter(page, 'A1'), 120, -60);
  const end = await getNodeCenter(page, 'A3');

  await holdKey('Shift', () => dragPointer(page, start, end));
  await holdKey('Control', () => tapNode(page, 'A2'));
  await expectSelection(page, ['A1', 'A3']);
  await expect(getSelectionBar(page)).toContainText('2 selected');

  await dragPointer(page, end, await getNodeCenter(page, 'B'));
  await expectOutline(page, [
    'R',
    '  A',
    '    A2',
    '  B',
    '    A1',
    '    A3',
    '  C',
  ]);
});

test('selects with taps and a lasso @phone', async ({ page }) => {
  await openSeededMap(page, NOTATION);
  await selectNode(page, 'B');
  await chooseSelectionItem(page, 'Select');
  const top = await getNodeCenter(page, 'A1');
  const bottom = await getNodeCenter(page, 'A2');

  await dispatchTouch(page, 'touchStart', [offsetPoint(top, -20, -60)]);
  for (const point of [
    offsetPoint(bottom, -20, 10),
    offsetPoint(bottom, 20, 10),
    offsetPoint(top, 20, -60),
  ]) {
    await dispatchTouch(page, 'touchMove', [point]);
  }
  await dispatchTouch(page, 'touchEnd');
  await tapNode(page, 'C');
  await tapButton(page, 'Done');

  await expectSelection(page, ['A1', 'A2', 'B', 'C']);
  await tapButton(page, 'Delete');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Delete', exact: true })
    .tap();
  await expectOutline(page, ['R', '  A', '    A3']);
});

test('the command search runs an action and opens a map', async ({ page }) => {
  const searchCommands = async query => {
    await page.keyboard.press('Control+k');
    await expect(
      page.getByRole('combobox', { name: 'Command search' }),
    ).toBeFocused();
    await page.keyboard.type(query);
  };
  await seedMaps(page, [
    { root: parseNotation(NOTATION) },
    { root: createOutline('Café plan') },
  ]);
  await page.goto('/');
  await tapButton(page, 'R');
  await selectNode(page, 'A');

  await searchCommands('fold');
  await expect(
    page.getByRole('option', { selected: true }),
  ).toHaveAccessibleName('Fold Ctrl+/');
  await page.keyboard.press('Enter');
  await expectOutline(page, ['R', '  A', '  B', '  C']);

  await searchCommands('new map');
  await page.keyboard.press('Enter');
  await expect(page).toHaveTitle('A – Inksprig');
  await waitForCanvas(page);

  await searchCommands('cafe');
  await page.keyboard.press('Enter');
  await expectOutline(page, ['Café plan']);
  await page.goBack();
  await expect(page).toHaveTitle('A – Inksprig');
});
