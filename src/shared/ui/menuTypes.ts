import type { IconName } from './Icon';

/** A point or rectangle in window coordinates. */
export type MenuAnchor = {
  x: number;
  y: number;
  width?: number;
  height?: number;
};

export type MenuItem = {
  label: string;
  onSelect: () => void;
  icon?: IconName;
  /** Keyboard shortcut shown after the label. */
  hint?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Makes the item a toggle. */
  isChecked?: boolean;
  /** Shares a row with the other tiles of its section. */
  isTile?: boolean;
  /** Set by `Menu`. A browser would otherwise focus a menu's scroll container. */
  hasInitialFocus?: boolean;
  /** Starts a section. */
  hasSeparator?: boolean;
};
