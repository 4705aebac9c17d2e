import {
  containsRect,
  rectsIntersect,
} from '@entities/scene/lib/geometry/rects';

import {
  addNote,
  getElementBox,
  getElementCenter,
  getNode,
  getNodeCenter,
  getTextEditor,
  getSelectionBar,
  panNodeTo,
  selectNode,
  tapButton,
} from '../support/canvas';
import { getButton } from '../support/library';
import { openSeededMap } from '../support/openSeededMap';
import { offsetPoint, tapControl, tapPoint } from '../support/pointer';
import { expect, test } from '../support/test';

test('keeps every tool in one row of 44 px targets, down to 320 px @phone', async ({
  page,
}) => {
  await openSeededMap(page, 'Plan(A)');
  const buttons = page
    .getByRole('group', { name: 'Tools' })
    .getByRole('button');
  await expect(buttons).toHaveCount(8);
  await expect(buttons.filter({ hasText: 'Arrow' })).toBeInViewport({
    ratio: 0.95,
  });

  await page.setViewportSize({ width: 320, height: 568 });
  for (const button of await buttons.all()) {
    await button.scrollIntoViewIfNeeded();
    const { y, width, height } = await button.boundingBox();
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
    expect(y).toBeGreaterThanOrEqual(568 - 64);
    await expect(button).toBeInViewport({ ratio: 0.95 });
  }

  await tapButton(page, 'Highlighter');
  await tapControl(page, 'radio', 'Eraser');
  await tapButton(page, 'Close');
  await tapButton(page, 'Highlighter');
  await expect(page.getByRole('radio', { name: 'Highlighter' })).toBeChecked();
});

test('fits a tall map, and returns to that overview after typing @phone', async ({
  page,
}) => {
  const leaves = Array.from({ length: 90 }, (_value, index) => `n${index}`);
  const getBox = text => getElementBox(page, getNode(page, text));
  await openSeededMap(page, `Plan(A(${leaves.join(' ')}))`);

  await tapButton(page, 'Fit');
  await expect(getNode(page, 'n0')).toBeInViewport();
  await expect(getNode(page, 'n89')).toBeInViewport();
  const overviewBox = await getBox('n40');

  await selectNode(page, 'n40');
  const menuBox = await getSelectionBar(page).boundingBox();
  expect(rectsIntersect(menuBox, overviewBox)).toBe(false);
  expect(containsRect({ x: 0, y: 0, ...page.viewportSize() }, menuBox)).toBe(
    true,
  );
  await tapButton(page, 'Edit');
  await expect(getNode(page, 'n0')).not.toBeInViewport();
  await tapButton(page, 'Done');

  await expect
    .poll(async () => (await getBox('n40')).height)
    .toBeCloseTo(overviewBox.height, 1);
  await expect(getNode(page, 'n0')).toBeInViewport();
});

async function expectAboveSelectionBar(page, locator) {
  await expect(async () => {
    const { y, height } = await getElementBox(page, locator);
    expect(y + height).toBeLessThan(
      (await getSelectionBar(page).boundingBox()).y,
    );
  }).toPass({ timeout: 10_000 });
}

test('pans a clicked note or node above the selection bar', async ({
  page,
}) => {
  const note = getButton(page, 'Note: Tickets');
  await openSeededMap(page, 'Plan(A)');
  await addNote(page, 'Tickets', { x: 640, y: 560 });

  for (const locator of [note, getNode(page, 'A')]) {
    await page.keyboard.press('Escape');
    await expect(getSelectionBar(page)).toBeHidden();
    const { x, y } = await getElementCenter(page, locator);
    const rootCenter = await getNodeCenter(page, 'Plan');
    await panNodeTo(page, 'Plan', offsetPoint(rootCenter, 640 - x, 670 - y));

    await tapPoint(page, { x: 640, y: 670 });

    await expectAboveSelectionBar(page, locator);
  }
});

test('a double click edits a node beside the selection bar', async ({
  page,
}) => {
  await openSeededMap(page, 'Plan(A)');
  const { x, y } = await panNodeTo(page, 'A', { x: 200, y: 685 });

  await page.mouse.dblclick(x, y, { delay: 60 });

  await expect(getTextEditor(page)).toHaveValue('A');
});
