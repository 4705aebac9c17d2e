import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapVersion } from '@entities/map/lib/versions/types';
import { formatDate } from '@shared/lib/i18n/formatDate';
import { getLanguage, i18n } from '@shared/lib/i18n/i18n';
import { useServices } from '@shared/lib/store/hooks';
import { Badge } from '@shared/ui/Badge';
import { Box, XStack, YStack } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';
import { Touchable } from '@shared/ui/Touchable';

import { describeChanges } from '../lib/describeChanges';

const DAY_KEYS = ['today', 'yesterday'] as const;
const SELECTED_STYLE = {
  backgroundColor: '$accentSurface',
  hoverStyle: { backgroundColor: '$accentSurface' },
} as const;

function formatVersionTime(time: number, currentTime: number): string {
  const dayKey = DAY_KEYS[differenceInCalendarDays(currentTime, time)];
  return dayKey
    ? i18n.t(`versions:list.${dayKey}`, {
        time: formatDate(time, getLanguage(), 'time'),
      })
    : formatDate(time, getLanguage(), 'dateTime');
}

type Props = {
  version: MapVersion;
  isSelected: boolean;
  onSelect: (versionId: string) => void;
};

export const VersionRow = memo(function VersionRow({
  version,
  isSelected,
  onSelect,
}: Props) {
  const { t } = useTranslation(['versions', 'editing']);
  const { clock } = useServices();
  const phrases = describeChanges(version.changes);
  const hasRemoval = version.changes.some(({ after }) => !after);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect(version.id)}
      flexDirection="row"
      alignItems="center"
      gap={12}
      paddingHorizontal={10}
      paddingVertical={8}
      outlineOffset={-2}
      {...(isSelected && SELECTED_STYLE)}
    >
      <Box
        width={16}
        height={16}
        borderRadius="$round"
        borderWidth={isSelected ? 5 : 2}
        borderColor={isSelected ? '$accent' : '$borderStrong'}
      />
      <YStack flex={1} gap={2}>
        <XStack flexWrap="wrap" columnGap={8}>
          <Text variant="label">
            {formatVersionTime(version.time, clock.getTime())}
          </Text>
          {version.trigger === 'restore' && (
            <Badge tone="neutral" label={t('list.beforeRestore')} />
          )}
        </XStack>
        <XStack flexWrap="wrap" columnGap={4}>
          {phrases.map((phrase, index) => (
            <Text key={phrase} variant="secondary">
              <Text
                variant="secondary"
                color={hasRemoval && index === 0 ? '$danger' : '$textSecondary'}
              >
                {phrase}
              </Text>
              {index < phrases.length - 1 && t('editing:separator').trim()}
            </Text>
          ))}
        </XStack>
      </YStack>
    </Touchable>
  );
});
