import type { DecorationContent, NoteColor } from '@abstract/records/types';
import {
  editorActions,
  selectTool,
  selectToolOptions,
} from '@entities/editor/model/editorSlice';
import { selectPrimaryElement } from '@entities/editor/model/selectionSelectors';
import { selectionActions } from '@entities/editor/model/selectionSlice';
import {
  addDecoration,
  moveDecoration,
  updateNote,
} from '@entities/map/model/commands/decorationCommands';
import { selectDocument } from '@entities/map/model/documentSlice';
import { executeCommand } from '@entities/map/model/executeCommand';
import { subtractPoints } from '@entities/scene/lib/geometry/points';
import {
  getDistanceToRect,
  getRectCenter,
} from '@entities/scene/lib/geometry/rects';
import type { Point } from '@entities/scene/lib/geometry/types';
import { findDecoration } from '@entities/scene/lib/layout/queries/findElements';
import type { Scene, SceneNode } from '@entities/scene/lib/layout/types';
import { createId } from '@shared/lib/createId';
import type { AppThunk, RootState } from '@shared/lib/store/types';

import { computeAnchor, findNotePosition } from '../lib/decorationPlacement';
import { attachDrawing, findAnchorNode } from '../lib/drawingAnchors';

type PlacedContent = Exclude<DecorationContent, { kind: 'stroke' }>;

/** Returns the sticker or note that the active tool adds, if any. */
export function selectPlacedContent(state: RootState): PlacedContent | null {
  const tool = selectTool(state);
  if (tool.kind === 'note') {
    return {
      kind: 'note',
      text: '',
      color: selectToolOptions(state).noteColor,
    };
  }
  return tool.kind === 'sticker' && tool.stickerId
    ? { kind: 'sticker', stickerId: tool.stickerId, color: 'ink' }
    : null;
}

export function selectSelectedNote(state: RootState) {
  const element = selectPrimaryElement(state);
  const record = element && selectDocument(state)?.decorations.get(element.id);
  return record?.kind === 'note' ? record : null;
}

/**
 * Attaches `content` to `node`, selects it and opens a note for typing. At a
 * `position` on the node, a sticker becomes inline and a note goes next to it.
 * The sticker tool stays active, for the next sticker.
 */
export function attachDecoration(
  scene: Scene,
  content: PlacedContent,
  node: SceneNode,
  position = getRectCenter(node),
): AppThunk {
  return dispatch => {
    const id = createId();
    const element = { kind: 'decoration', id } as const;
    const isOnNode = getDistanceToRect(position, node) === 0;
    const isSticker = content.kind === 'sticker';
    const command = addDecoration({
      id,
      ...content,
      ...computeAnchor(
        node,
        isOnNode && !isSticker ? findNotePosition(scene, node) : position,
      ),
      ...(isOnNode && isSticker && { isInline: true }),
    });
    if (!dispatch(executeCommand(command, id)).isApplied) {
      dispatch(editorActions.resetTool());
      return;
    }
    dispatch(selectionActions.setElement(element));
    if (content.kind === 'note') {
      dispatch(
        editorActions.openTextEdit({
          element,
          historyKey: id,
          draftText: null,
        }),
      );
    }
  };
}

/** Moves a decoration to `position` and attaches it to a node there. A stroke takes its drawing along. */
export function dropDecoration(
  scene: Scene,
  decorationId: string,
  position: Point,
  historyKey?: string,
): AppThunk {
  return dispatch => {
    const decoration = findDecoration(scene, decorationId);
    if (!decoration) {
      return;
    }
    const offset = subtractPoints(position, decoration.position);
    const node = findAnchorNode(scene, decoration, offset);
    const command =
      decoration.record.kind === 'stroke'
        ? attachDrawing(scene, decoration, node, { offset })
        : moveDecoration(decorationId, computeAnchor(node, position));
    dispatch(executeCommand(command, historyKey));
  };
}

export function setNoteColor(noteId: string, color: NoteColor): AppThunk {
  return executeCommand(updateNote(noteId, { color }));
}
