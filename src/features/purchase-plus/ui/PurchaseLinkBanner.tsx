import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@shared/lib/store/hooks';
import { Banner } from '@shared/ui/Banner';

import { selectLinkFailure } from '../model/submitPurchases';
import { useRestore } from '../model/useRestore';
import { TransferDialog } from './TransferDialog';

type Props = { title?: string };

/** Says why the account cannot use this device's purchase, and offers the remedy. */
export function PurchaseLinkBanner({ title }: Props) {
  const { t } = useTranslation('plus');
  const failure = useAppSelector(selectLinkFailure);
  const restoreFlow = useRestore();
  const { isRestoring, startRestore, startTransfer } = restoreFlow;
  const isBoundElsewhere = failure?.refusalReason === 'purchaseAlreadyBound';

  return (
    <>
      {failure && (
        <Banner
          tone="warning"
          title={title}
          message={t(
            isBoundElsewhere ? 'manage.boundElsewhere' : 'manage.unverified',
          )}
          action={
            isBoundElsewhere
              ? { label: t('restore.transferConfirm'), onPress: startTransfer }
              : {
                  label: t('manage.confirmAgain'),
                  isLoading: isRestoring,
                  onPress: startRestore,
                }
          }
        />
      )}
      <TransferDialog restoreFlow={restoreFlow} />
    </>
  );
}
