/** Props for a view that receives gestures. Keeps it in the native hierarchy. */
export const gestureTargetProps: object = { collapsable: false };
