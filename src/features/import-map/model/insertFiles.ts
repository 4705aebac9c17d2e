import type { Outline } from '@abstract/records/outline';
import { isPlusDecoration } from '@abstract/records/plusContent';
import type { MapDocument } from '@abstract/records/types';
import { selectSelectedNode } from '@entities/editor/model/selectionSelectors';
import { getTree } from '@entities/map/lib/buildTree';
import { extractOutline } from '@entities/map/lib/extractOutline';
import { combineCommands } from '@entities/map/model/commands/combineCommands';
import { insertOutline } from '@entities/map/model/commands/insertNodes';
import { selectTree } from '@entities/map/model/documentSlice';
import { executeCommand } from '@entities/map/model/executeCommand';

import { substituteFreeContent } from '../lib/substituteFreeContent';
import { processFiles } from './processFiles';
import type { ImportOperation } from './types';

function extractMapOutline(document: MapDocument): Outline {
  const tree = getTree(document);
  return extractOutline(tree, [tree.root]);
}

/** Adds `files` under the selected node, else the root, as one undo step. */
export const insertFiles: ImportOperation =
  (files, options) => async (dispatch, getState) => {
    const parent =
      selectSelectedNode(getState()) ?? selectTree(getState())?.root;
    const outlines: Outline[] = [];
    const { summary, isCancelled } = await dispatch(
      processFiles(
        files,
        options,
        async ({ content, summary, reportProgress, resolveSubstitution }) => {
          if (content.kind === 'backup') {
            return 'backupOnMap';
          }
          if (content.kind === 'export') {
            const { document } = content;
            const needsSubstitution =
              [...document.decorations.values()].some(isPlusDecoration) &&
              (await resolveSubstitution());
            outlines.push(
              extractMapOutline(
                needsSubstitution ? substituteFreeContent(document) : document,
              ),
            );
          } else {
            for (const outline of content.outlines) {
              outlines.push(outline);
              summary.omissions = summary.omissions.concat(outline.omissions);
            }
          }
          await reportProgress(1);
        },
      ),
    );
    if (isCancelled || !parent) {
      return null;
    }
    const result = dispatch(
      executeCommand(
        combineCommands(
          ...outlines.map(outline =>
            insertOutline({ parentId: parent.id, outline }),
          ),
        ),
      ),
    );
    // A rejected command has reported its reason.
    if (!result.isApplied) {
      return null;
    }
    const insertions = result.changes.filter(
      change => change.collection === 'nodes' && !change.before,
    );
    return { ...summary, insertedNodeCount: insertions.length };
  };
