import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@shared/ui/ConfirmDialog';

import type { RestoreFlow } from '../model/useRestore';

type Props = { restoreFlow: RestoreFlow };

export function TransferDialog({ restoreFlow }: Props) {
  const { t } = useTranslation('plus');

  return (
    <ConfirmDialog
      isOpen={restoreFlow.isTransferRequired}
      title={t('restore.transferTitle')}
      message={t('restore.transferMessage')}
      confirmLabel={t('restore.transferConfirm')}
      isLoading={restoreFlow.isRestoring}
      onConfirm={restoreFlow.confirmTransfer}
      onCancel={restoreFlow.cancelTransfer}
    />
  );
}
