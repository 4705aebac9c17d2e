import type { ElementReference } from '@abstract/records/tree';
import type {
  NoteColor,
  StickerId,
  StrokeColor,
  StrokeTool,
} from '@abstract/records/types';

export type EditorTool =
  | { kind: 'select' | 'marker' | 'note' | 'stroke' }
  /** `stickerId` is `null` while the picker is open. */
  | { kind: 'sticker'; stickerId: StickerId | null }
  | { kind: 'relation'; fromNodeId: string | null };

export type StrokeMode = StrokeTool | 'eraser';

export type ToolOptions = {
  noteColor: NoteColor;
  strokeMode: StrokeMode;
  strokeColors: Record<StrokeTool, StrokeColor>;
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

export type EditorDialog =
  | { kind: 'style' | 'export' | 'shortcuts' | 'collapseDepth' }
  | { kind: 'deleteNode'; nodeId: string }
  | { kind: 'contextMenu'; anchor: { x: number; y: number } };

export type EditorState = {
  tool: EditorTool;
  toolOptions: ToolOptions;
  textEdit: TextEdit | null;
  dialog: EditorDialog | null;
  viewportRequest: ViewportRequest | null;
  isOutlineOpen: boolean;
  isFindOpen: boolean;
  searchMatch: ElementReference | null;
  /** In the order of revealing. `null` outside study mode. */
  revealedNodeIds: string[] | null;
};
