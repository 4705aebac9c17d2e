import {
  expectOutline,
  getNodeCenter,
  pressKeys,
  selectNode,
  tapButton,
} from '../support/canvas';
import { openSeededMap } from '../support/openSeededMap';
import { tapControl } from '../support/pointer';
import { expect, test } from '../support/test';

test('restructures in both views, replaces text and opens a branch as a map', async ({
  page,
  context,
}) => {
  const focusedRow = page.locator('textarea:focus');
  await context.grantPermissions(['clipboard-read']);
  await openSeededMap(page, 'Plan(Jobs(job10 job2 Call) Old)');

  await selectNode(page, 'Old');
  await pressKeys(
    page,
    'Shift+Enter M Enter Backspace N Enter Control+d Delete Enter',
  );
  await expectOutline(page, [
    'Plan',
    '  Jobs',
    '    job10',
    '    job2',
    '    Call',
    '  N',
    '  Old',
  ]);

  await tapButton(page, 'Text view');
  await expect(focusedRow).toHaveValue('N');
  await pressKeys(page, 'Shift+ArrowDown Backspace');
  await expect(page.getByRole('dialog')).toContainText('Delete 2 branches?');
  await pressKeys(page, 'Enter');
  await expect(focusedRow).toHaveValue('Jobs');
  await pressKeys(page, 'ArrowDown Shift+ArrowDown Control+Enter P Control+x');
  await expect(
    page.getByText('Branch cut: “P”, 2 branches under it').first(),
  ).toBeVisible();
  expect(
    await page.evaluate(async () => {
      const [item] = await navigator.clipboard.read();
      return (await item.getType('text/html')).text();
    }),
  ).toContain('<ul><li>P<ul><li>job10</li><li>job2</li></ul></li></ul>');
  await pressKeys(page, 'Control+z Control+f j o b');

  await page.getByRole('textbox', { name: 'Replace with' }).fill('task');
  await tapButton(page, 'Replace');
  await expect(page.getByText('1 of 2')).toBeVisible();
  await tapButton(page, 'Replace all');
  await pressKeys(page, 'Escape');
  await expect(focusedRow).toHaveValue('task10');
  await pressKeys(page, 'Escape');

  for (const name of ['Sort A–Z', 'New map from branch']) {
    const { x, y } = await getNodeCenter(page, 'P');
    await page.mouse.click(x, y, { button: 'right' });
    await tapControl(page, 'menuitem', name);
  }
  await expectOutline(page, ['P', '  task2', '  task10']);
  await expect(page).toHaveTitle(/^P\b/);
});
