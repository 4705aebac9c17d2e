import { i18n } from '@shared/lib/i18n/i18n';
import {
  ImageError,
  MAX_SOURCE_MEGABYTE_COUNT,
  MAX_SOURCE_MEGAPIXEL_COUNT,
} from '@shared/lib/images/ImageError';

/** Conversion fails only with `ImageError`, so any other error is from storage. */
export function describeImageFailure(name: string, error: unknown): string {
  const reason = error instanceof ImageError ? error.reason : 'storage';
  return i18n.t(`photos:failures.${reason}`, {
    name,
    maxMegabyteCount: MAX_SOURCE_MEGABYTE_COUNT,
    maxMegapixelCount: MAX_SOURCE_MEGAPIXEL_COUNT,
  });
}
