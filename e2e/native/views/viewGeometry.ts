import { isScrollView } from './viewKinds';

function resolveOrigin(origin, length) {
  return typeof origin === 'string'
    ? (parseFloat(origin) / 100) * length
    : (origin ?? length / 2);
}

/** Returns the window rectangle of `view`. Rotations are ignored. */
export function measureView({ parent, props, frame }) {
  const parentRect = parent ? measureView(parent) : { x: 0, y: 0, scale: 1 };
  const scrollOffset = parent?.state.contentOffset ?? { x: 0, y: 0 };
  let { x, y } = frame;
  let scale = 1;
  for (const step of props.transform ?? []) {
    x += (step.translateX ?? 0) * scale;
    y += (step.translateY ?? 0) * scale;
    scale *= step.scale ?? 1;
  }
  x += resolveOrigin(props.transformOrigin?.[0], frame.width) * (1 - scale);
  y += resolveOrigin(props.transformOrigin?.[1], frame.height) * (1 - scale);
  scale *= parentRect.scale;
  return {
    x: parentRect.x + (x - scrollOffset.x) * parentRect.scale,
    y: parentRect.y + (y - scrollOffset.y) * parentRect.scale,
    width: frame.width * scale,
    height: frame.height * scale,
    scale,
  };
}

export function getViewCenter(view) {
  const { x, y, width, height } = measureView(view);
  return { x: x + width / 2, y: y + height / 2 };
}

/** A stack shows only its last screen. */
export function listVisibleChildren({ viewName, children }) {
  return viewName === 'RNSScreenStack' ? children.slice(-1) : children;
}

/** Returns the view that receives a touch at `point`. */
export function findViewAtPoint(view, point) {
  const { pointerEvents, overflow } = view.props;
  const { x, y, width, height } = measureView(view);
  const isInside =
    point.x >= x && point.x < x + width && point.y >= y && point.y < y + height;
  const isClipped = !isInside && (overflow === 'hidden' || isScrollView(view));
  if (pointerEvents === 'none' || isClipped) {
    return undefined;
  }
  const children =
    pointerEvents === 'box-only' ? [] : listVisibleChildren(view);
  return (
    children
      .toSorted((first, second) => ~~first.props.zIndex - ~~second.props.zIndex)
      .map(child => findViewAtPoint(child, point))
      .findLast(Boolean) ??
    (isInside && pointerEvents !== 'box-none' ? view : undefined)
  );
}
