import { expect } from '@playwright/test';

/** Runs in the page. Returns the element's rectangle if a click can reach it. */
function readRect(role, name) {
  for (const element of document.querySelectorAll(`[role="${role}"]`)) {
    const { x, y, width, height } = element.getBoundingClientRect();
    const target = document.elementFromPoint(x + width / 2, y + height / 2);
    if (
      (element.getAttribute('aria-label') ?? element.textContent) === name &&
      (element.closest('[role="tree"]') ?? element).contains(target) &&
      !element.closest('[aria-busy="true"], [aria-disabled="true"]')
    ) {
      return { x, y, width, height };
    }
  }
  return null;
}

/** Runs in the page. Counts the dark pixels of the map's tiles in a rectangle. */
function countDarkPixels({ x, y, width, height }) {
  const context = new OffscreenCanvas(width, height).getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  for (const tile of document.querySelectorAll(
    '[data-testid="scene-view"] canvas',
  )) {
    const rect = tile.getBoundingClientRect();
    context.drawImage(tile, rect.x - x, rect.y - y, rect.width, rect.height);
  }
  const { data } = context.getImageData(0, 0, width, height);
  return data.filter((value, offset) => offset % 4 === 1 && value < 120).length;
}

/** Adds queries by role and accessible name to the driver of a browser. */
export function createPageQueries(driver) {
  const findRect = async (role, name) => {
    let rect;
    await expect(async () => {
      const previousRect = rect;
      rect = await driver.runScript(readRect, role, name);
      expect(rect, `${role} ${name}`).not.toBeNull();
      expect(rect).toEqual(previousRect);
    }).toPass({ intervals: [100], timeout: 30_000 });
    return rect;
  };
  const findCenter = async (role, name) => {
    const { x, y, width, height } = await findRect(role, name);
    return { x: Math.round(x + width / 2), y: Math.round(y + height / 2) };
  };

  return {
    ...driver,
    findRect,
    findCenter,
    clickElement: async (role, name) =>
      driver.dragMouse([await findCenter(role, name)]),
    async typeText(text) {
      for (const character of text) {
        await driver.pressKeys(character);
      }
    },
    expectInk: rect =>
      expect
        .poll(() => driver.runScript(countDarkPixels, rect))
        .toBeGreaterThan(30),
    /** Each line is indented by two spaces per level. */
    expectOutline: expectedLines =>
      expect
        .poll(() =>
          driver.runScript(() =>
            Array.from(
              document.querySelectorAll('[role="treeitem"]'),
              item => '  '.repeat(item.ariaLevel - 1) + item.ariaLabel,
            ),
          ),
        )
        .toEqual(expectedLines),
  };
}
