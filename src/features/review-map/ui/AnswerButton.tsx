import type { ThemeColor } from '@shared/config/theme/themes';
import { hasHardwareKeyboard } from '@shared/lib/keyboard/hasHardwareKeyboard';
import { Icon, type IconName } from '@shared/ui/Icon';
import { Box } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';
import { Touchable } from '@shared/ui/Touchable';

type Props = {
  icon: IconName;
  label: string;
  keyLegend: string;
  backgroundColor: ThemeColor;
  color?: ThemeColor;
  onPress: () => void;
};

export function AnswerButton({
  icon,
  label,
  keyLegend,
  backgroundColor,
  color = '$text',
  onPress,
}: Props) {
  return (
    <Touchable
      aria-label={label}
      keepsFocus
      onPress={onPress}
      flex={1}
      flexBasis={0}
      flexDirection="row"
      alignItems="center"
      justifyContent="center"
      gap={6}
      minHeight={56}
      paddingHorizontal={6}
      borderRadius="$card"
      borderWidth={1.5}
      borderColor="$text"
      backgroundColor={backgroundColor}
      hoverStyle={{ backgroundColor, opacity: 0.92 }}
      pressStyle={{ backgroundColor, opacity: 0.78 }}
    >
      <Icon name={icon} color={color} />
      <Text color={color} fontSize={17} fontWeight="500" flexShrink={1}>
        {label}
      </Text>
      {hasHardwareKeyboard() && (
        <Box
          aria-hidden
          paddingHorizontal={6}
          paddingVertical={1}
          borderRadius={5}
          borderWidth={1}
          borderColor="$borderStrong"
        >
          <Text variant="caption" color={color}>
            {keyLegend}
          </Text>
        </Box>
      )}
    </Touchable>
  );
}
