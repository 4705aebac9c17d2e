import { useTranslation } from 'react-i18next';

import { useUpdateOffer } from '@entities/app-update/model/useUpdateOffer';
import { Banner } from '@shared/ui/Banner';
import { Spinner } from '@shared/ui/Spinner';
import { Text } from '@shared/ui/Text';

import { PreviewFrame } from './PreviewFrame';

type Props = { hasFailed?: boolean; minHeight?: number };

/** The placeholder of a preview that is loading or has failed. */
export function PendingPreview({ hasFailed, ...frameProps }: Props) {
  const { t } = useTranslation('export');
  const updateOffer = useUpdateOffer();

  if (hasFailed && updateOffer) {
    return <Banner icon="refresh-cw" {...updateOffer} />;
  }
  return (
    <PreviewFrame alignItems="center" justifyContent="center" {...frameProps}>
      {hasFailed ? (
        <Text variant="secondary" textAlign="center" padding={16}>
          {t('previewFailed')}
        </Text>
      ) : (
        <Spinner />
      )}
    </PreviewFrame>
  );
}
