import { countPixels, getElementBox } from './canvas';
import { getButton } from './library';
import { expect } from './test';

export const getPhoto = (page, text) => getButton(page, `Photo: ${text}`);

/** Returns a landscape JPEG in magenta, which nothing else on a map has. */
export async function createJpeg(page) {
  const uri = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), {
      width: 2000,
      height: 1500,
    });
    const context = canvas.getContext('2d');
    context.fillStyle = 'magenta';
    context.fillRect(0, 0, canvas.width, canvas.height);
    return canvas.toDataURL('image/jpeg');
  });
  return Buffer.from(uri.split(',')[1], 'base64');
}

export async function pickFile(page, openPicker, name, buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    openPicker(),
  ]);
  await chooser.setFiles({ name, mimeType: 'image/jpeg', buffer });
}

/** `type` is `paste` or `drop`. */
export function sendJpegs(page, type, buffers) {
  return page.evaluate(
    ([eventType, files]) => {
      const data = new DataTransfer();
      for (const base64 of files) {
        const bytes = Uint8Array.from(atob(base64), text => text.charCodeAt(0));
        data.items.add(new File([bytes], 'image.jpg', { type: 'image/jpeg' }));
      }
      const options = { bubbles: true, cancelable: true };
      document.activeElement.dispatchEvent(
        eventType === 'paste'
          ? new ClipboardEvent('paste', { ...options, clipboardData: data })
          : new DragEvent('drop', { ...options, dataTransfer: data }),
      );
    },
    [type, buffers.map(buffer => buffer.toString('base64'))],
  );
}

export async function expectPhotoPixels(page, locator) {
  await expect(async () => {
    const box = await getElementBox(page, locator);
    expect(
      await countPixels(
        page,
        box,
        (red, green, blue) => red + blue - green > 470,
      ),
    ).toBeGreaterThan(0.4 * box.width * box.height);
  }).toPass();
}
