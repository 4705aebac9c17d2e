import { useTranslation } from 'react-i18next';

import { selectHasPlus } from '@entities/entitlement/model/selectors';
import { PlusBadge } from '@entities/entitlement/ui/PlusBadge';
import { SyncStatusSection } from '@entities/sync-space/ui/SyncStatusSection';
import { DeviceList } from '@features/pair-device/ui/DeviceList';
import { PairingPanel } from '@features/pair-device/ui/PairingPanel';
import { selectSetupPrompt } from '@features/sign-in/model/accountSetupSlice';
import { selectIsInAccountSpace } from '@features/sign-in/model/selectors';
import { AccountSetupBanner } from '@features/sign-in/ui/AccountSetupBanner';
import type { ScreenProps } from '@shared/config/routes';
import { useAppSelector } from '@shared/lib/store/hooks';
import { ListRow } from '@shared/ui/ListRow';
import { Section } from '@shared/ui/Section';

import { CloudScreenLayout } from './CloudScreenLayout';

export function SyncScreen({ navigation }: ScreenProps<'Sync'>) {
  const { t } = useTranslation('sync');
  const prompt = useAppSelector(selectSetupPrompt);
  // The server refuses codes from a device that an active account space lists.
  const canPair =
    !useAppSelector(selectHasPlus) ||
    (prompt?.kind !== 'join' && prompt?.kind !== 'move');
  const accountRow = useAppSelector(selectIsInAccountSpace)
    ? 'signedIn'
    : 'signedOut';

  return (
    <CloudScreenLayout
      title={t('title')}
      unavailableTitle={t('unavailable.title')}
    >
      {prompt && <AccountSetupBanner />}
      {canPair ? <PairingPanel /> : <SyncStatusSection />}
      <DeviceList />
      <Section footer={t('storageLocation')}>
        <ListRow
          icon="user"
          title={t(`accountRow.${accountRow}Title`)}
          description={t(`accountRow.${accountRow}Description`)}
          trailing={<PlusBadge />}
          hasChevron
          onPress={() =>
            navigation.navigate('Account', undefined, { pop: true })
          }
        />
      </Section>
    </CloudScreenLayout>
  );
}
