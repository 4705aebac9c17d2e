import { useEffect } from 'react';

import { useIsScreenFocused } from '@shared/lib/hooks/useIsScreenFocused';
import { useDependencies } from '@shared/lib/store/hooks';
import { Banner } from '@shared/ui/Banner';
import { showToast } from '@shared/ui/showToast';

import { createUpdateOffer } from '../model/createUpdateOffer';
import { useUpdateOffer } from '../model/useUpdateOffer';

/** Offers an update; by a toast while another screen covers the banner. */
export function UpdateBanner() {
  const dependencies = useDependencies();
  const isScreenFocused = useIsScreenFocused();
  const offer = useUpdateOffer();

  useEffect(
    () =>
      dependencies.services.updates.subscribe(status => {
        const newOffer = createUpdateOffer(status, dependencies);
        if (newOffer && (!isScreenFocused || status === 'required')) {
          showToast(newOffer);
        }
      }),
    [dependencies, isScreenFocused],
  );

  return offer && <Banner icon="refresh-cw" {...offer} />;
}
