import { useTranslation } from 'react-i18next';

import { useCurrentTime } from '@shared/lib/hooks/useCurrentTime';
import { useDateFormat } from '@shared/lib/i18n/useDateFormat';
import { useAppSelector } from '@shared/lib/store/hooks';
import { Card } from '@shared/ui/Card';
import { Heading } from '@shared/ui/Heading';
import { Icon } from '@shared/ui/Icon';
import { ProgressBar } from '@shared/ui/ProgressBar';
import { Box, XStack, YStack } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';

import { selectSyncStatus, selectSyncSummary } from '../model/selectors';

const WARNING_COLORS = {
  color: '$warning',
  surface: '$warningSurface',
} as const;
const SUMMARY_STYLES = {
  synced: { icon: 'check', color: '$success', surface: '$successSurface' },
  syncing: { icon: 'refresh-cw', color: '$accent', surface: '$accentSurface' },
  offline: { icon: 'cloud-off', ...WARNING_COLORS },
  retrying: { icon: 'alert-triangle', ...WARNING_COLORS },
  arriving: { icon: 'download-cloud', ...WARNING_COLORS },
  outdated: { icon: 'download', ...WARNING_COLORS },
  paused: { icon: 'pause', ...WARNING_COLORS },
} as const;

export function SyncStatusSection() {
  const { t } = useTranslation('sync');
  const { formatRelativeTime } = useDateFormat();
  const summary = useAppSelector(selectSyncSummary);
  const { lastSyncedAt, unsentCount, progress } =
    useAppSelector(selectSyncStatus);
  // Keeps the relative time current.
  useCurrentTime();

  if (summary === 'off') {
    return null;
  }
  const { icon, color, surface } = SUMMARY_STYLES[summary];

  return (
    <Card role="region" aria-label={t('status.label')} gap={14} padding={16}>
      <XStack gap={14}>
        <Box padding={13} borderRadius="$round" backgroundColor={surface}>
          <Icon name={icon} size={22} color={color} />
        </Box>
        <YStack flex={1}>
          <Heading>{t(`summary.${summary}`)}</Heading>
          <Text variant="secondary">
            {lastSyncedAt === null
              ? t('status.neverSynced')
              : t('status.lastSynced', {
                  time: formatRelativeTime(lastSyncedAt),
                })}
          </Text>
          <Text variant="secondary">
            {unsentCount > 0
              ? t('status.unsent', { count: unsentCount })
              : t('status.nothingUnsent')}
          </Text>
        </YStack>
      </XStack>
      {progress && summary === 'syncing' && (
        <YStack gap={6}>
          <ProgressBar
            label={t(`status.${progress.direction}`)}
            progress={
              progress.completedCount / Math.max(progress.totalCount, 1)
            }
          />
          <XStack justifyContent="space-between" flexWrap="wrap" gap={8}>
            <Text variant="secondary">{t(`status.${progress.direction}`)}</Text>
            <Text variant="secondary">{t('status.progress', progress)}</Text>
          </XStack>
        </YStack>
      )}
    </Card>
  );
}
