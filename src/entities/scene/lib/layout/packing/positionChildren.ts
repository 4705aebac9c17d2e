import type { LayoutStyle } from '../styles/types';
import type { SubtreeMetrics } from '../types';
import { centerColumn, groupLeaves, ungroupLeaves } from './leafColumns';
import { positionRow, type Row } from './positionRow';

/** An only column starts directly under its parent's underline. */
const ONLY_COLUMN_SPACING = { siblingGap: 0, parentGap: 14, maxSpreadGap: 26 };
/** The least distance from the end of that underline to the spine. */
const SPINE_INSET = 14;

function positionColumns(row: Row, layoutStyle: LayoutStyle): void {
  const { parent, isRootLevel } = row;
  const { positions, columns } = groupLeaves(parent.childPositions);
  const onlyColumn = !isRootLevel && positions.length === 1 && columns[0];
  if (onlyColumn) {
    centerColumn(onlyColumn.block, parent.box.width / 2 - SPINE_INSET);
  }
  const spacing = onlyColumn ? ONLY_COLUMN_SPACING : row.spacing;
  positionRow({ ...row, positions, spacing }, layoutStyle);
  columns.forEach(ungroupLeaves);
}

/** Completes `parent`, whose children are complete. */
export function positionChildren(
  parent: SubtreeMetrics,
  isRootLevel: boolean,
  layoutStyle: LayoutStyle,
): void {
  const { layout, direction, childPositions: positions } = parent;
  const spacing = (positions[0]?.block ?? parent).style;
  const row: Row = { parent, positions, direction, isRootLevel, spacing };
  if (layout === 'balanced') {
    const right = positions.filter(({ block }) => block.direction === 'right');
    const left = positions.filter(({ block }) => block.direction === 'left');
    positionRow({ ...row, positions: right }, layoutStyle);
    positionRow(
      { ...row, positions: left, direction: 'left', oppositePositions: right },
      layoutStyle,
    );
  } else if (layout === 'down' && layoutStyle.hasLeafColumns) {
    positionColumns(row, layoutStyle);
  } else {
    positionRow(row, layoutStyle);
  }
}
