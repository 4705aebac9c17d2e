import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { selectLibraryStatus } from '@entities/map/model/librarySlice';
import { loadLibrary } from '@entities/map/model/libraryThunks';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';
import { Button } from '@shared/ui/Button';
import { EmptyState } from '@shared/ui/EmptyState';
import { LoadingState } from '@shared/ui/LoadingState';

type Props = { children: ReactNode };

/** Renders `children` once the map summaries have loaded. */
export function LibraryGate({ children }: Props) {
  const { t } = useTranslation(['library', 'common']);
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectLibraryStatus);

  if (status === 'failed') {
    return (
      <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
        <EmptyState
          icon="alert-triangle"
          title={t('loadError.title')}
          message={t('loadError.message')}
        >
          <Button
            variant="secondary"
            label={t('common:retry')}
            onPress={() => void dispatch(loadLibrary())}
          />
        </EmptyState>
      </ScrollView>
    );
  }
  return status === 'loading' ? <LoadingState /> : children;
}
