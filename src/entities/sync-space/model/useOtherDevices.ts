import type { LinkedDevice } from '@abstract/spaces/types';
import { useAppSelector, useDependencies } from '@shared/lib/store/hooks';

import { selectDevices } from './selectors';

export function useOtherDevices(): LinkedDevice[] {
  const { deviceId } = useDependencies();
  return useAppSelector(selectDevices).filter(({ id }) => id !== deviceId);
}
