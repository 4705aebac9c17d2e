import { getTree } from '@entities/map/lib/buildTree';
import { deleteElements } from '@entities/map/model/commands/deleteElements';

import { buildVersionDocument } from '../lib/buildVersionDocument';
import { describeChanges } from '../lib/describeChanges';
import { loadVersionList } from '../model/loadVersionList';
import { restoreVersion } from '../model/versionThunks';

const formatNode = ({ record, children }) =>
  record.text +
  (children.length > 0 ? `(${children.map(formatNode).join(' ')})` : '');

/** Reads and restores the versions of `mapId`, newest first, through a map driver. */
export function createVersionDriver(driver, mapId) {
  const loadList = () => driver.dispatch(loadVersionList(mapId));
  const listVersions = async () => (await loadList())?.versions ?? [];
  async function listDocuments() {
    const list = await loadList();
    return list?.versions.map(({ id }) => buildVersionDocument(list, id)) ?? [];
  }
  return {
    listVersions,
    listDocuments,
    listNotations: async () =>
      (await listDocuments()).map(document =>
        formatNode(getTree(document).root),
      ),
    listDescriptions: async () =>
      (await listVersions()).map(({ changes }) =>
        describeChanges(changes).join(', '),
      ),
    restoreVersion: async index =>
      driver.dispatch(restoreVersion((await listDocuments())[index])),
    deleteNode: text =>
      driver.runCommand(
        deleteElements({
          nodeIds: [driver.getId(text)],
          decorationIds: [],
          relationIds: [],
        }),
      ),
  };
}
