import { pickCopiedValues } from '@abstract/records/fields/fieldValues';
import { MAP_STYLE_FIELDS } from '@abstract/records/fields/mapFields';
import { editorActions } from '@entities/editor/model/editorSlice';
import {
  extractOutline,
  findExceededLimit,
} from '@entities/map/lib/extractOutline';
import { createDocument } from '@entities/map/model/commands/createDocument';
import { updateNode } from '@entities/map/model/commands/nodeCommands';
import { selectTree } from '@entities/map/model/documentSlice';
import {
  createWriteContext,
  executeCommand,
  reportRejection,
} from '@entities/map/model/executeCommand';
import { openNewDocument } from '@entities/map/model/openMapThunks';
import type { AppThunk } from '@shared/lib/store/types';

/** Opens a new map, in the same style, whose root is a copy of the node. The node links to it. */
export function createMapFromNode(nodeId: string): AppThunk {
  return (dispatch, getState, dependencies) => {
    const tree = selectTree(getState());
    const node = tree?.nodesById.get(nodeId);
    const exceededLimit = node && findExceededLimit([node]);
    if (exceededLimit) {
      dispatch(reportRejection(exceededLimit));
    } else if (tree && node) {
      const {
        nodes: [root],
        relations,
      } = extractOutline(tree, [node]);
      const style = pickCopiedValues(MAP_STYLE_FIELDS, tree.map);
      const document = createDocument(createWriteContext(dependencies), {
        root,
        relations,
        style,
      });
      dispatch(
        executeCommand(updateNode(nodeId, { linkedMapId: document.map.id })),
      );
      dispatch(editorActions.requestMap(dispatch(openNewDocument(document))));
    }
  };
}
