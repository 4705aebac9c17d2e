import type { ReactNode } from 'react';

import { type OptionContent, OptionTile } from './OptionTile';
import { RadioGroup } from './RadioGroup';
import { Box, XStack, YStack } from './Stacks';
import { Text } from './Text';

const TILE_MARGIN = 4;

type Props<Value> = {
  label: string;
  options: readonly (OptionContent & { value: Value })[];
  value: Value;
  onChange: (value: Value) => void;
  columnCount?: number;
  badge?: ReactNode;
  isLabelHidden?: boolean;
};

export function OptionGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  columnCount = options.length,
  badge,
  isLabelHidden = false,
}: Props<Value>) {
  return (
    <YStack gap={8}>
      {!isLabelHidden && (
        <XStack gap={8}>
          <Text variant="label">{label}</Text>
          {badge}
        </XStack>
      )}
      <RadioGroup label={label} alignItems="stretch" margin={-TILE_MARGIN}>
        {options.map(option => (
          <Box
            key={option.value}
            // Rounded down, since a sum above 100% wraps the last column.
            width={`${Math.floor(10_000 / columnCount) / 100}%`}
            padding={TILE_MARGIN}
          >
            <OptionTile
              option={option}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          </Box>
        ))}
      </RadioGroup>
    </YStack>
  );
}
