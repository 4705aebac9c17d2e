import { type ReactNode, useId } from 'react';

import type { MapSummary } from '@entities/map/api/types';
import { getCaption } from '@entities/map/lib/getCaption';
import { getDisplayTitle } from '@entities/map/lib/getDisplayTitle';
import { selectNotebooks } from '@entities/map/model/notebookSelectors';
import { MapCaption } from '@entities/map/ui/MapCaption';
import { NotebookIcon } from '@entities/map/ui/NotebookIcon';
import { useAppSelector, useServices } from '@shared/lib/store/hooks';
import { Icon } from '@shared/ui/Icon';
import { OutlinedCard } from '@shared/ui/OutlinedCard';
import { Box, XStack, YStack } from '@shared/ui/Stacks';
import { Touchable } from '@shared/ui/Touchable';

import { Excerpt } from './Excerpt';

type Props = {
  summary: MapSummary;
  terms: string[];
  thumbnail: ReactNode;
  onPress: () => void;
};

export function ResultHeader({ summary, terms, thumbnail, onPress }: Props) {
  const { clock } = useServices();
  const captionId = useId();
  const notebookColor = useAppSelector(
    state =>
      selectNotebooks(state).find(
        ({ name }) => name === summary.map?.notebookName,
      )?.color,
  );
  const title = getDisplayTitle(summary);

  return (
    <Touchable
      aria-label={title}
      aria-describedby={captionId}
      flexDirection="row"
      alignItems="center"
      gap={12}
      padding={6}
      onPress={onPress}
    >
      <OutlinedCard width={108} height={71} borderRadius={10} overflow="hidden">
        {thumbnail}
      </OutlinedCard>
      <YStack flex={1} gap={2}>
        <XStack>
          <Excerpt
            text={title}
            terms={terms}
            fontFamily="$heading"
            fontSize={21}
          />
        </XStack>
        <XStack gap={6}>
          {notebookColor && <NotebookIcon color={notebookColor} size={15} />}
          <Box flex={1}>
            <MapCaption
              id={captionId}
              caption={getCaption(summary, clock.getTime())}
              color="$textSecondary"
              fontSize={13}
            />
          </Box>
        </XStack>
      </YStack>
      <Icon name="chevron-right" size={18} color="$textSecondary" />
    </Touchable>
  );
}
