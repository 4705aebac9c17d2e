export const SPACES_COLLECTION = 'spaces';
export const MAX_PAIR_DEVICE_COUNT = 2;
/** In UTF-16 code units. */
export const MAX_DEVICE_NAME_LENGTH = 100;
