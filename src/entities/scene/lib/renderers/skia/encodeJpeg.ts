import { ImageFormat, type SkImage } from '@shopify/react-native-skia';

/** Returns a data URI. `quality` is from 0 to 100. */
export function encodeJpeg(image: SkImage, quality: number): string {
  return `data:image/jpeg;base64,${image.encodeToBase64(ImageFormat.JPEG, quality)}`;
}
