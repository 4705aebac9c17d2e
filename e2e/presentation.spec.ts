import {
  chooseMenuItem,
  chooseSelectionItem,
  getNode,
  getNodeCenter,
  pressKeys,
  selectNode,
  submitText,
  tapButton,
} from './support/canvas';
import { openSeededMap } from './support/openSeededMap';
import { dragPointer, tapPoint } from './support/pointer';
import { readStoredMaps } from './support/seed';
import { expect, test } from './support/test';

const NOTATION = 'Cell(Parts(Nucleus(DNA) Wall) Energy(ATP))';

/** Matches within half a pixel: the browser rounds a transformed box. */
const matchPoint = ({ x, y }) => ({
  x: expect.closeTo(x, 0),
  y: expect.closeTo(y, 0),
});

test('edits and reviews a focused branch, and returns by breadcrumb and Back @responsive', async ({
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openSeededMap(page, NOTATION);
  await selectNode(page, 'Nucleus');
  const expectedCenter = matchPoint(await getNodeCenter(page, 'Cell'));

  await chooseSelectionItem(page, 'Focus');
  await expect(page.getByRole('treeitem')).toHaveCount(2);
  await expect(getNode(page, 'DNA')).toBeInViewport({ ratio: 0.99 });
  await tapButton(page, 'Add');
  await submitText(page, 'RNA');
  await expect(getNode(page, 'RNA')).toHaveAttribute('aria-level', '4');
  await chooseMenuItem(page, 'Review');
  await expect(page.getByText('1 of 2')).toBeVisible();
  await tapButton(page, 'End review');

  await tapButton(page, 'Parts');
  await expect(page.getByRole('treeitem')).toHaveCount(5);
  await page.goBack();
  await expect(page.getByRole('treeitem')).toHaveCount(8);
  await expect.poll(() => getNodeCenter(page, 'Cell')).toEqual(expectedCenter);
});

test('presents by key, tap and swipe, and restores the viewport @responsive', async ({
  page,
}) => {
  await openSeededMap(page, NOTATION);
  const expectedCenter = matchPoint(await getNodeCenter(page, 'Cell'));
  const expectedMaps = await readStoredMaps(page);
  const expectStep = text =>
    expect(page.getByRole('status').filter({ hasText: text })).toBeAttached();

  await chooseMenuItem(page, 'Present');
  await expectStep('Step 1 of 4, overview: Cell, Parts, Energy');
  await expect(page.getByRole('button', { name: 'Add' })).toBeHidden();
  await page.waitForFunction(() => document.fullscreenElement);
  await pressKeys(page, 'x Delete Space PageDown ArrowLeft');
  await expectStep('Step 2 of 4: Parts, Nucleus, DNA, Wall');
  await tapPoint(page, { x: page.viewportSize().width / 2, y: 100 });
  await expectStep('Step 3 of 4: Energy, ATP');
  await expect(getNode(page, 'ATP')).toBeInViewport({ ratio: 0.99 });
  await dragPointer(page, { x: 100, y: 200 }, { x: 300, y: 200 });
  await expectStep('Step 2 of 4');

  await tapButton(page, 'End presentation');
  await page.waitForFunction(() => !document.fullscreenElement);
  await expect.poll(() => getNodeCenter(page, 'Cell')).toEqual(expectedCenter);
  expect(await readStoredMaps(page)).toEqual(expectedMaps);
});
