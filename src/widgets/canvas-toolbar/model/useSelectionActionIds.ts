import { shallowEqual } from 'react-redux';

import { selectIsActionAvailable } from '@entities/editor/model/actions/actionSelectors';
import type { ButtonActionId } from '@entities/editor/model/actions/types';
import { useActionTable } from '@entities/editor/model/actions/useAction';
import { selectSelection } from '@entities/editor/model/selectionSelectors';
import { useAppSelector } from '@shared/lib/store/hooks';

const SINGLE_ELEMENT_IDS: ButtonActionId[] = [
  'edit',
  'changeSticker',
  'addSibling',
];

/** Returns the available ones of the actions on a single element, and of `ids`. */
export function useSelectionActionIds(ids: ButtonActionId[]): ButtonActionId[] {
  const table = useActionTable();

  return useAppSelector(
    state =>
      (selectSelection(state).elements.length > 1
        ? ids
        : [...SINGLE_ELEMENT_IDS, ...ids]
      ).filter(id => selectIsActionAvailable(state, table[id])),
    shallowEqual,
  );
}
