import { useThemeName } from '@tamagui/core';
import { memo, useId } from 'react';
import { useTranslation } from 'react-i18next';

import type { MarkerColor } from '@abstract/records/types';
import type { MapSummary } from '@entities/map/api/types';
import { getCaption } from '@entities/map/lib/getCaption';
import { getDisplayTitle } from '@entities/map/lib/getDisplayTitle';
import { MapCaption } from '@entities/map/ui/MapCaption';
import { MARKER_COLOR_VALUES } from '@shared/config/mapColors';
import type { MapSortOrder } from '@shared/config/mapSortOrders';
import { getTitleLineHeight } from '@shared/lib/fonts/getTitleLineHeight';
import { useIsWideLayout } from '@shared/lib/hooks/useIsWideLayout';
import { ContextMenuPressable } from '@shared/ui/ContextMenuPressable';
import { MenuTrigger } from '@shared/ui/MenuTrigger';
import type { MenuAnchor } from '@shared/ui/menuTypes';
import { OUTLINE_WIDTH, OutlinedCard } from '@shared/ui/OutlinedCard';
import { Box, YStack } from '@shared/ui/Stacks';
import { TitleText } from '@shared/ui/TitleText';

import { getGridMetrics } from '../lib/computeGridLayout';
import { MapThumbnail } from './MapThumbnail';
import { PinMark } from './PinMark';
import { SelectionMark } from './SelectionMark';

const PRESSABLE_STYLE = {
  flex: 1,
  borderRadius: 14,
  overflow: 'hidden',
} as const;
/** The hook of a j and the bold stroke extend beyond the title's lines. */
const TITLE_OVERHANG = { left: 3, bottom: 1 };
/** Hexadecimal alpha of the notebook's colour over the card's surface. */
const FOOTER_ALPHA = { light: '61', dark: '47' };

export type MapCardProps = {
  summary: MapSummary;
  notebookColor?: MarkerColor;
  titleLineCount: number;
  /** Defined while maps are being selected, which makes the card a checkbox. */
  isSelected?: boolean;
  sortOrder: MapSortOrder;
  currentTime: number;
  onPress: (mapId: string) => void;
  onOpenMenu: (mapId: string, anchor: MenuAnchor) => void;
};

export const MapCard = memo(function MapCard({
  summary,
  notebookColor,
  titleLineCount,
  isSelected,
  sortOrder,
  currentTime,
  onPress,
  onOpenMenu,
}: MapCardProps) {
  const { t } = useTranslation('library');
  const captionId = useId();
  const isWide = useIsWideLayout();
  const footerAlpha =
    FOOTER_ALPHA[useThemeName() === 'dark' ? 'dark' : 'light'];
  const { titleFontSize } = getGridMetrics(isWide);
  const titleLineHeight = getTitleLineHeight(titleFontSize);
  const title = getDisplayTitle(summary);
  const caption = getCaption(summary, currentTime, sortOrder);
  const isSelecting = isSelected !== undefined;
  const isPinned = summary.map?.isPinned;
  const kind = isPinned ? 'wide' : 'card';
  const openMenu = (anchor: MenuAnchor) => onOpenMenu(summary.id, anchor);

  return (
    <OutlinedCard
      flex={1}
      {...(isSelected
        ? { borderColor: '$accent', boxShadow: '0 0 0 2px $accent' }
        : { hoverStyle: { boxShadow: '0 5px 14px $scrim' } })}
    >
      <ContextMenuPressable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        aria-label={title}
        aria-describedby={captionId}
        accessibilityHint={caption.prefix + caption.status}
        style={PRESSABLE_STYLE}
        onPress={() => onPress(summary.id)}
        onOpenMenu={isSelecting ? undefined : openMenu}
      >
        <MapThumbnail key={kind} summary={summary} kind={kind} flex={1} />
        <YStack
          paddingLeft={11 - TITLE_OVERHANG.left}
          paddingRight={11}
          paddingTop={3}
          paddingBottom={6}
          borderTopWidth={OUTLINE_WIDTH}
          borderColor="$outline"
          style={
            notebookColor && {
              backgroundColor: MARKER_COLOR_VALUES[notebookColor] + footerAlpha,
            }
          }
        >
          <TitleText
            fontSize={titleFontSize}
            lineHeight={titleLineHeight}
            minHeight={titleLineCount * titleLineHeight + TITLE_OVERHANG.bottom}
            numberOfLines={titleLineCount}
            paddingLeft={TITLE_OVERHANG.left}
            paddingBottom={TITLE_OVERHANG.bottom}
            fillsLines
            userSelect="none"
          >
            {title}
          </TitleText>
          <Box
            paddingLeft={TITLE_OVERHANG.left}
            paddingRight={24}
            userSelect="none"
          >
            <MapCaption
              id={captionId}
              caption={caption}
              color={notebookColor ? '$text' : '$textSecondary'}
              fontSize={isWide ? 13 : 12}
            />
          </Box>
        </YStack>
      </ContextMenuPressable>
      {isPinned && <PinMark />}
      {isSelecting ? (
        <SelectionMark isSelected={isSelected} />
      ) : (
        <Box position="absolute" right={-1} bottom={-6}>
          <MenuTrigger label={t('card.actions', { title })} onOpen={openMenu} />
        </Box>
      )}
    </OutlinedCard>
  );
});
