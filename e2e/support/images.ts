import type { Page } from '@playwright/test';

type ImageFile = { name: string; content: Buffer };

/** Returns a screenshot of the map's layers, without the elements over them. */
export function captureScene(page: Page): Promise<Buffer> {
  const view = '[data-testid="scene-view"]';
  return page.screenshot({
    style: `body :not(${view}, ${view} *, :has(${view})) { opacity: 0 !important }`,
  });
}

export function readPngSize({ content }: ImageFile) {
  return { width: content.readUInt32BE(16), height: content.readUInt32BE(20) };
}

/**
 * Rasterizes `file` in an `<img>`, which cannot use the fonts of the page.
 * `ink` has one byte per pixel: its opacity times its darkness.
 */
export async function rasterizeImage(page: Page, { name, content }: ImageFile) {
  const mimeType = name.endsWith('.svg') ? 'image/svg+xml' : 'image/png';
  const { inkBase64, ...image } = await page.evaluate(
    async url => {
      const element = Object.assign(new Image(), { src: url });
      await element.decode();
      const { width, height } = element;
      const context = new OffscreenCanvas(width, height).getContext('2d', {
        willReadFrequently: true,
      });
      context.drawImage(element, 0, 0);
      const { data } = context.getImageData(0, 0, width, height);
      const ink = new Uint8Array(width * height).map((_, index) => {
        const offset = index * 4;
        const brightness =
          (data[offset] + data[offset + 1] + data[offset + 2]) / 765;
        return data[offset + 3] * (1 - brightness);
      });
      const reader = new FileReader();
      reader.readAsDataURL(new Blob([ink]));
      await new Promise(resolve => (reader.onload = resolve));
      return {
        width,
        height,
        cornerAlpha: data[3],
        inkBase64: String(reader.result).split(',')[1],
      };
    },
    `data:${mimeType};base64,${content.toString('base64')}`,
  );
  return { ...image, ink: Buffer.from(inkBase64, 'base64') };
}

/** Returns the pixels whose `ink` differs by over `tolerance`, in the common area. */
export function listDifferentPixels(first, second, tolerance: number) {
  const pixels: { x: number; y: number }[] = [];
  for (let y = 0; y < Math.min(first.height, second.height); y++) {
    for (let x = 0; x < Math.min(first.width, second.width); x++) {
      if (
        Math.abs(
          first.ink[y * first.width + x] - second.ink[y * second.width + x],
        ) > tolerance
      ) {
        pixels.push({ x, y });
      }
    }
  }
  return pixels;
}

/** Counts the pixels darker than any paper or ruling, in a rectangle. */
export function countInkPixels(
  image,
  { left = 0, top = 0, right = image.width, bottom = image.height } = {},
) {
  let pixelCount = 0;
  for (let y = top; y < bottom; y++) {
    for (let x = left; x < right; x++) {
      pixelCount += Number(image.ink[y * image.width + x] > 80);
    }
  }
  return pixelCount;
}
