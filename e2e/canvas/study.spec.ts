import {
  chooseMenuItem,
  countPixels,
  expectOutline,
  getElementBox,
  getElementCenter,
  getNode,
  isInkPixel,
  panNodeTo,
  pressKeys,
  tapButton,
} from '../support/canvas';
import { openSeededMap } from '../support/openSeededMap';
import { tapPoint } from '../support/pointer';
import { readStoredMaps } from '../support/seed';
import { expect, test } from '../support/test';

const COVERED = '    Covered branch';

test('covers labels, reveals them by tap and in order, and changes no record', async ({
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openSeededMap(page, 'Cell(Parts(Nucleus Ribosome) Kinds(Plant))');
  const storedMaps = await readStoredMaps(page);
  const box = await getElementBox(page, getNode(page, 'Ribosome'));
  const center = await getElementCenter(page, getNode(page, 'Ribosome'));
  const countLabelPixels = () =>
    countPixels(page, { ...box, height: box.height - 8 }, isInkPixel);

  await chooseMenuItem(page, 'Study mode');
  await expectOutline(page, [
    'Cell',
    '  Parts',
    COVERED,
    COVERED,
    '  Kinds',
    COVERED,
  ]);
  await expect.poll(countLabelPixels).toBe(0);

  await tapPoint(page, center);
  await expect(page.getByText('1 of 3 revealed')).toBeVisible();
  await expect.poll(countLabelPixels).toBeGreaterThan(30);

  await panNodeTo(page, 'Cell', { x: -600, y: 400 });
  await pressKeys(page, 'Space x Delete');
  await expectOutline(page, [
    'Cell',
    '  Parts',
    '    Nucleus',
    '    Ribosome',
    '  Kinds',
    COVERED,
  ]);
  await expect(getNode(page, 'Nucleus')).toBeInViewport({ ratio: 0.99 });

  await tapButton(page, 'Done');
  await expect(getNode(page, 'Plant')).toBeAttached();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeDisabled();
  expect(await readStoredMaps(page)).toEqual(storedMaps);
});
