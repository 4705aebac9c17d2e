import { Text, type TextProps } from './Text';

const VISIBLE_LENGTH_RATIO = 0.8;

type Props = Omit<TextProps, 'children'> & {
  length: number;
  maxLength: number;
};

/** Shows "length / maxLength" once the text is near its limit. */
export function LengthCounter({ length, maxLength, ...textProps }: Props) {
  if (length < maxLength * VISIBLE_LENGTH_RATIO) {
    return null;
  }
  const isFull = length >= maxLength;

  return (
    <Text
      variant="caption"
      aria-live="polite"
      paddingHorizontal={8}
      paddingVertical={2}
      borderRadius="$round"
      color={isFull ? '$danger' : '$textSecondary'}
      backgroundColor={isFull ? '$dangerSurface' : '$surfaceMuted'}
      {...textProps}
    >
      {length} / {maxLength}
    </Text>
  );
}
