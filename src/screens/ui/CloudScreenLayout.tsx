import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { selectIsOnline } from '@entities/map/model/librarySlice';
import { SpaceLapseBanner } from '@entities/sync-space/ui/SpaceLapseBanner';
import { UnlinkedBanner } from '@features/pair-device/ui/UnlinkedBanner';
import { selectIsInAccountSpace } from '@features/sign-in/model/selectors';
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
  const navigation = useNavigation();
  const { firebase } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const isInAccountSpace = useAppSelector(selectIsInAccountSpace);
  const openPaywall = () => navigation.navigate('Paywall');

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
      <SpaceLapseBanner
        onResubscribe={isInAccountSpace ? openPaywall : undefined}
      />
      {children}
    </ScreenLayout>
  );
}
