import type { SourceOutline } from '@shared/lib/outline/types';

function hasField<Name extends string>(
  value: unknown,
  name: Name,
): value is Record<Name, unknown> {
  return typeof value === 'object' && value !== null && name in value;
}

/** Resolves to `undefined` unless `json` is a MindMup or KityMinder map. */
export async function readJsonOutline(
  json: unknown,
): Promise<SourceOutline | undefined> {
  if (
    hasField(json, 'id') &&
    (hasField(json, 'ideas') || hasField(json, 'formatVersion'))
  ) {
    const { readMindMup } = await import('./readMindMup');
    return readMindMup(json);
  }
  // Before version 1.4, KityMinder wrote the root node at the top level.
  const root = hasField(json, 'root') ? json.root : json;
  if (hasField(root, 'data') && hasField(root.data, 'text')) {
    const { readKityMinder } = await import('./readKityMinder');
    return readKityMinder(root);
  }
  return undefined;
}
