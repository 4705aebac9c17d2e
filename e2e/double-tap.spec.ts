import { createTestDocument } from '@entities/map/testing/generateDocument';

import {
  expectOutline,
  getNodeCenter,
  selectNode,
  tapButton,
} from './support/canvas';
import { openSeededMap } from './support/openSeededMap';
import {
  doubleTapPoint,
  offsetPoint,
  tapControl,
  tapPoint,
} from './support/pointer';
import { seedMaps } from './support/seed';
import { expect, test } from './support/test';

/** Taps twice at the coordinates of the button's centre, whatever is there by then. */
async function doubleTapButton(page, name) {
  const button = page.getByRole('button', { name, exact: true }).first();
  await button.click({ trial: true });
  const { x, y, width, height } = await button.boundingBox();
  await doubleTapPoint(page, { x: x + width / 2, y: y + height / 2 });
  await expect(page.getByTestId('double-tap-interceptor')).toHaveCount(0);
}

test('a double tap in the editor acts only on the control that it began on @responsive', async ({
  page,
  isMobile,
}) => {
  const downloads = [];
  page.on('download', download => downloads.push(download));
  await openSeededMap(page, 'Trip(Food)');
  await selectNode(page, 'Food');

  await doubleTapButton(page, 'Add');
  await expectOutline(page, [
    'Trip',
    '  Food',
    '    Empty branch',
    '    Empty branch',
  ]);
  await page.keyboard.press('Enter');
  await doubleTapButton(page, 'Undo');
  await expectOutline(page, ['Trip', '  Food']);

  if (isMobile) {
    await tapButton(page, 'Note');
    await tapPoint(page, offsetPoint(await getNodeCenter(page, 'Food'), 0, 90));
    await page.keyboard.insertText('Rice');
    await doubleTapButton(page, 'Done');
    await expect(
      page.getByRole('button', { name: 'Note: Rice' }),
    ).toBeAttached();
  }

  await doubleTapButton(page, 'Export');
  await tapControl(page, 'radio', 'JSON');
  await doubleTapButton(page, 'Export JSON');
  await expect.poll(() => downloads.length).toBe(1);
  await page.keyboard.press('Escape');
  await expectOutline(page, ['Trip', '  Food']);
  expect(downloads).toHaveLength(1);
});

test('a double tap on Restore restores one map @responsive', async ({
  page,
}) => {
  await seedMaps(
    page,
    ['One', 'Two', 'Three'].map(text => {
      const document = createTestDocument({ root: { text, children: [] } });
      const deletedAt = new Date().toISOString();
      return { ...document, map: { ...document.map, deletedAt } };
    }),
  );
  await page.goto('/?screen=deleted');

  await doubleTapButton(page, /^Restore/);

  await expect(page.getByRole('button', { name: /^Restore/ })).toHaveCount(2);
  await page.reload();
  await expect(page.getByRole('button', { name: /^Restore/ })).toHaveCount(2);
});
