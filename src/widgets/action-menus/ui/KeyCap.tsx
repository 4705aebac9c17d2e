import { formatKeyLegend } from '@shared/lib/keyboard/formatKeyLegend';
import { Text } from '@shared/ui/Text';

type Props = { combination: string };

export function KeyCap({ combination }: Props) {
  return (
    <Text
      fontSize={13}
      minWidth={26}
      textAlign="center"
      paddingHorizontal={6}
      paddingVertical={2}
      borderRadius={6}
      borderWidth={1}
      borderColor="$border"
      backgroundColor="$surfaceMuted"
    >
      {formatKeyLegend(combination)}
    </Text>
  );
}
