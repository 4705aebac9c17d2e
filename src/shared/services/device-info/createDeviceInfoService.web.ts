import { version } from '../../../../package.json';
import { describeUserAgent } from './describeUserAgent';
import type { DeviceInfoService } from './types';

export function createDeviceInfoService(): DeviceInfoService {
  return {
    appVersion: version,
    platform: 'web',
    getDeviceName: () =>
      Promise.resolve(describeUserAgent(navigator.userAgent)),
    getLanguageTags: () => navigator.languages,
  };
}
