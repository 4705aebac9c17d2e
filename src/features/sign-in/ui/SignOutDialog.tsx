import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { selectIsRenewalUnconfirmed } from '@entities/entitlement/model/selectors';
import { countLocalOnlyDeletedMaps } from '@entities/map/model/spaceThunks';
import {
  selectSpaceAccess,
  selectSyncStatus,
} from '@entities/sync-space/model/selectors';
import { useSessionRequest } from '@entities/sync-space/model/useSessionRequest';
import { ChoiceList } from '@entities/sync-space/ui/ChoiceList';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';
import { Banner } from '@shared/ui/Banner';
import { Button } from '@shared/ui/Button';
import { ConfirmDialog } from '@shared/ui/ConfirmDialog';
import { Dialog } from '@shared/ui/Dialog';

import { selectIsInAccountSpace } from '../model/selectors';
import { signOutOfAccount } from '../model/signOutThunks';

type Props = { onClose: () => void };

export function SignOutDialog({ onClose }: Props) {
  const { t } = useTranslation(['account', 'common']);
  const dispatch = useAppDispatch();
  const { isPending, sendRequest } = useSessionRequest();
  const { unsentCount } = useAppSelector(selectSyncStatus);
  const isLapsed = useAppSelector(
    state =>
      selectSpaceAccess(state) !== 'readWrite' &&
      !selectIsRenewalUnconfirmed(state),
  );
  // Read once, because the membership ends before the sign-out does.
  const [hasCloudCopy] = useState(useAppSelector(selectIsInAccountSpace));
  const [localOnlyMapCount] = useState(() =>
    dispatch(countLocalOnlyDeletedMaps()),
  );
  const confirmSignOut = (keepsMaps: boolean) =>
    sendRequest(signOutOfAccount({ keepsMaps }), onClose);

  if (!hasCloudCopy) {
    return (
      <ConfirmDialog
        isOpen
        title={t('signOut.title')}
        message={t('signOut.localMessage')}
        confirmLabel={t('signOut.action')}
        isLoading={isPending}
        onConfirm={() => confirmSignOut(true)}
        onCancel={onClose}
      />
    );
  }
  return (
    <Dialog
      isOpen
      title={t('signOut.title')}
      message={t('signOut.question')}
      actions={
        !isPending && (
          <Button
            variant="ghost"
            label={t('common:cancel')}
            onPress={onClose}
          />
        )
      }
      onClose={isPending ? null : onClose}
    >
      {unsentCount > 0 && (
        <Banner
          tone="warning"
          message={t('signOut.unsentWarning', { count: unsentCount })}
        />
      )}
      {localOnlyMapCount > 0 && (
        <Banner
          tone="warning"
          message={t('signOut.localOnlyWarning', { count: localOnlyMapCount })}
        />
      )}
      <ChoiceList
        isPending={isPending}
        onSelect={confirmSignOut}
        choices={[
          {
            value: true,
            icon: 'book-open',
            label: t('signOut.keep'),
            description: t('signOut.keepDescription'),
          },
          {
            value: false,
            icon: 'trash-2',
            isDestructive: true,
            label: t('signOut.remove'),
            description: isLapsed
              ? t('signOut.removeLapsedDescription')
              : t('signOut.removeDescription'),
          },
        ]}
      />
    </Dialog>
  );
}
