import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@shared/lib/store/hooks';

import { selectAccount } from './accountSlice';

/** Returns a short description of the sign-in, for a settings row. */
export function useAccountLabel(): string {
  const { t } = useTranslation('account');
  const account = useAppSelector(selectAccount);
  return account ? t(`providers.${account.provider}`) : t('notSignedIn');
}
