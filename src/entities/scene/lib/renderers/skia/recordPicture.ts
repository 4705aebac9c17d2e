import {
  Skia,
  type SkCanvas,
  type SkPicture,
  type SkPictureRecorder,
} from '@shopify/react-native-skia';

import type { Rect } from '../../geometry/types';

/** A recorder costs more to create than most pictures do to record. Recordings nest. */
const idleRecorders: SkPictureRecorder[] = [];

/** Skia skips the picture when `bounds` is outside the clip. The caller disposes it. */
export function recordPicture(
  bounds: Rect,
  draw: (canvas: SkCanvas) => void,
): SkPicture {
  const recorder = idleRecorders.pop() ?? Skia.PictureRecorder();
  draw(recorder.beginRecording(bounds));
  const picture = recorder.finishRecordingAsPicture();
  idleRecorders.push(recorder);
  return picture;
}

/** Records `region` of map space in pixel coordinates, with its corner at the origin. */
export function recordRegion(
  region: Rect,
  scale: number,
  draw: (canvas: SkCanvas) => void,
): SkPicture {
  return recordPicture(
    { x: 0, y: 0, width: region.width * scale, height: region.height * scale },
    canvas => {
      canvas.translate(-region.x * scale, -region.y * scale);
      canvas.scale(scale, scale);
      draw(canvas);
    },
  );
}
