import type { BranchStyle } from '@abstract/records/types';

import type { Point, Size } from '../../geometry/types';
import type { TextStyle } from '../../text/types';

export type NodeStyle = TextStyle & {
  /** Multiplies the content's size, so that a loop encloses its corners. */
  boxScale: number;
  paddingX: number;
  paddingTop: number;
  paddingBottom: number;
  /** The distance from the bottom of the box up to the centre of its branch. */
  underlineInset: number;
  /** Minimum cross-axis distance between the subtrees of two siblings. */
  siblingGap: number;
  /** Minimum distance from the parent's box, along the growth direction. */
  parentGap: number;
  /** The most that widely spread siblings add to `parentGap`. */
  maxSpreadGap: number;
  penWidth: number;
  minWidth?: number;
  /** The default is ink. */
  textColor?: 'marker' | 'onInk';
  /** Of the root's loop and label, in radians. */
  rotation?: number;
  /** Of the root's superellipse. */
  loopExponent?: number;
  /** Whether major branches leave the root from all round its loop. */
  hasRadialPorts?: boolean;
};

export type NoteStyle = TextStyle & {
  minSize: Size;
  padding: Point;
  /** Aligns lines to the side on which they start, and not to the centre. */
  isStartAligned?: boolean;
};

/** Every layout parameter in which two branch styles differ. */
export type LayoutStyle = {
  name: BranchStyle;
  /** The first one that suits the root's text, in em, and splits none of its words replaces `nodeStyles[0]`. */
  shortRootStyles: (NodeStyle & { maxTextLength: number })[];
  /** By depth. */
  nodeStyles: NodeStyle[];
  deepNodeStyle: NodeStyle;
  noteStyle: NoteStyle;
  /** Replaces `noteStyle` for a text of one short word. */
  wordNoteStyle?: NoteStyle;
  /** The resolution of a subtree's contour. With 1, subtrees never interlock. */
  maxContourStepCount: number;
  /** Lengthens connectors by this part of the siblings' spread, which keeps curves round. */
  spreadGapRatio: number;
  /** The cross-axis distance from a node to its only child. */
  onlyChildOffset: number;
  /** The part of its children's spread by which an outermost major branch approaches the root. */
  majorBiasRatio: number;
  hasMajorArc: boolean;
  /** Whether adjacent leaves form columns in layout `down`. */
  hasLeafColumns: boolean;
  /** Whether boxes may overlap where they hide no text. */
  allowsMarginOverlap: boolean;
  /** The distance that a relation prefers to keep from labels. */
  relationClearance: number;
};
