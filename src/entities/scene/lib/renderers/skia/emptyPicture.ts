import { recordPicture } from './recordPicture';

export const EMPTY_PICTURE = recordPicture(
  { x: 0, y: 0, width: 1, height: 1 },
  () => undefined,
);
