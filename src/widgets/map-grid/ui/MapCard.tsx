import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, Pressable } from 'react-native';

import type { MapSummary } from '@entities/map/api/types';
import { getDisplayTitle } from '@features/manage-map/lib/getDisplayTitle';
import type { MapMenuTarget } from '@features/manage-map/ui/MapActionsMenu';
import { formatRelativeTime } from '@shared/lib/i18n/formatDate';
import { getLanguage } from '@shared/lib/i18n/i18n';
import { Card } from '@shared/ui/Card';
import { MenuTrigger } from '@shared/ui/MenuTrigger';
import { Box, YStack } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';

import { MapThumbnail } from './MapThumbnail';

const INNER_RADIUS = 15;

type Props = {
  summary: MapSummary;
  currentTime: number;
  onOpen: (mapId: string) => void;
  onOpenMenu: (target: MapMenuTarget) => void;
};

export const MapCard = memo(function MapCard({
  summary,
  currentTime,
  onOpen,
  onOpenMenu,
}: Props) {
  const { t } = useTranslation('library');
  const isLongPress = useRef(false);
  const title = getDisplayTitle(summary);
  const captionId = `map-caption-${summary.id}`;
  const caption =
    (summary.isUnreadable && t('card.unreadable')) ||
    (summary.isLoading && t('card.downloading')) ||
    formatRelativeTime(summary.updatedAt, getLanguage(), currentTime);

  const openMenuAtPointer = (event: GestureResponderEvent) => {
    const { pageX: x, pageY: y } = event.nativeEvent;
    onOpenMenu({ mapId: summary.id, anchor: { x, y } });
  };
  const webProps = {
    'aria-describedby': captionId,
    onContextMenu: (event: GestureResponderEvent) => {
      event.preventDefault();
      openMenuAtPointer(event);
    },
  };

  return (
    <Card flex={1} hoverStyle={{ boxShadow: '0 3px 14px $shadow' }}>
      <Pressable
        role="button"
        aria-label={title}
        accessibilityHint={caption}
        onPress={() => onOpen(summary.id)}
        onTouchStart={() => (isLongPress.current = false)}
        onLongPress={event => {
          isLongPress.current = true;
          openMenuAtPointer(event);
        }}
        // A browser would send the click of this touch to the open menu.
        onTouchEnd={event => isLongPress.current && event.preventDefault()}
        style={({ pressed }) => ({
          flex: 1,
          borderRadius: INNER_RADIUS,
          overflow: 'hidden',
          opacity: pressed ? 0.7 : 1,
        })}
        {...webProps}
      >
        <MapThumbnail summary={summary} flex={1} />
        <YStack paddingHorizontal={11} paddingVertical={8}>
          <Text
            fontFamily="$heading"
            fontSize={21}
            lineHeight={28}
            numberOfLines={1}
            userSelect="none"
          >
            {title}
          </Text>
          <Text
            id={captionId}
            variant="secondary"
            fontSize={13}
            numberOfLines={1}
            paddingRight={24}
            userSelect="none"
          >
            {caption}
          </Text>
        </YStack>
      </Pressable>
      <Box position="absolute" right={-1} bottom={-3}>
        <MenuTrigger
          label={t('card.actions', { title })}
          color="$textSecondary"
          onOpen={anchor => onOpenMenu({ mapId: summary.id, anchor })}
        />
      </Box>
    </Card>
  );
});
