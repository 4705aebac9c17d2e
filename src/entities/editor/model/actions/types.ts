import type { TranslationKey } from '@shared/lib/i18n/i18n';
import type { AppThunk, RootState } from '@shared/lib/store/types';
import type { IconName } from '@shared/ui/Icon';

import type { MenuSectionId } from '../../config/menuSections';
import type { EditorMode } from '../types';

/** A constant, or a selector of the current value. */
export type StateValue<Value> = Value | ((state: RootState) => Value);

/**
 * Key combinations such as `Mod+Alt+Shift+z`, by the mode in which they apply.
 * `all` is every mode of the action. `hint` keys are only shown: another action,
 * or a clipboard event, handles them.
 */
export type KeyBindings = Partial<
  Record<EditorMode | 'all' | 'hint', string[]>
>;

export type ActionDefinition = {
  label: StateValue<TranslationKey>;
  /** Replaces `label` in the shortcut list, and is also searched. */
  description?: TranslationKey;
  /** The command search lists the actions that have an icon. */
  icon?: StateValue<IconName>;
  /** Defaults to the modes that edit the map: `canvas`, `typing` and `outline`. */
  modes?: readonly EditorMode[];
  keys?: StateValue<KeyBindings>;
  /** `keys` also apply in a text field outside the map, such as the find bar. */
  hasGlobalKeys?: boolean;
  menuSection?: MenuSectionId;
  /** While `false`, no menu lists the action and its keys are not handled. */
  isAvailable?: (state: RootState) => boolean;
  /** While `false`, its controls are disabled. A key still runs `thunk`, which reports the reason. */
  isEnabled?: (state: RootState) => boolean;
  /** Makes the action a toggle. */
  isChecked?: (state: RootState) => boolean;
  isDestructive?: boolean;
  thunk: AppThunk<unknown>;
};

export type EditorAction = ActionDefinition & {
  id: string;
  /** The heading in the shortcut list. */
  groupLabel: TranslationKey;
};

/** The actions that a bar shows as a button. */
export type ButtonActionId =
  | 'add'
  | 'addSibling'
  | 'addDeeper'
  | 'addAfterParent'
  | 'finishText'
  | 'edit'
  | 'changeSticker'
  | 'toggleCollapse'
  | 'copy'
  | 'cut'
  | 'paste'
  | 'delete'
  | 'acceptConflict'
  | 'dismissConflict'
  | 'undo'
  | 'redo'
  | 'markerTool'
  | 'stickerTool'
  | 'noteTool'
  | 'highlighterTool'
  | 'penTool'
  | 'relationTool'
  | 'openOutline'
  | 'fit'
  | 'zoomIn'
  | 'zoomOut'
  | 'openFind'
  | 'openStyle'
  | 'openExport';

export type ActionTable = Record<string, EditorAction>;

/** What a control shows of an action in one state of the store. */
export type ActionState = {
  label: TranslationKey;
  icon: IconName | undefined;
  isAvailable: boolean;
  isEnabled: boolean;
  isChecked: boolean | undefined;
};
