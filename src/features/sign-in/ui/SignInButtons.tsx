import { useTranslation } from 'react-i18next';

import { selectIsOnline } from '@entities/map/model/librarySlice';
import { useAppSelector } from '@shared/lib/store/hooks';
import { Button } from '@shared/ui/Button';
import { showToast } from '@shared/ui/showToast';
import { Spinner } from '@shared/ui/Spinner';
import { XStack, YStack } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';

import { selectCanCancelSignIn } from '../model/accountSetupSlice';
import { signIn } from '../model/signIn';
import { useAbortableRequest } from '../model/useAbortableRequest';
import { ProviderButton } from './ProviderButton';

const PROVIDERS = ['apple', 'google'] as const;

export function SignInButtons() {
  const { t } = useTranslation(['account', 'common']);
  const isOnline = useAppSelector(selectIsOnline);
  const canCancel = useAppSelector(selectCanCancelSignIn);
  const { isPending, startRequest, abortRequest } = useAbortableRequest(cause =>
    showToast({ message: t('errors.signInFailed', { cause }), tone: 'error' }),
  );

  return (
    <YStack gap={10}>
      {isPending ? (
        <>
          <XStack role="status" justifyContent="center" gap={10} minHeight={48}>
            <Spinner color="$text" />
            <Text fontWeight="600">{t('signIn.pending')}</Text>
          </XStack>
          <Button
            variant="secondary"
            label={t('common:cancel')}
            isDisabled={!canCancel}
            minHeight={48}
            onPress={abortRequest}
          />
        </>
      ) : (
        PROVIDERS.map(provider => (
          <ProviderButton
            key={provider}
            provider={provider}
            isDisabled={!isOnline}
            onPress={() => startRequest(signal => signIn(provider, signal))}
          />
        ))
      )}
    </YStack>
  );
}
