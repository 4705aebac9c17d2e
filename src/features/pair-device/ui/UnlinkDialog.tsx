import { useTranslation } from 'react-i18next';

import type { LinkedDevice, SyncSpace } from '@abstract/spaces/types';
import { selectSyncStatus } from '@entities/sync-space/model/selectors';
import { useSessionRequest } from '@entities/sync-space/model/useSessionRequest';
import { useAppSelector, useDependencies } from '@shared/lib/store/hooks';
import { ConfirmDialog } from '@shared/ui/ConfirmDialog';

import { leaveSpace, unlinkDevice } from '../model/pairingThunks';

type Props = { space: SyncSpace; device: LinkedDevice; onClose: () => void };

export function UnlinkDialog({ space, device, onClose }: Props) {
  const { t } = useTranslation('sync');
  const { isPending, sendRequest } = useSessionRequest();
  const { unsentCount } = useAppSelector(selectSyncStatus);
  const isOwnDevice = useDependencies().deviceId === device.id;

  function getMessage() {
    if (!isOwnDevice) {
      return t('unlink.otherMessage');
    }
    if (space.ownerKind === 'pair' && space.deviceIds.length === 1) {
      return t('unlink.lastMessage');
    }
    return unsentCount > 0
      ? t('unlink.unsentMessage', { count: unsentCount })
      : t('unlink.ownMessage');
  }

  return (
    <ConfirmDialog
      isOpen
      isDestructive
      title={
        isOwnDevice
          ? t('unlink.ownTitle')
          : t('unlink.otherTitle', { name: device.name })
      }
      message={getMessage()}
      confirmLabel={t('unlink.action')}
      isLoading={isPending}
      onConfirm={() =>
        sendRequest(
          isOwnDevice
            ? leaveSpace(space.id)
            : unlinkDevice(space.id, device.id),
          onClose,
        )
      }
      onCancel={onClose}
    />
  );
}
