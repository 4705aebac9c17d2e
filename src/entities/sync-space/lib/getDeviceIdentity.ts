import type { DeviceIdentity } from '@abstract/callables/types';
import { MAX_DEVICE_NAME_LENGTH } from '@abstract/spaces/constants';
import type { AppDependencies } from '@shared/lib/store/types';
import { truncateText } from '@shared/lib/text/truncateText';

export async function getDeviceIdentity({
  deviceId,
  services,
}: AppDependencies): Promise<DeviceIdentity> {
  const name = await services.deviceInfo.getDeviceName();
  return { deviceId, deviceName: truncateText(name, MAX_DEVICE_NAME_LENGTH) };
}
