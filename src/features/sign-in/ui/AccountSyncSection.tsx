import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  selectDevices,
  selectIsSpaceLoading,
} from '@entities/sync-space/model/selectors';
import { SyncStatusSection } from '@entities/sync-space/ui/SyncStatusSection';
import { useAppSelector } from '@shared/lib/store/hooks';
import { ListRow } from '@shared/ui/ListRow';
import { Section } from '@shared/ui/Section';

import {
  selectHasLinkPrompt,
  selectIsInAccountSpace,
} from '../model/selectors';
import { AccountSetupBanner } from './AccountSetupBanner';

/** Shows how this device syncs with the account, or the step that starts it. */
export function AccountSyncSection() {
  const { t } = useTranslation(['account', 'sync']);
  const navigation = useNavigation();
  const isInAccountSpace = useAppSelector(selectIsInAccountSpace);
  const isSpaceLoading = useAppSelector(selectIsSpaceLoading);
  const hasLinkPrompt = useAppSelector(selectHasLinkPrompt);
  const deviceCount = useAppSelector(selectDevices).length;

  if (hasLinkPrompt) {
    return null;
  }
  if (isSpaceLoading) {
    return <SyncStatusSection />;
  }
  if (isInAccountSpace) {
    return (
      <>
        <SyncStatusSection />
        <Section>
          <ListRow
            icon="smartphone"
            title={t('sync:devices.title')}
            value={t('deviceCount', { count: deviceCount })}
            hasChevron
            onPress={() =>
              navigation.navigate('Sync', undefined, { pop: true })
            }
          />
        </Section>
      </>
    );
  }
  return <AccountSetupBanner />;
}
