import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LinkedDevice, SyncSpace } from '@abstract/spaces/types';
import { selectUid } from '@entities/account/model/accountSlice';
import { selectIsOnline } from '@entities/map/model/librarySlice';
import { useDateFormat } from '@shared/lib/i18n/useDateFormat';
import { useAppSelector, useDependencies } from '@shared/lib/store/hooks';
import { Button } from '@shared/ui/Button';
import { ListRow } from '@shared/ui/ListRow';

import { UnlinkDialog } from './UnlinkDialog';

const DESKTOP_NAME_PATTERN = /\((Mac|Windows|Linux|Chromebook)\)$/;

type Props = { space: SyncSpace; device: LinkedDevice };

export function DeviceRow({ space, device }: Props) {
  const { t } = useTranslation('sync');
  const { formatRelativeTime } = useDateFormat();
  const isOnline = useAppSelector(selectIsOnline);
  const isAccountOwner = useAppSelector(selectUid) === space.accountUid;
  const isOwnDevice = useDependencies().deviceId === device.id;
  const [isConfirming, setIsConfirming] = useState(false);

  // The owner of an account space unlinks other devices, and leaves by signing
  // out. A device that was paired into it can unlink only itself.
  const canUnlink =
    space.ownerKind === 'pair' || isAccountOwner !== isOwnDevice;

  return (
    <>
      <ListRow
        icon={DESKTOP_NAME_PATTERN.test(device.name) ? 'monitor' : 'smartphone'}
        title={device.name}
        description={
          isOwnDevice
            ? t('devices.own')
            : t('devices.linkedAt', {
                date: formatRelativeTime(device.linkedAt),
              })
        }
        trailing={
          canUnlink && (
            <Button
              variant="secondary"
              label={t('unlink.action')}
              aria-label={
                isOwnDevice
                  ? t('unlink.ownLabel')
                  : t('unlink.otherLabel', { name: device.name })
              }
              paddingHorizontal={12}
              isDisabled={!isOnline}
              onPress={() => setIsConfirming(true)}
            />
          )
        }
      />
      {isConfirming && (
        <UnlinkDialog
          space={space}
          device={device}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
