/** Keeps the browser from scrolling, zooming and selecting under a gesture. */
export const gestureTargetStyle: object = {
  touchAction: 'none',
  userSelect: 'none',
  WebkitTouchCallout: 'none',
};
