import { Box } from './Stacks';
import { Text } from './Text';

const TONES = {
  highlight: { color: '$onHighlight', surface: '$highlight' },
  neutral: { color: '$text', surface: '$border' },
  success: { color: '$success', surface: '$successSurface' },
} as const;

type Props = { label: string; tone?: keyof typeof TONES };

export function Badge({ label, tone = 'highlight' }: Props) {
  return (
    <Box
      paddingHorizontal={8}
      paddingVertical={2}
      borderRadius="$round"
      backgroundColor={TONES[tone].surface}
    >
      <Text variant="caption" fontWeight="700" color={TONES[tone].color}>
        {label}
      </Text>
    </Box>
  );
}
