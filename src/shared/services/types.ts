import type { BillingService } from './billing/types';
import type { ClipboardService } from './clipboard/types';
import type { Clock } from './clock/clock';
import type { DeviceInfoService } from './device-info/types';
import type { FileService } from './files/types';
import type { FirebaseSettings } from './firebase/types';
import type { FontService } from './fonts/types';
import type { IdentityService } from './identity/types';
import type { NetworkService } from './network/types';
import type { NotificationService } from './notifications/types';
import type { KeyValueStorage } from './storage/types';
import type { TabCoordinator } from './tabs/types';
import type { UpdateService } from './updates/types';

/** Everything that differs by platform or environment. */
export type Services = {
  /** `null` on a platform without a store. */
  billing: BillingService | null;
  clipboard: ClipboardService;
  clock: Clock;
  deviceInfo: DeviceInfoService;
  files: FileService;
  /** `null` when the build has no Firebase configuration. */
  firebase: FirebaseSettings | null;
  fonts: FontService;
  identity: IdentityService;
  /** A small store whose writes complete even while a page unloads. */
  journalStorage: KeyValueStorage;
  network: NetworkService;
  notifications: NotificationService;
  storage: KeyValueStorage;
  tabs: TabCoordinator;
  updates: UpdateService;
};
