import { useAppSelector } from '@shared/lib/store/hooks';
import type { RootState } from '@shared/lib/store/types';

import { useIsScreenFocused } from './useIsScreenFocused';

/** Like `useAppSelector`, but keeps its value while the screen is covered. */
export function useFocusedSelector<Value>(
  selectValue: (state: RootState) => Value,
): Value {
  const isFocused = useIsScreenFocused();

  return useAppSelector(
    selectValue,
    (previousValue, value) => !isFocused || previousValue === value,
  );
}
