// Text lengths are in UTF-16 code units.
export const MAX_NODE_TEXT_LENGTH = 500;
/** @alias */
export const MAX_TITLE_LENGTH = MAX_NODE_TEXT_LENGTH;
export const MAX_NOTEBOOK_NAME_LENGTH = 60;
export const MAX_DETAILS_LENGTH = 10_000;
export const MAX_LINK_URL_LENGTH = 2_048;
export const MAX_NOTE_TEXT_LENGTH = 200;
export const MAX_RELATION_LABEL_LENGTH = 40;

export const MAX_NODE_COUNT = 20_000;
/** The root node has depth 0. */
export const MAX_NODE_DEPTH = 200;
/** Length of a stroke's `points` array, which holds two numbers per point. */
export const MAX_STROKE_COORDINATE_COUNT = 4_000;
export const MAX_STROKE_POINT_COUNT = MAX_STROKE_COORDINATE_COUNT / 2;
export const MIN_STROKE_WIDTH = 0.5;
export const MAX_STROKE_WIDTH = 48;
export const MIN_STICKER_SCALE = 0.4;
export const MAX_STICKER_SCALE = 4;
export const MAX_CONTROL_OFFSET = 20_000;
export const MAX_IMAGE_COUNT = 200;
export const MAX_IMAGE_BYTE_COUNT = 300_000;
/** The longer side of a stored image, in pixels. */
export const MAX_IMAGE_PIXEL_LENGTH = 1280;
/** The range of `imageWidth` and `imageHeight`. */
export const MIN_IMAGE_LENGTH = 24;
export const MAX_IMAGE_LENGTH = 640;
export const MAX_WOBBLE = 100;
export const MAX_UNDO_STEP_COUNT = 50;
export const TOMBSTONE_RETENTION_DAYS = 30;
