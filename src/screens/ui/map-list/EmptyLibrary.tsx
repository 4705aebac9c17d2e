import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useMapCreation } from '@features/manage-map/model/useMapCreation';
import { Button } from '@shared/ui/Button';
import { EmptyState } from '@shared/ui/EmptyState';
import { MapIllustration } from '@shared/ui/MapIllustration';

export function EmptyLibrary() {
  const { t } = useTranslation('library');
  const { openExampleMap } = useMapCreation();
  const { width, height } = useWindowDimensions();
  const illustrationWidth = Math.min(width * 0.72, height * 0.38);

  return (
    <EmptyState
      illustration={<MapIllustration width={illustrationWidth} />}
      title={t('empty.title')}
      message={t('empty.message')}
    >
      <Button
        variant="secondary"
        icon="book-open"
        label={t('openExample')}
        onPress={openExampleMap}
      />
    </EmptyState>
  );
}
