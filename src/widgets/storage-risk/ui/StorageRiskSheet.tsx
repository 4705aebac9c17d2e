import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BackupRow } from '@features/export-map/ui/BackupRow';
import { isWebKit } from '@shared/lib/isWebKit';
import { useServices } from '@shared/lib/store/hooks';
import { ListRow } from '@shared/ui/ListRow';
import { Section } from '@shared/ui/Section';
import { Sheet } from '@shared/ui/Sheet';
import { Text } from '@shared/ui/Text';

type Props = { onClose: () => void };

export function StorageRiskSheet({ onClose }: Props) {
  const { t } = useTranslation('browser', { keyPrefix: 'storageRisk' });
  const navigation = useNavigation();
  const { firebase } = useServices();
  const cause = isWebKit() ? 'inactivity' : 'lowSpace';

  return (
    <Sheet isOpen title={t('title')} onClose={onClose}>
      <Text variant="paragraph">{t(cause)}</Text>
      <Section>
        <BackupRow />
        {firebase && (
          <ListRow
            icon="refresh-cw"
            title={t('pair.title')}
            description={t('pair.description')}
            hasChevron
            onPress={() => {
              onClose();
              navigation.navigate('Sync');
            }}
          />
        )}
        <ListRow
          icon="plus-square"
          title={t('install.title')}
          description={t(`install.${cause}`)}
        />
      </Section>
    </Sheet>
  );
}
