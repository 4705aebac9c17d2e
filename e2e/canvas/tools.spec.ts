import {
  addNote,
  addSticker,
  chooseSelectionItem,
  countPixels,
  getElementCenter,
  getNodeCenter,
  isInkPixel,
  selectNode,
  submitText,
  tapButton,
  tapNode,
} from '../support/canvas';
import { openSeededMap } from '../support/openSeededMap';
import {
  dragPointer,
  offsetPoint,
  tapControl,
  tapPoint,
} from '../support/pointer';
import { expect, test } from '../support/test';

test('draws with the pen under the pointer, and erases @responsive', async ({
  page,
}) => {
  const stroke = page.getByRole('button', { name: 'Pen stroke' });
  const countInkPixels = () =>
    countPixels(page, { x: 100, y: 180, width: 200, height: 40 }, isInkPixel);
  await openSeededMap(page, 'Plan(A)');
  await tapButton(page, 'Highlighter');
  await tapControl(page, 'radio', 'Pen');

  await dragPointer(page, { x: 100, y: 200 }, { x: 300, y: 200 }, () =>
    expect.poll(countInkPixels).toBeGreaterThan(100),
  );
  await expect(stroke).toBeAttached();

  await tapControl(page, 'radio', 'Eraser');
  await dragPointer(page, { x: 200, y: 110 }, { x: 200, y: 330 });
  await expect(stroke).not.toBeAttached();
  await expect.poll(countInkPixels).toBe(0);
  await tapButton(page, 'Undo');
  await expect.poll(countInkPixels).toBeGreaterThan(100);
});

test('links nodes, re-attaches a sticker, and deletes them with their node @responsive', async ({
  page,
}) => {
  const sticker = page.getByRole('button', { name: 'Sticker: Heart' });
  const attachments = page.getByRole('button', {
    name: /^(Sticker:|Note:|Arrow from)/,
  });
  await openSeededMap(page, 'R(A B)');

  await tapButton(page, 'Arrow');
  await tapNode(page, 'A');
  await tapNode(page, 'R');
  await expect(page.getByRole('alert')).toBeVisible();
  await expect(attachments).toHaveCount(0);
  await tapNode(page, 'B');
  await submitText(page, 'then');

  await addSticker(
    page,
    'Heart',
    offsetPoint(await getNodeCenter(page, 'B'), 0, -50),
  );
  const source = await getNodeCenter(page, 'A');
  await dragPointer(
    page,
    await getElementCenter(page, sticker),
    offsetPoint(source, -10, -50),
  );
  await addNote(page, 'Call', offsetPoint(source, 0, 80));

  await tapPoint(
    page,
    await getElementCenter(
      page,
      page.getByRole('button', { name: 'Arrow from A to B: then' }),
    ),
  );
  await tapButton(page, 'Edit');
  await submitText(page, 'x'.repeat(45));
  await expect(
    page.getByRole('button', { name: /^Arrow from A to B: x{40}$/ }),
  ).toBeAttached();

  await selectNode(page, 'A');
  await chooseSelectionItem(page, 'Delete');
  const dialog = page.getByRole('dialog', { name: 'Delete “A”?' });
  await expect(dialog).toContainText('1 note, 1 sticker, 1 arrow');
  await dialog.getByRole('button', { name: 'Delete' }).click();
  await expect(attachments).toHaveCount(0);
  await tapButton(page, 'Undo');
  await expect(attachments).toHaveCount(3);
});
