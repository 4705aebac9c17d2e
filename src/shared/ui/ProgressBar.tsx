import { Box } from './Stacks';

type Props = {
  label: string;
  /** From 0 to 1. */
  progress: number;
};

export function ProgressBar({ label, progress }: Props) {
  const percentage = Math.round(Math.max(0, Math.min(1, progress)) * 100);

  return (
    <Box
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      alignSelf="stretch"
      height={6}
      borderRadius="$round"
      backgroundColor="$border"
      overflow="hidden"
    >
      <Box
        height="100%"
        borderRadius="$round"
        backgroundColor="$primary"
        style={{ width: `${percentage}%` }}
      />
    </Box>
  );
}
