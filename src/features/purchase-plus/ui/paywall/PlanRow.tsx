import { useTranslation } from 'react-i18next';

import { Badge } from '@shared/ui/Badge';
import { Box, XStack, YStack } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';
import { Touchable } from '@shared/ui/Touchable';

import type { PlanOption } from '../../lib/offerRules';
import { usePlanHint } from '../../model/usePlanHint';

type Props = { option: PlanOption; isSelected: boolean; onPress: () => void };

export function PlanRow({ option, isSelected, onPress }: Props) {
  const { t } = useTranslation('plus');
  const hint = usePlanHint(option);
  const borderWidth = isSelected ? 2 : 1;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      flexDirection="row"
      alignItems="center"
      gap={10}
      paddingHorizontal={14 - borderWidth}
      paddingVertical={8 - borderWidth}
      borderWidth={borderWidth}
      borderColor={isSelected ? '$primary' : '$border'}
      backgroundColor="$surface"
    >
      <Box
        width={20}
        height={20}
        borderRadius="$round"
        borderWidth={isSelected ? 6 : 1.5}
        borderColor={isSelected ? '$primary' : '$borderStrong'}
      />
      <XStack flex={1} flexWrap="wrap" columnGap={8} rowGap={2}>
        <Text fontWeight="600">{t(`status.${option.product}`)}</Text>
        {hint && (
          <Badge label={hint} tone={isSelected ? 'highlight' : 'neutral'} />
        )}
      </XStack>
      <YStack alignItems="flex-end" maxWidth="55%">
        <Text fontSize={18} lineHeight={22} fontWeight="700" textAlign="right">
          {option.displayPrice}
        </Text>
        <Text variant="caption" fontSize={13}>
          {t(`offers.period.${option.product}`)}
        </Text>
      </YStack>
    </Touchable>
  );
}
