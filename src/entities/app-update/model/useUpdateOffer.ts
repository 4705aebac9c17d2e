import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@shared/lib/store/hooks';

import { createUpdateOffer } from './createUpdateOffer';

/** Returns `null` while the running version is current. */
export function useUpdateOffer() {
  // Subscribes the component to language changes.
  useTranslation();
  const dependencies = useDependencies();
  const { subscribe, getStatus } = dependencies.services.updates;

  return createUpdateOffer(
    useSyncExternalStore(subscribe, getStatus),
    dependencies,
  );
}
