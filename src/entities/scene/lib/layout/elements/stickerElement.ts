import { convertToRadians, ORIGIN } from '../../geometry/points';
import {
  createCenteredRect,
  getDistanceToRect,
  inflateRect,
  scaleRect,
} from '../../geometry/rects';
import type { DecorationDefinition } from './types';

const STICKER_BOUNDS = createCenteredRect(ORIGIN, { width: 56, height: 56 });
const ART_BOUNDS = inflateRect(STICKER_BOUNDS, -6);

export const stickerElement: DecorationDefinition<'sticker'> = {
  measureContent: ({ scale = 1 }, { layoutStyle }) => ({
    bounds: scaleRect(STICKER_BOUNDS, scale),
    body: {
      cover: scaleRect(
        layoutStyle.allowsMarginOverlap ? ART_BOUNDS : STICKER_BOUNDS,
        scale,
      ),
      text: null,
    },
  }),
  getBounds: ({ bounds }) => bounds,
  getRotation: ({ record }) => convertToRadians(record.rotation ?? 0),
  getHitLayer: ({ bounds }, point, tolerance) =>
    getDistanceToRect(point, bounds) <= tolerance ? 'opaque' : null,
  getAccessibleText: ({ record }, { t }) =>
    t('elements.sticker', { name: t(`stickers.${record.stickerId}`) }),
};
