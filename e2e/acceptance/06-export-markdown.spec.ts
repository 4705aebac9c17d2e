import { createNode } from '@shared/lib/outline/testing/outlineHelpers';

import { seedMaps } from '../support/seed';
import { expect, test } from '../support/test';
import { exportMap } from '../support/transfer';

test('acceptance check 6: a map with three levels exports as one heading and nested lists @responsive', async ({
  page,
}) => {
  const root = createNode(
    '京都 trip',
    createNode('Food', createNode('Rice'), createNode('Tea')),
    { ...createNode('Gear', createNode('Camera')), collapsed: true },
  );
  const [mapId] = await seedMaps(page, [{ root }]);
  await page.goto(`/?screen=map&mapId=${mapId}`);

  const { name, content } = await exportMap(page, 'Markdown');

  expect(name).toBe('京都 trip.md');
  expect(content.toString()).toBe(
    '# 京都 trip\n\n- Food\n  - Rice\n  - Tea\n- Gear\n  - Camera\n',
  );
  await expect(page.getByText('It leaves out drawings')).toBeVisible();
});
