import { useTranslation } from 'react-i18next';

import { Badge } from '@shared/ui/Badge';
import { Box } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';
import { Touchable } from '@shared/ui/Touchable';

import type { PlanOption } from '../../lib/offerRules';
import { usePlanHint } from '../../model/usePlanHint';

type Props = { option: PlanOption; isSelected: boolean; onPress: () => void };

export function PlanTile({ option, isSelected, onPress }: Props) {
  const { t } = useTranslation('plus');
  const hint = usePlanHint(option);
  const borderWidth = isSelected ? 2 : 1;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      position="relative"
      flexGrow={1}
      flexBasis={0}
      alignItems="center"
      gap={1}
      paddingHorizontal={6 - borderWidth}
      paddingTop={17 - borderWidth}
      paddingBottom={12 - borderWidth}
      borderRadius="$card"
      borderWidth={borderWidth}
      borderColor={isSelected ? '$primary' : '$border'}
      backgroundColor="$surface"
    >
      <Text variant="secondary" color="$text" fontWeight="600">
        {t(`status.${option.product}`)}
      </Text>
      <Text
        fontSize={21}
        lineHeight={28}
        fontWeight="700"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {option.displayPrice}
      </Text>
      <Text variant="secondary">{t(`offers.period.${option.product}`)}</Text>
      {hint && (
        <Box
          position="absolute"
          top={-10 - borderWidth}
          right={-8}
          left={-8}
          alignItems="center"
        >
          <Badge label={hint} tone={isSelected ? 'highlight' : 'neutral'} />
        </Box>
      )}
    </Touchable>
  );
}
