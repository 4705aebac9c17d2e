import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@shared/ui/ListRow';

import { StorageRiskSheet } from './StorageRiskSheet';

export function StorageRiskRow() {
  const { t } = useTranslation('browser', { keyPrefix: 'storageRisk' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        icon="shield"
        title={t('title')}
        description={t('summary')}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <StorageRiskSheet onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
