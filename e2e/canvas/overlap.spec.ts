import { rectsIntersect } from '@entities/scene/lib/geometry/rects';

import {
  addNode,
  addNote,
  getElementBox,
  getNode,
  panNodeTo,
  selectNode,
  tapButton,
} from '../support/canvas';
import { openSeededMap } from '../support/openSeededMap';
import { offsetPoint, tapControl } from '../support/pointer';
import { expect, test } from '../support/test';

test('a new sibling clears a note, and a sticker joins its label @responsive', async ({
  page,
}) => {
  await openSeededMap(page, 'Trip(Food(Tea Ramen))');
  const center = await panNodeTo(page, 'Ramen', {
    x: page.viewportSize().width / 2,
    y: 300,
  });
  await addNote(page, 'Book', offsetPoint(center, 0, 70));

  await addNode(page, 'Food', 'Tofu');
  await selectNode(page, 'Tofu');
  await tapButton(page, 'Sticker');
  await tapControl(page, 'radio', 'Star');
  await tapButton(page, 'Use on selected branch');

  await expect(async () => {
    const [node, note, sticker] = await Promise.all(
      [
        getNode(page, 'Tofu'),
        page.getByRole('button', { name: 'Note: Book' }),
        page.getByRole('button', { name: 'Sticker: Star' }),
      ].map(locator => getElementBox(page, locator)),
    );
    expect(rectsIntersect(node, note)).toBe(false);
    expect(rectsIntersect(node, sticker)).toBe(true);
    expect(sticker.height).toBeLessThan(node.height);
  }).toPass();
});
