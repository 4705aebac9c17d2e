import { i18n } from '@shared/lib/i18n/i18n';
import type { AppDependencies } from '@shared/lib/store/types';
import type { UpdateStatus } from '@shared/services/updates/types';

/** Returns the content of a banner or toast. Its action stores edits first. */
export function createUpdateOffer(
  status: UpdateStatus,
  { mapRepository, services }: AppDependencies,
) {
  if (status === 'current') {
    return null;
  }
  const { applyUpdate } = services.updates;
  return {
    message: i18n.t(`browser:update.${status}.message`),
    action: {
      label: i18n.t(`browser:update.${status}.action`),
      // After a failed write, the unload guard asks before the page reloads.
      onPress: () => void mapRepository.flush().then(applyUpdate, applyUpdate),
    },
  };
}
