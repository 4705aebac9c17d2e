import type { ElementReference } from '@abstract/records/tree';
import type {
  NoteColor,
  RelationEnd,
  StickerId,
  StrokeColor,
  StrokeTool,
} from '@abstract/records/types';
import type { RejectionReason } from '@entities/map/@x/editor';
import type { TextRange } from '@shared/lib/text/findInsertedRange';
import type { MenuAnchor } from '@shared/ui/menuTypes';

import type { MenuId } from '../config/menuSections';

/** A mode that replaces the editing bars with its own, and edits nothing. */
export type ImmersiveMode = 'review' | 'present';

/** `typing` is the canvas with an open text input, and `outline` the text view. */
export type EditorMode =
  'canvas' | 'typing' | 'outline' | 'study' | ImmersiveMode;

/** `index` defaults to the end of the parent's children. */
export type InsertionPoint = { parentId: string; index?: number };

export type Selection = {
  /** The last of `elements`. It has the keyboard focus. */
  primaryElement: ElementReference | null;
  /** In the order of selecting. */
  elements: ElementReference[];
  /**
   * Where Add, Enter and typing put the next node. Set after Add and after an
   * undone add, when the user has not chosen the selected node.
   */
  insertionPoint?: InsertionPoint;
  /** Where typing puts a node, after a deletion has selected a neighbour. */
  vacatedPoint?: InsertionPoint;
  /** Set after a rejected add. What is typed next was meant for the new node. */
  addRejection?: RejectionReason;
};

export type EditorTool =
  | { kind: 'select' | 'lasso' | 'marker' | 'note' | StrokeMode }
  /** `stickerId` is `null` while the picker is open. With `isReplacing`, the choice changes the selected sticker. */
  | { kind: 'sticker'; stickerId: StickerId | null; isReplacing?: boolean }
  /** With `movedEnd`, the next node becomes that end, and `fromNodeId` is the other end. */
  | {
      kind: 'relation';
      fromNodeId: string | null;
      movedEnd?: { relationId: string; end: RelationEnd };
    };

export type StrokeMode = StrokeTool | 'eraser';

export type ToolOptions = {
  noteColor: NoteColor;
  strokeColors: Record<StrokeTool, StrokeColor>;
  /** A tool without an entry has its medium width. */
  strokeWidths: Partial<Record<StrokeTool, number>>;
  /** What a finger does with a drawing tool. `auto` draws, and becomes `pan` when a stylus is used. */
  touchMode: 'auto' | 'pan' | 'draw';
};

export type TextEdit = {
  element: ElementReference;
  historyKey: string;
  /** The content of the input. `null` shows the stored text. */
  draftText: string | null;
};

/** Applied once, after the render that shows the current records. */
export type ViewportRequest =
  | { kind: 'fit' }
  /** One step about the centre. `direction` 0 returns to 100%. */
  | { kind: 'zoom'; direction: -1 | 0 | 1 }
  /**
   * Keeps a node at its screen position through a layout change. `nodeId`
   * defaults to the node nearest to the centre of the screen.
   */
  | { kind: 'anchor'; nodeId?: string }
  /**
   * `reveal` pans as little as possible, and `focus` also makes the text
   * legible. `follow` centres the element only when it is near or past an edge.
   */
  | {
      kind: 'reveal' | 'focus' | 'follow' | 'center';
      element: ElementReference;
    };

export type ImageDialog = {
  view: 'source' | 'options' | 'viewer';
  nodeId: string;
};

export type EditorDialog =
  | { kind: 'commandSearch' }
  | { kind: 'print' }
  | { kind: 'versions' }
  | { kind: 'style' | 'export' | 'shortcuts' | 'collapseDepth' }
  | { kind: 'deleteSelection' }
  | { kind: 'details'; nodeId: string; selectedRange?: TextRange }
  | { kind: 'link'; nodeId: string }
  | ({ kind: 'image' } & ImageDialog)
  | { kind: 'menu'; menuId: MenuId; anchor: MenuAnchor };

export type EditorState = {
  tool: EditorTool;
  toolOptions: ToolOptions;
  textEdit: TextEdit | null;
  dialog: EditorDialog | null;
  viewportRequest: ViewportRequest | null;
  /** The map that the editor's screen is to open on top of itself. */
  requestedMapId: string | null;
  isOutlineOpen: boolean;
  isFindOpen: boolean;
  searchMatch: ElementReference | null;
  /** In the order of revealing. `null` outside study mode. */
  revealedNodeIds: string[] | null;
  immersiveMode: ImmersiveMode | null;
};
