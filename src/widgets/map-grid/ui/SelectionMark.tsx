import { Icon } from '@shared/ui/Icon';
import { Box } from '@shared/ui/Stacks';

type Props = { isSelected: boolean };

export function SelectionMark({ isSelected }: Props) {
  return (
    <Box
      position="absolute"
      right={6}
      bottom={5}
      alignItems="center"
      justifyContent="center"
      width={24}
      height={24}
      borderRadius="$round"
      borderWidth={2}
      borderColor={isSelected ? '$accent' : '$outline'}
      backgroundColor={isSelected ? '$accent' : '$surface'}
      pointerEvents="none"
    >
      {isSelected && <Icon name="check" size={16} color="$onPrimary" />}
    </Box>
  );
}
