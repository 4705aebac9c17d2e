import { useTranslation } from 'react-i18next';

import { ListRow } from '@shared/ui/ListRow';
import { Section } from '@shared/ui/Section';
import { Spinner } from '@shared/ui/Spinner';

import { useRestore } from '../../model/useRestore';
import { useStoreActions } from '../../model/useStoreActions';
import { TransferDialog } from '../TransferDialog';

export function StoreSection() {
  const { t } = useTranslation('plus');
  const restoreFlow = useRestore();
  const { pendingMethod, manageSubscription, requestRefund } =
    useStoreActions();

  return (
    <>
      <Section title={t('manage.purchases')}>
        <ListRow
          icon="credit-card"
          title={t('manage.manageSubscription')}
          trailing={pendingMethod === 'openManageSubscription' && <Spinner />}
          onPress={manageSubscription}
        />
        <ListRow
          icon="rotate-ccw"
          title={t('restore.action')}
          trailing={restoreFlow.isRestoring && <Spinner />}
          onPress={restoreFlow.startRestore}
        />
        <ListRow
          icon="corner-up-left"
          title={t('manage.requestRefund')}
          trailing={pendingMethod === 'requestRefund' && <Spinner />}
          onPress={requestRefund}
        />
      </Section>
      <TransferDialog restoreFlow={restoreFlow} />
    </>
  );
}
