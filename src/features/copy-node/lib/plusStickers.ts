import type { OutlineNode } from '@abstract/records/outline';
import {
  isPlusDecoration,
  substituteFreeSticker,
} from '@abstract/records/plusContent';
import type { CopiedOutline } from '@entities/map/lib/extractOutline';

export function hasPlusStickers({
  nodes,
  decorations,
}: Omit<CopiedOutline, 'relations'>): boolean {
  return (
    decorations?.some(isPlusDecoration) ||
    nodes.some(node => hasPlusStickers({ ...node, nodes: node.children }))
  );
}

function substituteInSubtree(node: OutlineNode): OutlineNode {
  return {
    ...node,
    decorations: node.decorations?.map(substituteFreeSticker),
    children: node.children.map(substituteInSubtree),
  };
}

export function substituteFreeStickers(outline: CopiedOutline): CopiedOutline {
  return {
    ...outline,
    nodes: outline.nodes.map(substituteInSubtree),
    decorations: outline.decorations?.map(substituteFreeSticker),
  };
}
