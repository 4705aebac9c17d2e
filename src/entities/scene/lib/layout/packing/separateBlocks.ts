import { addVector, ORIGIN } from '../../geometry/points';
import type { Point } from '../../geometry/types';
import { BODY_CLEARANCE } from './bodies';
import type { Volume } from './bodyTrees';
import { findClearDistance } from './findClearDistance';
import type { BlockPosition } from './types';

/** Returns the interval of `volume` along the axis-parallel unit vector `direction`. */
function projectVolume({ x, y, block: { bounds } }: Volume, direction: Point) {
  const corner = (x + bounds.x) * direction.x + (y + bounds.y) * direction.y;
  const length = bounds.width * direction.x + bounds.height * direction.y;
  return {
    start: corner + Math.min(0, length),
    end: corner + Math.max(0, length),
  };
}

/**
 * Moves each of `positions` along `direction` until it is clear of `obstacles`
 * and of those before it. The following ones move with it, to keep their order.
 */
export function separateBlocks(
  positions: readonly BlockPosition[],
  obstacles: readonly Volume[],
  direction: Point,
): void {
  // `maxEnd` includes all earlier entries, so a search can stop at one entry.
  const entries: { volume: Volume; maxEnd: number }[] = [];
  const addEntry = (volume: Volume) => {
    const { end } = projectVolume(volume, direction);
    entries.push({
      volume,
      maxEnd: Math.max(end, entries.at(-1)?.maxEnd ?? end),
    });
  };
  const listReachableVolumes = (volume: Volume) => {
    const start = projectVolume(volume, direction).start - BODY_CLEARANCE;
    const volumes: Volume[] = [];
    for (let index = entries.length - 1; index >= 0; index--) {
      const entry = entries[index];
      if (!entry || entry.maxEnd <= start) {
        break;
      }
      volumes.push(entry.volume);
    }
    return volumes;
  };

  obstacles
    .map(volume => ({ volume, end: projectVolume(volume, direction).end }))
    .sort((first, second) => first.end - second.end)
    .forEach(({ volume }) => addEntry(volume));

  let totalDistance = 0;
  for (const position of positions) {
    const volume = {
      x: position.x + direction.x * totalDistance,
      y: position.y + direction.y * totalDistance,
      block: position.block,
    };
    const distance = findClearDistance(
      volume,
      listReachableVolumes(volume),
      direction,
    );
    totalDistance += distance;
    position.x += direction.x * totalDistance;
    position.y += direction.y * totalDistance;
    position.crossOffset += (direction.x + direction.y) * totalDistance;
    position.displacement = addVector(ORIGIN, direction, distance);
    addEntry(position);
  }
}
