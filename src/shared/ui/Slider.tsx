import { Slider as BaseSlider } from '@miblanchard/react-native-slider';
import { View } from 'react-native';

import { TOUCH_TARGET_SIZE } from '@shared/config/theme/metrics';
import { useThemeColors } from '@shared/config/theme/useThemeColors';
import { createKeyDownProps } from '@shared/lib/keyboard/createKeyDownProps';

import { XStack, YStack } from './Stacks';
import { Text } from './Text';

const THUMB_STYLE = { width: 24, height: 24, borderRadius: 12 };
const TOUCH_SIZE = { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE };

type Props = {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  minLabel?: string;
  maxLabel?: string;
  onChange: (value: number) => void;
  /** Called at the end of a drag and after each key press. */
  onCommit?: (value: number) => void;
};

export function Slider({
  label,
  value,
  min,
  max,
  step = 1,
  minLabel,
  maxLabel,
  onChange,
  onCommit,
}: Props) {
  const colors = useThemeColors();
  const pageStep = (max - min) / 10;
  const valueByAction: Record<string, number> = {
    ArrowRight: value + step,
    ArrowUp: value + step,
    ArrowLeft: value - step,
    ArrowDown: value - step,
    PageUp: value + pageStep,
    PageDown: value - pageStep,
    Home: min,
    End: max,
    increment: value + pageStep,
    decrement: value - pageStep,
  };

  const applyAction = (actionName: string) => {
    const targetValue = valueByAction[actionName];
    if (targetValue === undefined) {
      return false;
    }
    const nextValue = Math.max(min, Math.min(max, targetValue));
    onChange(nextValue);
    onCommit?.(nextValue);
    return true;
  };

  return (
    <YStack>
      <Text variant="label">{label}</Text>
      <XStack gap={10}>
        {minLabel ? <Text variant="secondary">{minLabel}</Text> : null}
        <View
          accessible
          role="slider"
          tabIndex={0}
          aria-label={label}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={value}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={event =>
            applyAction(event.nativeEvent.actionName)
          }
          {...createKeyDownProps(event => applyAction(event.key))}
          style={{ flex: 1, borderRadius: 12, cursor: 'pointer' }}
        >
          <BaseSlider
            value={value}
            minimumValue={min}
            maximumValue={max}
            step={step}
            containerStyle={{ height: TOUCH_TARGET_SIZE }}
            thumbStyle={THUMB_STYLE}
            thumbTouchSize={TOUCH_SIZE}
            thumbTintColor={colors.primary}
            minimumTrackTintColor={colors.primary}
            maximumTrackTintColor={colors.border}
            onValueChange={([nextValue = value]) => onChange(nextValue)}
            onSlidingComplete={([nextValue = value]) => onCommit?.(nextValue)}
          />
        </View>
        {maxLabel ? <Text variant="secondary">{maxLabel}</Text> : null}
      </XStack>
    </YStack>
  );
}
