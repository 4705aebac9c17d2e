import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { TOUCH_TARGET_SIZE } from '@shared/config/theme/metrics';
import { BODY_FONT_FAMILY } from '@shared/config/theme/tamaguiConfig';
import { useThemeColors } from '@shared/config/theme/useThemeColors';

import { Icon, type IconName } from './Icon';
import { XStack, YStack } from './Stacks';
import { Text } from './Text';

type Props = TextInputProps & {
  label: string;
  error?: string | null;
  hint?: string;
  isLabelHidden?: boolean;
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  error,
  hint,
  isLabelHidden = false,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: Props) {
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  const idleBorderColor = icon ? '$border' : '$borderStrong';
  const activeBorderColor = error ? '$danger' : '$accent';

  return (
    <YStack gap={6}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <XStack
        paddingLeft={icon ? 12 : 2}
        backgroundColor="$surface"
        borderRadius="$control"
        borderWidth={1}
        borderColor={isFocused || error ? activeBorderColor : idleBorderColor}
        {...(isFocused && { boxShadow: `0 0 0 1px ${activeBorderColor}` })}
      >
        {icon && <Icon name={icon} size={18} color="$textSecondary" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.textSecondary}
          style={[styles.input, { color: colors.text }, style]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </XStack>
      {error ? (
        <Text role="alert" variant="secondary" color="$danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="secondary">{hint}</Text> : null}
    </YStack>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 10,
    fontFamily: BODY_FONT_FAMILY,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
