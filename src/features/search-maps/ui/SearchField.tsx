import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { TOUCH_TARGET_SIZE } from '@shared/config/theme/metrics';
import { BODY_FONT_FAMILY } from '@shared/config/theme/tamaguiConfig';
import { useThemeColors } from '@shared/config/theme/useThemeColors';
import { Icon } from '@shared/ui/Icon';
import { IconButton } from '@shared/ui/IconButton';
import { Box, XStack } from '@shared/ui/Stacks';

import { createSearchInputProps } from '../lib/createSearchInputProps';

const MAX_WIDTH = 480;

export type SearchState = {
  query: string;
  isFocused: boolean;
  setQuery: (query: string) => void;
  setIsFocused: (isFocused: boolean) => void;
};

type Props = SearchState & {
  /** The empty field looks like an icon button until it has the focus. */
  isCollapsible: boolean;
};

export function SearchField({
  query,
  isFocused,
  setQuery,
  setIsFocused,
  isCollapsible,
}: Props) {
  const { t } = useTranslation('search');
  const colors = useThemeColors();
  const inputRef = useRef<TextInput>(null);
  const isCollapsed = isCollapsible && !isFocused && query === '';

  const clearQuery = () => {
    setQuery('');
    if (query === '') {
      inputRef.current?.blur();
    }
  };

  return (
    <XStack
      maxWidth={isCollapsed ? TOUCH_TARGET_SIZE : MAX_WIDTH}
      borderRadius="$round"
      backgroundColor={isCollapsed ? 'transparent' : '$hover'}
      hoverStyle={{ backgroundColor: '$hover' }}
      {...(!isCollapsed && {
        boxShadow: isFocused ? '0 0 0 2px $accent' : '0 0 0 1px $borderStrong',
      })}
    >
      <Box
        position="absolute"
        left={isCollapsed ? 11 : 14}
        pointerEvents="none"
      >
        <Icon name="search" size={isCollapsed ? 22 : 18} />
      </Box>
      <TextInput
        {...createSearchInputProps({ Escape: clearQuery })}
        ref={inputRef}
        aria-label={t('searchMaps')}
        placeholder={isCollapsed ? '' : t('searchMaps')}
        placeholderTextColor={colors.textSecondary}
        style={[
          styles.input,
          { color: colors.text },
          isCollapsed && styles.collapsed,
        ]}
        value={query}
        onChangeText={setQuery}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {(query !== '' || (isCollapsible && isFocused)) && (
        <IconButton
          icon="x"
          label={t(query === '' ? 'close' : 'clear')}
          borderRadius="$round"
          keepsFocus
          onPress={clearQuery}
        />
      )}
    </XStack>
  );
}

const styles = StyleSheet.create({
  input: {
    flexGrow: 1,
    width: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    paddingLeft: 42,
    paddingRight: 0,
    fontFamily: BODY_FONT_FAMILY,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  collapsed: { cursor: 'pointer' },
});
