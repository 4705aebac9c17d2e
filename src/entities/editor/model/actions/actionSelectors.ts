import type { RootState } from '@shared/lib/store/types';

import { EDITING_MODES, selectEditorMode } from '../editorModes';
import type {
  ActionState,
  EditorAction,
  KeyBindings,
  StateValue,
} from './types';

function resolveValue<Value extends string | KeyBindings | undefined>(
  state: RootState,
  value: StateValue<Value>,
): Value {
  return typeof value === 'function' ? value(state) : value;
}

export function selectAppliesToMode(
  state: RootState,
  { modes = EDITING_MODES }: EditorAction,
): boolean {
  return modes.includes(selectEditorMode(state));
}

export function selectIsActionAvailable(
  state: RootState,
  action: EditorAction,
): boolean {
  return (
    selectAppliesToMode(state, action) && (action.isAvailable?.(state) ?? true)
  );
}

export function selectActionState(
  state: RootState,
  action: EditorAction,
): ActionState {
  const isAvailable = selectIsActionAvailable(state, action);
  return {
    label: resolveValue(state, action.label),
    icon: resolveValue(state, action.icon),
    isAvailable,
    isEnabled: isAvailable && (action.isEnabled?.(state) ?? true),
    isChecked: action.isChecked?.(state),
  };
}

/** Returns the key combinations that run `action` in the current mode. */
export function selectHandledKeys(
  state: RootState,
  action: EditorAction,
): string[] {
  const keys = resolveValue(state, action.keys);
  return [...(keys?.all ?? []), ...(keys?.[selectEditorMode(state)] ?? [])];
}

/** Returns the key combination to show beside `action` in the current mode. */
export function selectKeyHint(
  state: RootState,
  action: EditorAction,
): string | undefined {
  return (
    selectHandledKeys(state, action)[0] ??
    resolveValue(state, action.keys)?.hint?.[0]
  );
}

/** Returns the key combinations of `action` in every mode. */
export function selectAllKeys(
  state: RootState,
  action: EditorAction,
): string[] {
  return Object.values(resolveValue(state, action.keys) ?? {}).flat();
}
