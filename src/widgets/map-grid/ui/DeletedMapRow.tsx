import { useTranslation } from 'react-i18next';

import type { MapSummary } from '@entities/map/api/types';
import { getDisplayTitle } from '@entities/map/lib/getDisplayTitle';
import { countRemainingDays } from '@entities/map/lib/tombstoneExpiry';
import { DeletedMapActions } from '@features/manage-map/ui/DeletedMapActions';
import { useIsWideLayout } from '@shared/lib/hooks/useIsWideLayout';
import { Card } from '@shared/ui/Card';
import { Heading } from '@shared/ui/Heading';
import { Box, YStack } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';

import { MapThumbnail } from './MapThumbnail';

type Props = { summary: MapSummary; currentTime: number };

export function DeletedMapRow({ summary, currentTime }: Props) {
  const { t } = useTranslation('library');
  const isWide = useIsWideLayout();
  const title = getDisplayTitle(summary);
  const dayCount = countRemainingDays(
    summary.deletedAt ?? summary.updatedAt,
    summary.expiry,
    currentTime,
  );

  return (
    <Card
      role="group"
      aria-label={title}
      flexDirection="row"
      gap={14}
      padding={10}
      marginBottom={12}
    >
      <MapThumbnail
        summary={summary}
        alignSelf="center"
        width={110}
        height={77}
        borderRadius={8}
        borderWidth={1}
        borderColor="$border"
      />
      <Box
        flex={1}
        gap={8}
        {...(isWide && { flexDirection: 'row', alignItems: 'center' })}
      >
        <YStack flexGrow={1} flexShrink={1}>
          <Heading level={3} aria-level={2} numberOfLines={1}>
            {title}
          </Heading>
          <Text variant="secondary">
            {t('deleted.daysLeft', { count: dayCount })}
          </Text>
        </YStack>
        <DeletedMapActions summary={summary} />
      </Box>
    </Card>
  );
}
