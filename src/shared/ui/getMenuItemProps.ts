import { Platform } from 'react-native';

import type { MenuItem } from './menuTypes';

/** Returns the accessibility props and the shape that rows and tiles share. */
export function getMenuItemProps({
  label,
  isChecked,
  isDisabled,
  hasInitialFocus,
}: MenuItem) {
  const isCheckbox = Platform.OS === 'web' && isChecked !== undefined;
  return {
    // React Native has no role for a checkable menu item.
    role: (isCheckbox ? 'menuitemcheckbox' : 'menuitem') as 'menuitem',
    'aria-label': label,
    'aria-checked': isChecked,
    disabled: isDisabled,
    ...(hasInitialFocus && Platform.OS === 'web' && { autoFocus: true }),
    borderRadius: 10,
    outlineOffset: -2,
  };
}
