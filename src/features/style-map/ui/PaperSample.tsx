import type { PaperColor, PaperType } from '@abstract/records/types';
import { getPaper } from '@entities/scene/lib/shapes/paper';
import { PaperRuling } from '@entities/scene/ui/PaperRuling';
import { Box } from '@shared/ui/Stacks';

/** A sample's ruling is denser and stronger than the canvas's, so that it is recognizable. */
const SAMPLE_RULING = { spacing: 9, dotDiameter: 2.4, rulingOpacity: 1 };

type Props = {
  paperType: PaperType;
  paperColor: PaperColor;
  width: number;
  height: number;
};

export function PaperSample({ width, height, ...style }: Props) {
  const paper = { ...getPaper(style, 1), ...SAMPLE_RULING };

  return (
    <Box
      width={width}
      height={height}
      overflow="hidden"
      borderRadius={7}
      borderWidth={1}
      style={{ backgroundColor: paper.color, borderColor: paper.rulingColor }}
    >
      <PaperRuling paper={paper} />
    </Box>
  );
}
