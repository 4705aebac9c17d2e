import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Account } from '@entities/account/model/types';
import { selectIsOnline } from '@entities/map/model/librarySlice';
import { useAppSelector } from '@shared/lib/store/hooks';
import { ListRow } from '@shared/ui/ListRow';
import { Section } from '@shared/ui/Section';

import { DeleteAccountDialog } from './DeleteAccountDialog';
import { SignOutDialog } from './SignOutDialog';

type Props = { account: Account };

export function AccountActions({ account }: Props) {
  const { t } = useTranslation('account');
  const isOnline = useAppSelector(selectIsOnline);
  const [openDialog, setOpenDialog] = useState<'signOut' | 'delete'>();
  const closeDialog = () => setOpenDialog(undefined);

  return (
    <>
      <Section>
        <ListRow
          icon="log-out"
          title={t('signOut.action')}
          onPress={() => setOpenDialog('signOut')}
        />
        <ListRow
          icon="trash-2"
          title={t('delete.action')}
          isDestructive
          isDisabled={!isOnline}
          onPress={() => setOpenDialog('delete')}
        />
      </Section>
      {openDialog === 'signOut' && <SignOutDialog onClose={closeDialog} />}
      {openDialog === 'delete' && (
        <DeleteAccountDialog
          provider={account.provider}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
