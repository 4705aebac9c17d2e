import { useTranslation } from 'react-i18next';

import { selectSpace } from '@entities/sync-space/model/selectors';
import { useOtherDevices } from '@entities/sync-space/model/useOtherDevices';
import { useAppSelector, useDependencies } from '@shared/lib/store/hooks';
import { Section } from '@shared/ui/Section';

import { DeviceRow } from './DeviceRow';

export function DeviceList() {
  const { t } = useTranslation('sync');
  const { deviceId } = useDependencies();
  const space = useAppSelector(selectSpace);
  const otherDevices = useOtherDevices();
  const ownDevice = space?.devicesById[deviceId];

  return (
    space &&
    ownDevice && (
      <Section title={t('devices.title')}>
        {[ownDevice, ...otherDevices].map(device => (
          <DeviceRow key={device.id} space={space} device={device} />
        ))}
      </Section>
    )
  );
}
