import Svg, { Path } from 'react-native-svg';

import type { PaperType } from '@abstract/records/types';

const CELL_SIZE = 12;

type Props = {
  paperType: PaperType;
  color: string;
  width: number;
  height: number;
};

function listOffsets(length: number): number[] {
  return Array.from(
    { length: Math.floor(length / CELL_SIZE) },
    (_, index) => (index + 1) * CELL_SIZE - 2.5,
  );
}

export function PaperRuling({ paperType, color, width, height }: Props) {
  const xOffsets = listOffsets(width);
  const yOffsets = listOffsets(height);
  const rows = yOffsets.map(y => `M0 ${y}H${width}`);
  const subpaths = {
    plain: [],
    lined: rows,
    grid: [...rows, ...xOffsets.map(x => `M${x} 0V${height}`)],
    dot: yOffsets.flatMap(y => xOffsets.map(x => `M${x} ${y}h0.1`)),
  }[paperType];

  return (
    <Svg width={width} height={height}>
      <Path
        d={subpaths.join('')}
        stroke={color}
        strokeWidth={paperType === 'dot' ? 2.4 : 1}
        strokeLinecap="round"
      />
    </Svg>
  );
}
