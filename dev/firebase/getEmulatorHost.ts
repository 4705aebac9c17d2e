import { Platform } from 'react-native';
import Config from 'react-native-config';
import { isEmulatorSync } from 'react-native-device-info';

/** An Android emulator's alias for its host's loopback interface. */
const ANDROID_HOST_LOOPBACK = '10.0.2.2';

/**
 * An Android phone reaches 127.0.0.1 through `adb reverse`. A phone on the
 * local network needs INKSPRIG_EMULATOR_HOST.
 */
export function getEmulatorHost(): string {
  const isAndroidEmulator = Platform.OS === 'android' && isEmulatorSync();
  return (
    Config.INKSPRIG_EMULATOR_HOST ||
    (isAndroidEmulator ? ANDROID_HOST_LOOPBACK : '127.0.0.1')
  );
}
