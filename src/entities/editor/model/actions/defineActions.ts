import type { TranslationKey } from '@shared/lib/i18n/i18n';

import type { ActionDefinition, EditorAction } from './types';

/** Declares one group of the action table. The keys of `definitions` are the ids. */
export function defineActions<Id extends string>(
  groupLabel: TranslationKey,
  definitions: Record<Id, ActionDefinition>,
): Record<Id, EditorAction> {
  return Object.fromEntries(
    Object.entries<ActionDefinition>(definitions).map(([id, definition]) => [
      id,
      { ...definition, id, groupLabel },
    ]),
  ) as Record<Id, EditorAction>;
}
