import { useTranslation } from 'react-i18next';

import { getLocalTime } from '@abstract/records/reviewStates';
import { useDateFormat } from '@shared/lib/i18n/useDateFormat';
import { Icon } from '@shared/ui/Icon';
import { XStack } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';

const NEAR_DAY_NAMES = ['today', 'tomorrow'] as const;
const NOON_HOUR = 12;

type Props = { dueDay: number; currentDay: number };

export function NextDueDate({ dueDay, currentDay }: Props) {
  const { t } = useTranslation('review');
  const { formatDate } = useDateFormat();
  const dayCount = dueDay - currentDay;

  return (
    <XStack gap={8}>
      <Icon name="calendar" size={18} color="$textSecondary" />
      <Text variant="body" flexShrink={1}>
        {t(`next.${NEAR_DAY_NAMES[dayCount] ?? 'later'}`, {
          dayCount,
          date: formatDate(getLocalTime(dueDay, NOON_HOUR)),
        })}
      </Text>
    </XStack>
  );
}
