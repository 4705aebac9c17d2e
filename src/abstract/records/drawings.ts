import type { ElementReference, MapTree } from './tree';

type Decorations = MapTree['decorations'];

const indexCache = new WeakMap<Decorations, Map<string, string[]>>();

function indexDrawings(decorations: Decorations): Map<string, string[]> {
  const idsByGroupKey = new Map<string, string[]>();
  const idsByStrokeId = new Map<string, string[]>();
  for (const { record, nodeId } of decorations) {
    if (record.kind === 'stroke' && record.groupId) {
      const groupKey = `${nodeId}/${record.groupId}`;
      const ids = idsByGroupKey.get(groupKey) ?? [];
      ids.push(record.id);
      idsByGroupKey.set(groupKey, ids);
      idsByStrokeId.set(record.id, ids);
    }
  }
  return idsByStrokeId;
}

/**
 * Returns the ids of the strokes in the drawing of stroke `id`, from the bottom
 * up. Any other element is its own only member.
 */
export function listMemberIds(
  decorations: Decorations,
  id: string,
): readonly string[] {
  const index = indexCache.get(decorations) ?? indexDrawings(decorations);
  indexCache.set(decorations, index);
  return index.get(id) ?? [id];
}

/** A drawing is one element, which its first stroke identifies. */
export function normalizeElement(
  decorations: Decorations,
  element: ElementReference,
): ElementReference {
  const [id = element.id] =
    element.kind === 'decoration' ? listMemberIds(decorations, element.id) : [];
  return id === element.id ? element : { kind: 'decoration', id };
}

/** Normalizes each element, and lists a drawing once. */
export function normalizeElements(
  decorations: Decorations,
  elements: ElementReference[],
): ElementReference[] {
  const decorationIds = new Set<string>();
  return elements
    .map(element => normalizeElement(decorations, element))
    .filter(
      ({ kind, id }) =>
        kind !== 'decoration' ||
        (!decorationIds.has(id) && decorationIds.add(id)),
    );
}
