import { TOUCH_TARGET_SIZE } from '@shared/config/theme/metrics';
import { Spinner } from '@shared/ui/Spinner';
import { Box } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';
import { Touchable } from '@shared/ui/Touchable';

type Props = { label: string; isLoading?: boolean; onPress: () => void };

/** The spinner replaces the label inside its box, so the row of links does not wrap anew. */
export function FooterLink({ label, isLoading, onPress }: Props) {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={onPress}
      justifyContent="center"
      minHeight={TOUCH_TARGET_SIZE}
      paddingHorizontal={10}
    >
      <Text
        variant="secondary"
        color="$text"
        textDecorationLine="underline"
        opacity={isLoading ? 0 : 1}
      >
        {label}
      </Text>
      {isLoading && (
        <Box position="absolute" inset={0} justifyContent="center">
          <Spinner />
        </Box>
      )}
    </Touchable>
  );
}
