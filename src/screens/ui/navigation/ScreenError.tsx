import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@shared/ui/Button';
import { EmptyState } from '@shared/ui/EmptyState';

type Props = { onRetry: () => void };

export function ScreenError({ onRetry }: Props) {
  const { t } = useTranslation('common');
  const navigation = useNavigation();

  return (
    <EmptyState
      icon="alert-triangle"
      title={t('screenError.title')}
      message={t('screenError.message')}
    >
      {navigation.canGoBack() && (
        <Button
          variant="secondary"
          label={t('back')}
          onPress={() => navigation.goBack()}
        />
      )}
      <Button label={t('retry')} onPress={onRetry} />
    </EmptyState>
  );
}
