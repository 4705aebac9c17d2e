import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { selectLibraryStatus } from '@entities/map/model/librarySlice';
import {
  selectCurrentItem,
  selectRound,
} from '@entities/review/model/reviewSlice';
import { startLibraryRound } from '@features/review-map/model/roundThunks';
import type { ScreenProps } from '@shared/config/routes';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';
import type { RootState } from '@shared/lib/store/types';
import { Button } from '@shared/ui/Button';
import { EmptyState } from '@shared/ui/EmptyState';
import { LoadingState } from '@shared/ui/LoadingState';

import { ReviewSession } from './ReviewSession';

/** The summary is shown over the last map. */
const selectMapId = (state: RootState) =>
  (selectCurrentItem(state) ?? selectRound(state).items.at(-1))?.mapId;

/** A round across maps. It opens each map in turn. */
export function ReviewScreen({ navigation }: ScreenProps<'Review'>) {
  const { t } = useTranslation(['review', 'canvas']);
  const dispatch = useAppDispatch();
  const isLibraryLoading = useAppSelector(selectLibraryStatus) === 'loading';
  const [hasRound, setHasRound] = useState(false);
  const mapId = useAppSelector(selectMapId);

  useEffect(() => {
    if (!isLibraryLoading) {
      dispatch(startLibraryRound()).then(
        () => setHasRound(true),
        (error: unknown) =>
          setHasRound(() => {
            throw error;
          }),
      );
    }
  }, [dispatch, isLibraryLoading]);

  if (!hasRound) {
    return <LoadingState />;
  }
  const emptyState = (
    <EmptyState
      icon="check-circle"
      title={t('summary.upToDate.title')}
      message={t('nothingDue')}
    >
      <Button
        label={t('canvas:backToList')}
        onPress={() => navigation.goBack()}
      />
    </EmptyState>
  );
  return mapId ? (
    <ReviewSession
      key={mapId}
      mapId={mapId}
      fallback={emptyState}
      onExit={() => navigation.goBack()}
    />
  ) : (
    emptyState
  );
}
