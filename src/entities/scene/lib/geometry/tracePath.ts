import type { Path } from './paths';

export type PathSink = {
  moveTo: (x: number, y: number) => unknown;
  lineTo: (x: number, y: number) => unknown;
  quadTo: (controlX: number, controlY: number, x: number, y: number) => unknown;
  close: () => unknown;
};

/** Converts `path` to lines and quadratic curves. */
export function tracePath<Sink extends PathSink>(path: Path, sink: Sink): Sink {
  for (const { splines, isClosed } of path) {
    for (const spline of splines) {
      const lastIndex = spline.length - 2;
      for (let index = 0; index <= lastIndex; index += 2) {
        const x = spline[index] as number;
        const y = spline[index + 1] as number;
        const startsContour = index === 0 && spline === splines[0];
        if (startsContour) {
          sink.moveTo(x, y);
        }
        if (index > 0 && index < lastIndex) {
          sink.quadTo(
            x,
            y,
            (x + (spline[index + 2] as number)) / 2,
            (y + (spline[index + 3] as number)) / 2,
          );
        } else if (
          !startsContour ||
          (lastIndex === 0 && splines.length === 1)
        ) {
          // A line of zero length gives a single point its round cap.
          sink.lineTo(x, y);
        }
      }
    }
    if (isClosed) {
      sink.close();
    }
  }
  return sink;
}
