import {
  addNote,
  addSticker,
  chooseMenuItem,
  countPixels,
  drawStroke,
  getElementBox,
  getElementCenter,
  getNodeCenter,
  isYellowPixel,
  panNodeTo,
} from '../support/canvas';
import { openSeededMap } from '../support/openSeededMap';
import { dragPointer, offsetPoint } from '../support/pointer';
import { expect, test } from '../support/test';

test('acceptance check 4: a sticker, a note and a stroke follow a 200 px drag @responsive', async ({
  page,
}) => {
  const decorations = ['Sticker: Star', 'Note: Book', 'Highlighter stroke'].map(
    name => page.getByRole('button', { name }),
  );
  const readOffsets = async () => {
    const origin = await getNodeCenter(page, 'Food');
    const centers = await Promise.all(
      decorations.map(decoration => getElementCenter(page, decoration)),
    );
    return centers.flatMap(({ x, y }) => [x - origin.x, y - origin.y]);
  };
  await openSeededMap(page, 'Trip(Food)');
  let start = await panNodeTo(page, 'Food', {
    x: page.viewportSize().width / 2 + 20,
    y: 260,
  });
  await addSticker(page, 'Star', offsetPoint(start, 20, 55));
  await addNote(page, 'Book', offsetPoint(start, 40, -90));
  // The view pans if a banner would cover the note.
  start = await getNodeCenter(page, 'Food');
  await drawStroke(page, offsetPoint(start, 50, 0), offsetPoint(start, 130, 0));
  const offsets = await readOffsets();
  const stickerBox = await getElementBox(page, decorations[0]);

  await dragPointer(page, start, offsetPoint(start, 0, 200));

  expect((await getNodeCenter(page, 'Food')).y).toBeCloseTo(start.y + 200, 0);
  expect(await readOffsets()).toEqual(
    offsets.map(offset => expect.closeTo(offset, 0)),
  );
  for (const decoration of decorations) {
    const box = await getElementBox(page, decoration);
    await expect
      .poll(() => countPixels(page, box, isYellowPixel))
      .toBeGreaterThan(200);
  }
  expect(
    await countPixels(
      page,
      { ...stickerBox, height: stickerBox.height / 2 },
      isYellowPixel,
    ),
  ).toBe(0);

  await chooseMenuItem(page, 'Tidy up');
  await expect
    .poll(async () => (await getNodeCenter(page, 'Food')).y)
    .toBeCloseTo(start.y, 0);
});
