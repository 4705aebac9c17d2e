import { TOUCH_TARGET_SIZE } from '@shared/config/theme/metrics';
import { Text } from '@shared/ui/Text';
import { Touchable } from '@shared/ui/Touchable';

type Props = { label: string; onPress: () => void };

export function FooterLink({ label, onPress }: Props) {
  return (
    <Touchable
      onPress={onPress}
      justifyContent="center"
      minHeight={TOUCH_TARGET_SIZE}
      paddingHorizontal={10}
    >
      <Text variant="secondary" color="$text" textDecorationLine="underline">
        {label}
      </Text>
    </Touchable>
  );
}
