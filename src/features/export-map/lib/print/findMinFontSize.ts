import { ORIGIN } from '@entities/scene/lib/geometry/points';
import type { Scene, SceneNode } from '@entities/scene/lib/layout/types';
import { createDecorationDrawable } from '@entities/scene/lib/shapes/drawables/createDecorationDrawable';
import { createNodeDrawable } from '@entities/scene/lib/shapes/drawables/createNodeDrawable';
import { prepareLabels } from '@entities/scene/lib/shapes/drawables/prepareLabels';
import { createRelationLabelDrawable } from '@entities/scene/lib/shapes/drawables/relationDrawables';

import { listTextLines } from './listTextLines';

/** Nodes with equal keys have equal text sizes. */
function getStyleKey({ style, metrics, treeNode }: SceneNode): string {
  const { text, collapsed } = treeNode.record;
  const partKinds = metrics.box.parts.map(({ kind }) => kind);
  return [style.fontSize, text === '', collapsed, ...partKinds].join();
}

/** Returns the nominal size of the smallest text of `scene`, in map pixels. */
export function findMinFontSize(scene: Scene): number {
  const nodesByStyle = new Map(
    scene.nodes.map(node => [getStyleKey(node), node]),
  );
  const relation = scene.relations.find(({ record }) => record.label);
  const drawables = [
    ...[...nodesByStyle.values()].map(node =>
      createNodeDrawable(scene, node, 'visible'),
    ),
    ...scene.decorations
      .filter(({ record }) => record.kind === 'note')
      .map(note => createDecorationDrawable(scene, note)),
    ...(relation ? [createRelationLabelDrawable(scene, relation)] : []),
  ];
  prepareLabels(drawables);
  return drawables
    .flatMap(({ createShapes }) =>
      listTextLines({
        ...ORIGIN,
        children: Object.values(createShapes()).flat(),
      }),
    )
    .reduce(
      (minSize, { fontSize }) => Math.min(minSize, fontSize),
      scene.root.style.fontSize,
    );
}
