import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { selectIsRenewalUnconfirmed } from '@entities/entitlement/model/selectors';
import { selectIsOnline } from '@entities/map/model/librarySlice';
import { selectSpaceAccess } from '@entities/sync-space/model/selectors';
import { UnlinkedBanner } from '@features/pair-device/ui/UnlinkedBanner';
import { CloudLapseBanner } from '@features/purchase-plus/ui/CloudLapseBanner';
import { selectIsInAccountSpace } from '@features/sign-in/model/selectors';
import { LinkedAccountBanner } from '@features/sign-in/ui/LinkedAccountBanner';
import { useAppSelector, useServices } from '@shared/lib/store/hooks';
import { Banner } from '@shared/ui/Banner';
import { EmptyState } from '@shared/ui/EmptyState';
import { ScreenLayout } from '@shared/ui/ScreenLayout';

type Props = {
  title: string;
  /** Replaces `children` in a build without Firebase configuration. */
  unavailableTitle: string;
  children: ReactNode;
};

/** The frame and the notices that the Sync and Account screens share. */
export function CloudScreenLayout({
  title,
  unavailableTitle,
  children,
}: Props) {
  const { t } = useTranslation('sync');
  const { firebase } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const isInAccountSpace = useAppSelector(selectIsInAccountSpace);
  const isLapsed = useAppSelector(selectSpaceAccess) !== 'readWrite';
  const isRenewalUnconfirmed = useAppSelector(selectIsRenewalUnconfirmed);

  if (!firebase) {
    return (
      <ScreenLayout title={title}>
        <EmptyState
          icon="cloud-off"
          title={unavailableTitle}
          message={t('unavailable.message')}
        />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout title={title}>
      {!isOnline && <Banner icon="wifi-off" message={t('offline')} />}
      <UnlinkedBanner />
      <LinkedAccountBanner />
      <CloudLapseBanner />
      {isLapsed && isInAccountSpace && isRenewalUnconfirmed && (
        <Banner icon="clock" message={t('renewalUnconfirmed')} />
      )}
      {isLapsed && !isInAccountSpace && (
        <Banner tone="warning" message={t('ownerLapsed')} />
      )}
      {children}
    </ScreenLayout>
  );
}
