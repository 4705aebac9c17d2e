import { addVector, rotateVector } from '@entities/scene/lib/geometry/points';
import type { Point } from '@entities/scene/lib/geometry/types';
import type { TextLineShape } from '@entities/scene/lib/shapes/textShapes';
import type { GroupShape, Shape } from '@entities/scene/lib/shapes/types';

export type TextLine = Point &
  Pick<TextLineShape, 'text' | 'width' | 'fontSize'>;

function isTextLine(shape: Shape): shape is TextLineShape {
  return 'text' in shape;
}

/** Returns the text of a group in the space of its parent. A rotation only moves a line. */
export function listTextLines(group: GroupShape): TextLine[] {
  const { rotation = 0, scale = 1, children } = group;
  return children
    .flatMap<TextLine>(shape => {
      if ('children' in shape) {
        return shape.image ? [] : listTextLines(shape);
      }
      return isTextLine(shape) ? shape : [];
    })
    .map(line => {
      const { x, y } = addVector(group, rotateVector(line, rotation), scale);
      return {
        x,
        y,
        text: line.text,
        width: line.width * scale,
        fontSize: line.fontSize * scale,
      };
    });
}
