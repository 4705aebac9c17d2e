import { useNavigation } from '@react-navigation/native';
import { Theme } from '@tamagui/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  SearchField,
  type SearchState,
} from '@features/search-maps/ui/SearchField';
import { useIsWideLayout } from '@shared/lib/hooks/useIsWideLayout';
import { IconButton } from '@shared/ui/IconButton';
import { ScreenStatusBar } from '@shared/ui/ScreenStatusBar';
import { Box, XStack } from '@shared/ui/Stacks';
import { TitleText } from '@shared/ui/TitleText';

import { ListColumn } from './ListColumn';

/** In a narrower window the search field is an icon until it is used. */
const OPEN_SEARCH_MIN_WIDTH = 1000;

type Props = {
  /** `null` without maps. */
  search: SearchState | null;
  /** A 44 px chip. It is hidden while the search field fills the row. */
  chip?: ReactNode;
  actions: ReactNode;
};

/** Ink in both themes, so its content has the dark theme. Render overlays outside it. */
export function MapListHeader({ search, chip, actions }: Props) {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const safeArea = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const isCompact = useWindowDimensions().width < OPEN_SEARCH_MIN_WIDTH;
  const isSearchActive = !!search && (search.isFocused || search.query !== '');

  return (
    <Box
      marginLeft={-safeArea.left}
      marginRight={-safeArea.right}
      paddingTop={safeArea.top}
      paddingLeft={safeArea.left}
      paddingRight={safeArea.right}
      backgroundColor="$callout"
    >
      <ScreenStatusBar barStyle="light-content" />
      <Theme name="dark">
        <ListColumn
          flexDirection="row"
          alignItems="center"
          minHeight={isWide ? 80 : 64}
        >
          <TitleText
            role="heading"
            aria-level={1}
            {...(isSearchActive &&
              !isWide && { position: 'absolute', opacity: 0 })}
            marginRight={isWide ? 32 : 8}
            fontSize={isWide ? 40 : 35}
            lineHeight={48}
            boldWidth={0.045}
            maxFontSizeMultiplier={1.1}
          >
            {t('appName')}
          </TitleText>
          <XStack flex={1} justifyContent="flex-end" gap={isWide ? 12 : 2}>
            {isCompact && !isSearchActive && chip}
            {search && (
              <Box {...((isSearchActive || !isCompact) && { flex: 1 })}>
                <SearchField {...search} isCollapsible={isCompact} />
              </Box>
            )}
            {!isCompact && chip}
            <IconButton
              icon="settings"
              label={t('screens.Settings')}
              marginRight={isWide ? 0 : -10}
              onPress={() => navigation.navigate('Settings')}
            />
            {actions}
          </XStack>
        </ListColumn>
      </Theme>
    </Box>
  );
}
