import type { DecorationContent, NoteColor } from '@abstract/records/types';
import {
  editorActions,
  selectTool,
  selectToolOptions,
} from '@entities/editor/model/editorSlice';
import {
  addDecoration,
  moveDecoration,
  updateNote,
} from '@entities/map/model/commands/decorationCommands';
import { selectDocument } from '@entities/map/model/documentSlice';
import { executeCommand } from '@entities/map/model/executeCommand';
import {
  selectionActions,
  selectSelection,
} from '@entities/map/model/selectionSlice';
import { findNearestNode } from '@entities/scene/lib/queries/findNodes';
import type { Point, Scene, SceneNode } from '@entities/scene/model/types';
import { createId } from '@shared/lib/createId';
import type { AppThunk, RootState } from '@shared/lib/store/types';

import { computeAnchor } from '../lib/decorationPlacement';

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
  const element = selectSelection(state);
  const record = element && selectDocument(state)?.decorations.get(element.id);
  return record?.kind === 'note' ? record : null;
}

/** Attaches `content` to `node`, selects it and opens a note for typing. */
export function attachDecoration(
  content: PlacedContent,
  node: SceneNode,
  position: Point,
): AppThunk {
  return dispatch => {
    const id = createId();
    const element = { kind: 'decoration', id } as const;
    const command = addDecoration({
      id,
      ...content,
      ...computeAnchor(node, position),
    });
    dispatch(editorActions.resetTool());
    if (!dispatch(executeCommand(command, id)).isApplied) {
      return;
    }
    dispatch(selectionActions.setSelection(element));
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

/** Moves a decoration to `position` and attaches it to the nearest node. */
export function dropDecoration(
  scene: Scene,
  decorationId: string,
  position: Point,
  historyKey?: string,
): AppThunk {
  const anchor = computeAnchor(findNearestNode(scene, position), position);
  return executeCommand(moveDecoration(decorationId, anchor), historyKey);
}

export function setNoteColor(noteId: string, color: NoteColor): AppThunk {
  return executeCommand(updateNote(noteId, { color }));
}
