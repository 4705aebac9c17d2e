import { useTranslation } from 'react-i18next';

import { Icon } from '@shared/ui/Icon';
import { XStack } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';

const ICONS = { known: 'check', missed: 'rotate-ccw' } as const;

type Props = { result: keyof typeof ICONS; count: number };

export function ResultTile({ result, count }: Props) {
  const { t } = useTranslation('review');

  return (
    count > 0 && (
      <XStack
        gap={6}
        paddingHorizontal={12}
        paddingVertical={3}
        borderRadius={6}
        backgroundColor={`$${result}Surface`}
      >
        <Icon name={ICONS[result]} size={17} />
        <Text fontFamily="$heading" fontSize={21} lineHeight={28}>
          {t(`summary.${result}`, { count })}
        </Text>
      </XStack>
    )
  );
}
