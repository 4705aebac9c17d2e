import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@shared/lib/store/hooks';
import { Banner } from '@shared/ui/Banner';

import { selectSaveFailure } from '../model/librarySlice';

type Props = { onExport: () => void };

export function StorageWarning({ onExport }: Props) {
  const { t } = useTranslation('storage');
  const failure = useAppSelector(selectSaveFailure);

  return (
    failure && (
      <Banner
        tone="danger"
        title={t('warningTitle')}
        message={t(`warnings.${failure}`)}
        action={{ label: t('export'), onPress: onExport }}
      />
    )
  );
}
