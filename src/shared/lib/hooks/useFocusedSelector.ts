import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useReducer } from 'react';

import { useAppSelector } from '@shared/lib/store/hooks';
import type { RootState } from '@shared/lib/store/types';

/** Like `useAppSelector`, but keeps its value, without a render, while the screen is covered. */
export function useFocusedSelector<Value>(
  selectValue: (state: RootState) => Value,
): Value {
  const navigation = use(NavigationContext);
  const [, requestRender] = useReducer((count: number) => count + 1, 0);
  useEffect(
    () => navigation?.addListener('focus', requestRender),
    [navigation],
  );

  return useAppSelector(
    selectValue,
    (previousValue, value) =>
      previousValue === value || navigation?.isFocused() === false,
  );
}
