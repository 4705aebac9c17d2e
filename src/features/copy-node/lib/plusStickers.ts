import type { OutlineNode } from '@abstract/records/outline';
import {
  isPlusDecoration,
  substituteFreeSticker,
} from '@abstract/records/plusContent';

export function hasPlusStickers(node: OutlineNode): boolean {
  return (
    node.decorations?.some(isPlusDecoration) ||
    node.children.some(hasPlusStickers)
  );
}

export function substituteFreeStickers(node: OutlineNode): OutlineNode {
  return {
    ...node,
    decorations: node.decorations?.map(substituteFreeSticker),
    children: node.children.map(substituteFreeStickers),
  };
}
