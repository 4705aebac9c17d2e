import type { DecorationContent, MarkerColor, NodeSide } from './types';

/** A subtree without record ids: the result of every parser and of a copy. */
export type OutlineNode = {
  text: string;
  children: OutlineNode[];
  /** Identifies the node to `OutlineRelation`. */
  key?: string;
  markerColor?: MarkerColor | null;
  side?: NodeSide | null;
  collapsed?: boolean;
  decorations?: (DecorationContent & { dx: number; dy: number })[];
};

export type OutlineRelation = {
  fromKey: string;
  toKey: string;
  label?: string;
};

export type Outline = { nodes: OutlineNode[]; relations: OutlineRelation[] };
