import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@shared/lib/store/hooks';

import { selectForeignSpace } from './selectors';

/** Names the account that this device is linked to without its sign-in. */
export function useLinkedAccountName(): string | null {
  const { t } = useTranslation('account');
  const space = useAppSelector(selectForeignSpace);
  if (!space) {
    return null;
  }
  // Apple shares no email address with a sign-in on the web.
  const ownerDevice = Object.values(space.devicesById).find(
    ({ uid }) => uid === space.accountUid,
  );
  return (
    space.accountEmail ??
    (ownerDevice
      ? t('link.accountOnDevice', { name: ownerDevice.name })
      : t('link.unnamedAccount'))
  );
}
