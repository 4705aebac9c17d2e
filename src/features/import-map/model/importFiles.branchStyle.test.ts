import { getTree } from '@entities/map/lib/buildTree';
import { serializeMapJson } from '@features/export-map/lib/serializeMapJson';

import { createImportHarness } from '../testing/createImportHarness';

it('imports an outline as Felt tip, and a JSON without branchStyle as Fine pen', async () => {
  const { importFile } = await createImportHarness();
  const importDocument = async (name, content) =>
    (await importFile(name, content)).documents[0];
  const document = await importDocument('trip.md', '# Trip\n- Food');
  const json = JSON.parse(serializeMapJson(getTree(document)));
  delete json.map.branchStyle;

  const copy = await importDocument('trip.json', JSON.stringify(json));

  expect(document.map.branchStyle).toBe('marker');
  expect(copy.map).not.toHaveProperty('branchStyle');
});
