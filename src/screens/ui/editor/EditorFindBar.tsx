import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';

import type { ElementReference } from '@abstract/records/tree';
import {
  editorActions,
  selectIsFindOpen,
} from '@entities/editor/model/editorSlice';
import { FindBar } from '@features/search-maps/ui/FindBar';
import type { ScreenProps } from '@shared/config/routes';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';
import { Box } from '@shared/ui/Stacks';
import { revealSearchMatch } from '@widgets/map-canvas/model/revealSearchMatch';

export function EditorFindBar() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<ScreenProps<'Editor'>['navigation']>();
  const { query, focus } =
    useRoute<ScreenProps<'Editor'>['route']>().params ?? {};
  const isOpen = useAppSelector(selectIsFindOpen);
  const revealMatch = useCallback(
    (element: ElementReference) => dispatch(revealSearchMatch(element)),
    [dispatch],
  );
  const clearMatch = useCallback(
    () => dispatch(editorActions.setSearchMatch(null)),
    [dispatch],
  );

  return (
    isOpen && (
      <Box alignSelf="flex-end" width="100%" maxWidth={420}>
        <FindBar
          onClear={clearMatch}
          initialQuery={query}
          initialElement={focus}
          onReveal={revealMatch}
          onClose={() => {
            dispatch(editorActions.setFindOpen(false));
            navigation.setParams({ query: undefined, focus: undefined });
          }}
        />
      </Box>
    )
  );
}
