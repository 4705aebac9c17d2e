import { addVector } from '@entities/scene/lib/geometry/points';
import { getConnector } from '@entities/scene/lib/layout/connectors';
import { getInputPort } from '@entities/scene/lib/layout/nodeGeometry';
import type { SceneNode } from '@entities/scene/lib/layout/types';

/** Returns SVG path data for the connector to `node` and its underline. */
export function createPlainConnectorPath(node: SceneNode): string {
  if (!node.parent) {
    return '';
  }
  const end = getInputPort(node);
  const connector = getConnector(node.parent, node);
  const start = addVector(end, connector.start);
  const middleX = (start.x + end.x) / 2;
  const middleY = (start.y + end.y) / 2;
  const controlPoints =
    connector.direction === 'down'
      ? [start.x, middleY, end.x, middleY]
      : [middleX, start.y, middleX, end.y];
  const underlineY = node.y + node.height - node.style.underlineInset;

  return `M${start.x} ${start.y}C${controlPoints.join(' ')} ${end.x} ${end.y}M${node.x} ${underlineY}h${node.width}`;
}
