import { useTranslation } from 'react-i18next';

import { useVersionList } from '@features/restore-version/model/useVersionList';
import { Button } from '@shared/ui/Button';
import { EmptyState } from '@shared/ui/EmptyState';
import { LoadingState } from '@shared/ui/LoadingState';

import { VersionBrowser } from './VersionBrowser';

type Props = { onClose: () => void };

export function VersionContent({ onClose }: Props) {
  const { t } = useTranslation('versions');
  const { result, retryLoad } = useVersionList();

  if (typeof result !== 'string') {
    return <VersionBrowser list={result} />;
  }
  return result === 'loading' ? (
    <LoadingState />
  ) : (
    <EmptyState
      icon={result === 'empty' ? 'clock' : 'alert-triangle'}
      title={t(`${result}.title`)}
      message={t(`${result}.message`)}
    >
      <Button
        label={t(`${result}.action`)}
        onPress={result === 'empty' ? onClose : retryLoad}
      />
    </EmptyState>
  );
}
