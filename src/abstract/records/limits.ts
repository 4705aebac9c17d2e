// Text lengths are in UTF-16 code units.
export const MAX_NODE_TEXT_LENGTH = 500;
/** @alias */
export const MAX_TITLE_LENGTH = MAX_NODE_TEXT_LENGTH;
export const MAX_NOTE_TEXT_LENGTH = 200;
export const MAX_RELATION_LABEL_LENGTH = 40;

export const MAX_NODE_COUNT = 20_000;
/** The root node has depth 0. */
export const MAX_NODE_DEPTH = 200;
/** Length of a stroke's `points` array, which holds two numbers per point. */
export const MAX_STROKE_COORDINATE_COUNT = 4_000;
export const MAX_WOBBLE = 100;
export const MAX_UNDO_STEP_COUNT = 50;
export const TOMBSTONE_RETENTION_DAYS = 30;
