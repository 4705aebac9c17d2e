import { findAdjacentNode } from '../../lib/findAdjacentNode';
import type { Preview } from './usePreview';

/** Runs the action of a combination such as `Mod+c`, and returns whether it has one. */
export function handlePreviewKey(
  preview: Preview,
  keyCombination: string,
  copySelection: () => void,
): boolean {
  const { scene, selectedNode, selectNode, stepZoom } = preview;
  const moveSelection = (x: number, y: number) =>
    selectNode(
      selectedNode
        ? (findAdjacentNode(selectedNode, { x, y }) ?? selectedNode)
        : scene.root,
    );
  const runAction = {
    ArrowLeft: () => moveSelection(-1, 0),
    ArrowRight: () => moveSelection(1, 0),
    ArrowUp: () => moveSelection(0, -1),
    ArrowDown: () => moveSelection(0, 1),
    'Mod+/': () => selectedNode && preview.toggleCollapse(selectedNode),
    'Mod+c': copySelection,
    'Mod++': () => stepZoom(1),
    'Mod+=': () => stepZoom(1),
    'Mod+-': () => stepZoom(-1),
    'Mod+0': preview.fitScene,
  }[keyCombination];
  runAction?.();
  return runAction !== undefined;
}
