import {
  expectOutline,
  getElementCenter,
  getNode,
  pressKeys,
} from '../support/canvas';
import { openSeededMap } from '../support/openSeededMap';
import { expect, test } from '../support/test';

const MAX_TAB_COUNT = 30;

async function activateByKeyboard(page, key, role, name) {
  const control = page.getByRole(role, { name, exact: true });
  const isFocused = () =>
    control.evaluate(element => element === document.activeElement);
  for (let count = 0; count < MAX_TAB_COUNT && !(await isFocused()); count++) {
    await page.keyboard.press(key);
  }
  await expect(control).toBeFocused();
  await page.keyboard.press('Enter');
}

test('builds and restructures a three-level map with the keyboard alone', async ({
  page,
}) => {
  await openSeededMap(page, 'Plan');
  await pressKeys(
    page,
    'Enter Tab A Tab a Enter Enter b Enter Enter c Enter ArrowLeft Enter B Escape',
  );
  await expectOutline(page, ['Plan', '  A', '    a', '    b', '    c', '  B']);

  await pressKeys(
    page,
    'ArrowRight ArrowRight ArrowRight Alt+ArrowUp F2 2 Enter ArrowDown z Enter',
  );
  await expectOutline(page, ['Plan', '  A', '    b2', '    z', '    c', '  B']);

  await pressKeys(page, 'Control+x ArrowLeft ArrowLeft Control+v');
  await expectOutline(page, ['Plan', '  A', '    b2', '    c', '  B', '    z']);

  await pressKeys(page, 'Control+/');
  await expect(page.getByRole('tree')).toMatchAriaSnapshot(`
    - tree "Map":
      - /children: equal
      - treeitem "Plan" [level=1] [expanded] [selected=false]
      - treeitem "A" [level=2] [expanded]
      - treeitem "b2" [level=3]
      - treeitem "c" [level=3]
      - treeitem "B" [level=2] [expanded=false] [selected]
  `);
  await expect(
    page.getByRole('textbox', { name: 'Map canvas' }),
  ).toHaveAttribute(
    'aria-activedescendant',
    await getNode(page, 'B').getAttribute('id'),
  );

  await pressKeys(page, 'Delete');
  await expect(page.getByRole('dialog')).toContainText('1 branch under it');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Delete' })
    .press('Enter');
  await expectOutline(page, ['Plan', '  A', '    b2', '    c']);
  await pressKeys(page, 'Control+z Control+z');
  await expect(getNode(page, 'z')).toBeAttached();
  await pressKeys(page, 'Control+Shift+z');
  await expect(getNode(page, 'z')).not.toBeAttached();

  await pressKeys(page, 'F1');
  await expect(
    page.getByRole('dialog', { name: 'Keyboard shortcuts' }),
  ).toContainText('Add a sibling');
  await pressKeys(page, 'Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressKeys(page, 'Escape Tab');
  await expect(page.getByRole('treeitem', { selected: true })).toHaveCount(0);
  await expect(
    page.getByRole('textbox', { name: 'Map canvas' }),
  ).not.toBeFocused();
});

test('adds, moves and deletes decorations and arrows with the keyboard alone', async ({
  page,
}) => {
  const activateTool = name =>
    activateByKeyboard(page, 'Shift+Tab', 'button', name);
  const sticker = page.getByRole('button', { name: 'Sticker: Star' });
  await openSeededMap(page, 'Plan(A B)');
  await pressKeys(page, 'ArrowRight ArrowRight');

  await activateTool('Sticker');
  await activateByKeyboard(page, 'Tab', 'radio', 'Star');
  // The sticker starts inside the label.
  await pressKeys(page, `Enter${' ArrowUp'.repeat(6)}`);
  const { x } = await getElementCenter(page, sticker);
  await pressKeys(page, 'ArrowRight ArrowRight');
  expect((await getElementCenter(page, sticker)).x).toBeCloseTo(x + 24, 0);
  await pressKeys(page, 'PageDown');

  await activateTool('Highlighter');
  await pressKeys(page, 'Enter Escape');
  await activateTool('Note');
  await pressKeys(page, 'Enter H i Enter PageDown');
  await activateTool('Arrow');
  await pressKeys(page, 'Enter ArrowLeft ArrowLeft Enter s o Enter');
  for (const name of [
    'Highlighter stroke',
    'Note: Hi',
    'Arrow from A to B: so',
  ]) {
    await expect(page.getByRole('button', { name })).toBeAttached();
  }

  await pressKeys(page, 'PageDown PageDown Delete');
  await expect(sticker).not.toBeAttached();
  await expectOutline(page, ['Plan', '  A', '  B']);
});
