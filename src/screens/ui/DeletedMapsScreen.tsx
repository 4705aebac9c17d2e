import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { TOMBSTONE_RETENTION_DAYS } from '@abstract/records/limits';
import { selectDeletedMaps } from '@entities/map/model/librarySlice';
import { useCurrentTime } from '@shared/lib/hooks/useCurrentTime';
import { useAppSelector } from '@shared/lib/store/hooks';
import { EmptyState } from '@shared/ui/EmptyState';
import { ScreenLayout } from '@shared/ui/ScreenLayout';
import { hideToast } from '@shared/ui/showToast';
import { Text } from '@shared/ui/Text';
import { DeletedMapRow } from '@widgets/map-grid/ui/DeletedMapRow';
import { LibraryGate } from '@widgets/map-grid/ui/LibraryGate';

export function DeletedMapsScreen() {
  const { t } = useTranslation(['library', 'common']);
  const summaries = useAppSelector(selectDeletedMaps);
  const currentTime = useCurrentTime();
  const explanation = t('deleted.explanation', {
    dayCount: TOMBSTONE_RETENTION_DAYS,
  });
  // The toast of a deletion would cover the first row, and offer Undo after a purge.
  useEffect(hideToast, []);

  return (
    <ScreenLayout title={t('common:screens.DeletedMaps')} isScrollable={false}>
      <LibraryGate>
        <FlatList
          data={summaries}
          keyExtractor={summary => summary.id}
          windowSize={3}
          contentContainerStyle={{ flexGrow: 1, paddingHorizontal: 16 }}
          ListHeaderComponent={
            summaries.length > 0 ? (
              <Text variant="secondary" padding={4} paddingBottom={14}>
                {explanation}
              </Text>
            ) : null
          }
          ListEmptyComponent={
            <EmptyState
              icon="trash-2"
              title={t('deleted.emptyTitle')}
              message={explanation}
            />
          }
          renderItem={({ item: summary }) => (
            <DeletedMapRow summary={summary} currentTime={currentTime} />
          )}
        />
      </LibraryGate>
    </ScreenLayout>
  );
}
