import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PAPER_COLORS, PLUS_STICKER_IDS } from '@abstract/records/constants';
import {
  PAPER_COLOR_VALUES,
  RULING_COLOR_VALUES,
} from '@shared/config/mapColors';
import { Box, XStack, YStack } from '@shared/ui/Stacks';

import {
  PaperSample,
  type PaperSampleStyle,
  SAMPLE_HEIGHT_RATIO,
} from './PaperSample';

const SAMPLES: PaperSampleStyle[] = [
  { paperType: 'dot', paperColor: 'rose', tapeColor: 'teal', rotation: -4 },
  { paperType: 'grid', paperColor: 'sky', tapeColor: 'orange', rotation: 2 },
  { paperType: 'lined', paperColor: 'lemon', tapeColor: 'pink', rotation: -2 },
  { paperType: 'plain', paperColor: 'kraft', tapeColor: 'sky', rotation: 4 },
];
const STICKERS_PER_SAMPLE = PLUS_STICKER_IDS.length / SAMPLES.length;
/** Margin for the tape and the rotated corners, as a fraction of a sample's width. */
const VERTICAL_MARGIN = 0.26;

export function PaperPreview() {
  const { t } = useTranslation('plus');
  const [width, setWidth] = useState(0);

  return (
    <YStack role="img" aria-label={t('preview.label')} accessible gap={6}>
      <XStack
        width="100%"
        aspectRatio={SAMPLES.length / (SAMPLE_HEIGHT_RATIO + VERTICAL_MARGIN)}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 &&
          SAMPLES.map((sample, index) => (
            <PaperSample
              key={sample.paperType}
              {...sample}
              width={width / SAMPLES.length}
              stickerIds={PLUS_STICKER_IDS.slice(
                index * STICKERS_PER_SAMPLE,
                (index + 1) * STICKERS_PER_SAMPLE,
              )}
            />
          ))}
      </XStack>
      <XStack justifyContent="center" gap={7}>
        {PAPER_COLORS.map(color => (
          <Box
            key={color}
            width={20}
            height={20}
            borderRadius="$round"
            borderWidth={1.5}
            borderColor={RULING_COLOR_VALUES[color]}
            backgroundColor={PAPER_COLOR_VALUES[color]}
          />
        ))}
      </XStack>
    </YStack>
  );
}
