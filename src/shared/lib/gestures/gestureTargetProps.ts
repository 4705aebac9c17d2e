/** Props for the view under a GestureDetector. Keeps it in the native hierarchy. */
export const gestureTargetProps: object = { collapsable: false };
