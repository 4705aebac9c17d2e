import {
  addNode,
  countPixels,
  getElementBox,
  getNode,
  isRedPixel,
  selectNode,
  tapButton,
} from '../support/canvas';
import { openSeededMap } from '../support/openSeededMap';
import { tapControl } from '../support/pointer';
import { expect, test } from '../support/test';

test('acceptance check 3: a grandchild is drawn in the colour of its root child @responsive', async ({
  page,
}) => {
  const countRedPixels = async text =>
    countPixels(
      page,
      await getElementBox(page, getNode(page, text)),
      isRedPixel,
    );
  await openSeededMap(page, {
    root: {
      text: 'Trip',
      children: [{ text: 'Food', markerColor: 'sky', children: [] }],
    },
  });
  expect(await countRedPixels('Food')).toBe(0);

  await selectNode(page, 'Food');
  await tapButton(page, 'Marker');
  await tapControl(page, 'radio', 'Red');
  await addNode(page, 'Food', 'Ramen');

  await expect.poll(() => countRedPixels('Ramen')).toBeGreaterThan(40);

  await tapButton(page, 'Marker');
  await tapButton(page, 'No marker');
  await expect.poll(() => countRedPixels('Ramen')).toBe(0);
});
