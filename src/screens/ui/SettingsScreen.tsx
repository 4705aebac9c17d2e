import { useTranslation } from 'react-i18next';

import { useAccountLabel } from '@entities/account/model/useAccountLabel';
import { usePlusStatusLabel } from '@entities/entitlement/model/usePlusStatusLabel';
import { LanguagePicker } from '@entities/settings/ui/LanguagePicker';
import { useSyncStatusLabel } from '@entities/sync-space/model/useSyncStatusLabel';
import { BackupRow } from '@features/export-map/ui/BackupRow';
import { ReminderSettings } from '@features/review-map/ui/ReminderSettings';
import { useAppSelector } from '@shared/lib/store/hooks';
import { Card } from '@shared/ui/Card';
import { ScreenLayout } from '@shared/ui/ScreenLayout';
import { Section } from '@shared/ui/Section';
import { selectAreMapsAtRisk } from '@widgets/storage-risk/model/selectors';
import { StorageRiskRow } from '@widgets/storage-risk/ui/StorageRiskRow';

import { RouteRow } from './navigation/RouteRow';

export function SettingsScreen() {
  const { t } = useTranslation('common');
  const syncStatusLabel = useSyncStatusLabel();
  const plusStatusLabel = usePlusStatusLabel();
  const accountLabel = useAccountLabel();
  const areMapsAtRisk = useAppSelector(selectAreMapsAtRisk);

  return (
    <ScreenLayout title={t('screens.Settings')}>
      <Section>
        <RouteRow route="Sync" icon="refresh-cw" value={syncStatusLabel} />
        <RouteRow route="Plus" icon="star" value={plusStatusLabel} />
        <RouteRow route="Account" icon="user" value={accountLabel} />
      </Section>
      <Section>
        <BackupRow />
        {areMapsAtRisk && <StorageRiskRow />}
        <RouteRow route="DeletedMaps" icon="trash-2" />
      </Section>
      <ReminderSettings />
      <Card padding={16}>
        <LanguagePicker />
      </Card>
      <Section>
        <RouteRow route="About" icon="info" />
      </Section>
    </ScreenLayout>
  );
}
