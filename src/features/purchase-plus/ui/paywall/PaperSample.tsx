import { useTranslation } from 'react-i18next';

import type {
  MarkerColor,
  PaperColor,
  PaperType,
  StickerId,
} from '@abstract/records/types';
import { StickerImage } from '@entities/scene/ui/StickerImage';
import {
  INK_COLOR,
  MARKER_COLOR_VALUES,
  PAPER_COLOR_VALUES,
  RULING_COLOR_VALUES,
} from '@shared/config/mapColors';
import { Panel } from '@shared/ui/Panel';
import { Box } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';

import { PaperRuling } from './PaperRuling';

export const SAMPLE_HEIGHT_RATIO = 1.56;

// Lengths are fractions of the sample's width.
const STICKER_SIZE = 0.46;
const STICKER_PLACEMENTS = [
  { x: 0.05, y: 0.12, rotate: '-9deg' },
  { x: 0.46, y: 0.42, rotate: '10deg' },
  { x: 0.07, y: 0.72, rotate: '-4deg' },
];

export type PaperSampleStyle = {
  paperType: PaperType;
  paperColor: PaperColor;
  tapeColor: MarkerColor;
  rotation: number;
};

type Props = PaperSampleStyle & { stickerIds: StickerId[]; width: number };

export function PaperSample({
  paperType,
  paperColor,
  tapeColor,
  rotation,
  stickerIds,
  width,
}: Props) {
  const { t } = useTranslation('plus');

  return (
    <Panel
      borderWidth={0}
      borderRadius={3}
      backgroundColor={PAPER_COLOR_VALUES[paperColor]}
      rotate={`${rotation}deg`}
    >
      <PaperRuling
        paperType={paperType}
        color={RULING_COLOR_VALUES[paperColor]}
        width={width}
        height={width * SAMPLE_HEIGHT_RATIO}
      />
      <Box
        position="absolute"
        top={-0.07 * width}
        left={0.29 * width}
        width={0.42 * width}
        height={0.14 * width}
        opacity={0.6}
        backgroundColor={MARKER_COLOR_VALUES[tapeColor]}
        rotate={`${-1.5 * rotation}deg`}
      />
      {STICKER_PLACEMENTS.map(({ x, y, rotate }, index) => {
        const stickerId = stickerIds[index];
        return (
          stickerId && (
            <Box
              key={stickerId}
              position="absolute"
              top={y * width}
              left={x * width}
              rotate={rotate}
            >
              <StickerImage stickerId={stickerId} size={STICKER_SIZE * width} />
            </Box>
          )
        );
      })}
      <Text
        allowFontScaling={false}
        position="absolute"
        right={0}
        bottom={0.07 * width}
        left={0}
        color={INK_COLOR}
        fontFamily="$heading"
        fontSize={0.2 * width}
        textAlign="center"
      >
        {t(`preview.${paperType}`)}
      </Text>
    </Panel>
  );
}
