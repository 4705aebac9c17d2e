import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { NotebookSummary } from '@entities/map/lib/notebooks';
import { selectLibraryStatus } from '@entities/map/model/librarySlice';
import { StickerImage } from '@entities/scene/ui/StickerImage';
import { getTitleLineHeight } from '@shared/lib/fonts/getTitleLineHeight';
import { useAppSelector } from '@shared/lib/store/hooks';
import { ContextMenuPressable } from '@shared/ui/ContextMenuPressable';
import type { MenuAnchor } from '@shared/ui/menuTypes';
import { Box, YStack } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';
import { TitleText } from '@shared/ui/TitleText';

import { COVER_DESIGNS } from '../lib/coverDesigns';
import { COVER_SIZE } from '../lib/shelfMetrics';
import { CoverArt } from './CoverArt';

/** In Latin letters; a CJK character counts as two and a half. */
const MAX_SHORT_NAME_LENGTH = 7.5;

type Props = {
  notebook: NotebookSummary;
  scale: number;
  isOpen: boolean;
  onPress: () => void;
  onOpenMenu: (anchor: MenuAnchor) => void;
};

export function NotebookCover({
  notebook: { name, color, mapCount },
  scale,
  isOpen,
  ...handlers
}: Props) {
  const { t } = useTranslation('library');
  const countId = useId();
  const isCountKnown = useAppSelector(selectLibraryStatus) === 'ready';
  const countText = isCountKnown
    ? t('mapCount', { count: mapCount })
    : '\u00A0';
  const nameLength =
    name.length + 1.5 * (name.match(/[\u2E80-\uD7FF]/g)?.length ?? 0);
  const fontSize = scale * (nameLength > MAX_SHORT_NAME_LENGTH ? 12.5 : 16.5);

  return (
    <ContextMenuPressable
      {...handlers}
      {...Platform.select<object>({
        web: { 'aria-pressed': isOpen },
        default: { 'aria-selected': isOpen },
      })}
      aria-label={name}
      aria-describedby={countId}
      accessibilityHint={countText}
      style={{
        top: isOpen ? -4 : 0,
        width: scale * COVER_SIZE.width,
        height: scale * COVER_SIZE.height,
        borderRadius: 6,
      }}
    >
      <CoverArt color={color} />
      <YStack
        position="absolute"
        top="9%"
        right="18%"
        bottom="10%"
        left="13%"
        alignItems="center"
        justifyContent="space-around"
      >
        <YStack
          alignSelf="stretch"
          paddingHorizontal={2}
          paddingVertical={3 * scale}
          borderRadius={4}
          borderWidth={1.3}
          borderColor="$text"
          backgroundColor="$surface"
        >
          <TitleText
            fontSize={fontSize}
            lineHeight={getTitleLineHeight(fontSize)}
            boldWidth={0.03}
            paddingBottom={1}
            textAlign="center"
            numberOfLines={2}
            maxFontSizeMultiplier={1}
            userSelect="none"
          >
            {name}
          </TitleText>
          <Text
            id={countId}
            variant="caption"
            fontSize={11 * scale}
            textAlign="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            userSelect="none"
          >
            {countText}
          </Text>
        </YStack>
        <StickerImage
          stickerId={COVER_DESIGNS[color].stickerId}
          size={34 * scale}
        />
      </YStack>
      {isOpen && (
        <Box
          position="absolute"
          right={8}
          bottom={-11}
          left={8}
          height={5}
          borderRadius="$round"
          backgroundColor="$highlight"
        />
      )}
    </ContextMenuPressable>
  );
}
