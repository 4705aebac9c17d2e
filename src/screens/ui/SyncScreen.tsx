import { useTranslation } from 'react-i18next';

import { PlusBadge } from '@entities/entitlement/ui/PlusBadge';
import { DeviceList } from '@features/pair-device/ui/DeviceList';
import { PairingPanel } from '@features/pair-device/ui/PairingPanel';
import { selectIsInAccountSpace } from '@features/sign-in/model/selectors';
import type { ScreenProps } from '@shared/config/routes';
import { useAppSelector } from '@shared/lib/store/hooks';
import { ListRow } from '@shared/ui/ListRow';
import { Section } from '@shared/ui/Section';

import { CloudScreenLayout } from './CloudScreenLayout';

export function SyncScreen({ navigation }: ScreenProps<'Sync'>) {
  const { t } = useTranslation('sync');
  const accountRow = useAppSelector(selectIsInAccountSpace)
    ? 'signedIn'
    : 'signedOut';

  return (
    <CloudScreenLayout
      title={t('title')}
      unavailableTitle={t('unavailable.title')}
    >
      <PairingPanel />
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
