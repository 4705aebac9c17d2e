import { MAX_STICKER_SCALE, MIN_STICKER_SCALE } from '@abstract/records/limits';
import type { StickerRecord } from '@abstract/records/types';
import { updateDecorations } from '@entities/map/model/commands/decorationBatches';
import type { MapCommand } from '@entities/map/model/commands/types';

const SCALE_SNAP_TOLERANCE = 0.04;
// In degrees.
const ROTATION_SNAP_INTERVAL = 45;
const ROTATION_SNAP_TOLERANCE = 3;

/** Snaps to the original size. */
export function scaleSticker(
  { id, scale = 1 }: StickerRecord,
  factor: number,
): MapCommand {
  const value = Math.max(
    MIN_STICKER_SCALE,
    Math.min(MAX_STICKER_SCALE, scale * factor),
  );
  return updateDecorations([id], () => ({
    scale:
      Math.abs(value - 1) < SCALE_SNAP_TOLERANCE
        ? 1
        : Math.round(value * 100) / 100,
  }));
}

export function rotateSticker(
  { id, rotation = 0 }: StickerRecord,
  degrees: number,
): MapCommand {
  const angle = Math.round(rotation + degrees);
  const snappedAngle =
    Math.round(angle / ROTATION_SNAP_INTERVAL) * ROTATION_SNAP_INTERVAL;
  const value =
    Math.abs(angle - snappedAngle) <= ROTATION_SNAP_TOLERANCE
      ? snappedAngle
      : angle;
  return updateDecorations([id], () => ({
    rotation: ((value % 360) + 360) % 360,
  }));
}
