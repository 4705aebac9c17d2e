import type { ImageReader } from '@abstract/records/images';

import type { Rect, Size } from '../../geometry/types';
import type { Scene } from '../../layout/types';
import type { Drawable } from '../../shapes/types';
import type { FontStore } from '../../text/types';

export type ImageOptions = {
  fontStore: FontStore;
  /** Without it, every node image is a placeholder. */
  imageStore?: ImageReader;
  isTransparent?: boolean;
  includeMark?: boolean;
};

/** `scale` is lower than requested when the image would exceed the size limits. */
export type ImageSize = Size & { scale: number };

/** What an image shows, independent of its format. */
export type Page = Pick<ImageOptions, 'imageStore'> & {
  scene: Scene;
  region: Rect;
  hasPaper: boolean;
  mark: Drawable | null;
};
