import { Platform } from 'react-native';
import { getDeviceName, getVersion } from 'react-native-device-info';
import { getLocales } from 'react-native-localize';

import type { DeviceInfoService } from './types';

export function createDeviceInfoService(): DeviceInfoService {
  return {
    appVersion: getVersion(),
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    getDeviceName,
    getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  };
}
