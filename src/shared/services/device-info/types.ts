export type DeviceInfoService = {
  appVersion: string;
  platform: 'ios' | 'android' | 'web';
  /** Returns a name that tells this device from the user's other devices. */
  getDeviceName: () => Promise<string>;
  /** Returns BCP 47 tags, most preferred first. */
  getLanguageTags: () => readonly string[];
};
