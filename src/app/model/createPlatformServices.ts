import { createClipboardService } from '@shared/services/clipboard/createClipboardService';
import { systemClock } from '@shared/services/clock/clock';
import { createDeviceInfoService } from '@shared/services/device-info/createDeviceInfoService';
import { createFileService } from '@shared/services/files/createFileService';
import { createFontService } from '@shared/services/fonts/createFontService';
import { createNetworkService } from '@shared/services/network/createNetworkService';
import { createNotificationService } from '@shared/services/notifications/createNotificationService';
import {
  createJournalStorage,
  createKeyValueStorage,
} from '@shared/services/storage/createKeyValueStorage';
import { createTabCoordinator } from '@shared/services/tabs/createTabCoordinator';
import type { Services } from '@shared/services/types';
import { createUpdateService } from '@shared/services/updates/createUpdateService';

/** The services that need only the device. An entry point adds the others. */
export function createPlatformServices(): Omit<
  Services,
  'billing' | 'firebase' | 'identity'
> {
  return {
    clipboard: createClipboardService(),
    clock: systemClock,
    deviceInfo: createDeviceInfoService(),
    files: createFileService(),
    fonts: createFontService(),
    journalStorage: createJournalStorage(),
    network: createNetworkService(),
    notifications: createNotificationService(),
    storage: createKeyValueStorage(),
    tabs: createTabCoordinator(),
    updates: createUpdateService(),
  };
}
