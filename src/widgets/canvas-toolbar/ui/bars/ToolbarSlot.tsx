import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { TOUCH_TARGET_SIZE } from '@shared/config/theme/metrics';
import { Box } from '@shared/ui/Stacks';
import { Touchable } from '@shared/ui/Touchable';

import { ART_SIZE } from '../../lib/stationeryArt';
import { Caption } from '../Caption';

const SELECTED_STYLE = {
  backgroundColor: '$accentSurface',
  hoverStyle: { backgroundColor: '$accentSurface' },
  boxShadow: 'inset 0 0 0 1px $accent',
} as const;

type Props = {
  label: string;
  isDisabled: boolean;
  isSelected?: boolean;
  onPress: () => void;
  children: ReactNode;
};

export function ToolbarSlot({
  label,
  isDisabled,
  isSelected,
  onPress,
  children,
}: Props) {
  return (
    <Touchable
      aria-label={label}
      {...Platform.select<object>({
        web: { 'aria-pressed': isSelected },
        default: { 'aria-selected': isSelected },
      })}
      disabled={isDisabled}
      onPress={onPress}
      flexGrow={1}
      alignItems="center"
      justifyContent="center"
      gap={2}
      minWidth={TOUCH_TARGET_SIZE}
      height={58}
      paddingHorizontal={1}
      outlineOffset={-2}
      {...(isSelected && SELECTED_STYLE)}
    >
      <Box height={ART_SIZE} justifyContent="center">
        {children}
      </Box>
      <Caption color={isSelected ? '$accent' : '$text'}>{label}</Caption>
    </Touchable>
  );
}
