import { Theme } from '@tamagui/core';
import { ScrollView } from 'react-native';

import type { Notebook, NotebookSummary } from '@entities/map/lib/notebooks';
import { libraryActions } from '@entities/map/model/librarySlice';
import { useIsWideLayout } from '@shared/lib/hooks/useIsWideLayout';
import { useAppDispatch } from '@shared/lib/store/hooks';
import type { MenuAnchor } from '@shared/ui/menuTypes';

import { getCoverScale } from '../lib/shelfMetrics';
import { NotebookCover } from './NotebookCover';

export type CoverRowProps = {
  notebooks: readonly NotebookSummary[];
  openNotebook?: Notebook;
  padding: number;
  onOpenMenu: (notebook: Notebook, anchor: MenuAnchor) => void;
};

/** A press opens a notebook, or closes the open one. */
export function CoverRow({
  notebooks,
  openNotebook,
  padding,
  onOpenMenu,
}: CoverRowProps) {
  const dispatch = useAppDispatch();
  const isWide = useIsWideLayout();

  return (
    <ScrollView
      horizontal
      // A mouse has no other way to reach the covers that overflow.
      showsHorizontalScrollIndicator={isWide}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        gap: isWide ? 18 : 11,
        paddingHorizontal: padding,
        paddingTop: 8,
      }}
    >
      {/* A cover keeps its colours in dark mode. */}
      <Theme name="light">
        {notebooks.map(notebook => {
          const isOpen = notebook.name === openNotebook?.name;
          return (
            <NotebookCover
              key={notebook.name}
              notebook={notebook}
              scale={getCoverScale(isWide)}
              isOpen={isOpen}
              onPress={() =>
                dispatch(
                  libraryActions.openNotebook(isOpen ? null : notebook.name),
                )
              }
              onOpenMenu={anchor => onOpenMenu(notebook, anchor)}
            />
          );
        })}
      </Theme>
    </ScrollView>
  );
}
