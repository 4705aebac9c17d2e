import { inflateRect, rectsIntersect } from '../lib/geometry/rects';
import { getLabelRect } from '../lib/layout/nodeGeometry';
import { getLabelFrame } from '../lib/layout/queries/getLabelFrame';

const STICKER_ART_MARGIN = 6;

/** Returns the painted area, and the text if any, of each label, note and free sticker. */
function listOpaqueAreas(scene) {
  const { allowsMarginOverlap } = scene.layoutStyle;
  return [
    ...scene.nodes.map(node => {
      const text = allowsMarginOverlap ? getLabelRect(node) : node;
      return { id: node.id, area: node.parent ? text : node, text };
    }),
    ...scene.decorations
      .filter(({ record }) => record.kind !== 'stroke' && !record.isInline)
      .map(decoration => {
        const text = getLabelFrame(scene, decoration);
        const area = inflateRect(
          decoration.bounds,
          text || !allowsMarginOverlap ? 0 : -STICKER_ART_MARGIN,
        );
        return { id: decoration.id, area, text };
      }),
  ];
}

export function listHiddenTexts(scene) {
  const items = listOpaqueAreas(scene);
  return items.flatMap(({ id, text }) =>
    items
      .filter(
        other => text && other.id !== id && rectsIntersect(text, other.area),
      )
      .map(other => `${other.id} covers ${id}`),
  );
}
