import { useTranslation } from 'react-i18next';

import { selectEntitlement } from '@entities/entitlement/model/selectors';
import { useAppSelector } from '@shared/lib/store/hooks';
import type { IdentityProvider } from '@shared/services/identity/types';
import { ConfirmDialog } from '@shared/ui/ConfirmDialog';
import { showToast } from '@shared/ui/showToast';

import { deleteAccount } from '../model/signOutThunks';
import { useAbortableRequest } from '../model/useAbortableRequest';

type Props = { provider: IdentityProvider; onClose: () => void };

export function DeleteAccountDialog({ provider, onClose }: Props) {
  const { t } = useTranslation('account');
  const { isPending, startRequest } = useAbortableRequest();
  const { product, renewingProduct } = useAppSelector(selectEntitlement);
  const paragraphs = [
    t('delete.message'),
    // Early, because a small screen scrolls the later paragraphs.
    renewingProduct && t('delete.subscriptionNotice'),
    t(product ? 'delete.purchaseNotice' : 'delete.noPurchaseNotice'),
    provider === 'apple' && t('delete.appleNotice'),
  ];

  function confirmDeletion() {
    startRequest(deleteAccount, isDeleted => {
      if (isDeleted) {
        showToast({ message: t('delete.done') });
      }
    });
  }

  return (
    <ConfirmDialog
      isOpen
      isDestructive
      title={t('delete.title')}
      message={paragraphs.filter(Boolean).join('\n\n')}
      confirmLabel={t('delete.action')}
      isLoading={isPending}
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}
