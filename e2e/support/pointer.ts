const DRAG_STEP_COUNT = 6;

const touchSessions = new WeakMap();

function hasTouchScreen(page) {
  return page.evaluate(() => matchMedia('(pointer: coarse)').matches);
}

/**
 * `type` is `touchStart`, `touchMove` or `touchEnd`; `points` lists every finger.
 * `timestamp` is in seconds since the epoch, and defaults to now.
 */
export async function dispatchTouch(page, type, points = [], timestamp) {
  if (!touchSessions.has(page)) {
    touchSessions.set(page, page.context().newCDPSession(page));
  }
  const session = await touchSessions.get(page);
  await session.send('Input.dispatchTouchEvent', {
    type,
    timestamp,
    touchPoints: points.map(({ x, y }, id) => ({ x, y, id })),
  });
}

export function offsetPoint({ x, y }, offsetX, offsetY) {
  return { x: x + offsetX, y: y + offsetY };
}

function listSteps(from, to) {
  return Array.from({ length: DRAG_STEP_COUNT }, (_value, index) => {
    const ratio = (index + 1) / DRAG_STEP_COUNT;
    return offsetPoint(from, (to.x - from.x) * ratio, (to.y - from.y) * ratio);
  });
}

export async function tapPoint(page, { x, y }) {
  await ((await hasTouchScreen(page))
    ? page.touchscreen.tap(x, y)
    : page.mouse.click(x, y));
}

export async function doubleTapPoint(page, point) {
  if (!(await hasTouchScreen(page))) {
    await page.mouse.dblclick(point.x, point.y);
    return;
  }
  await Promise.all([
    dispatchTouch(page, 'touchStart', [point]),
    dispatchTouch(page, 'touchEnd'),
    dispatchTouch(page, 'touchStart', [point]),
    dispatchTouch(page, 'touchEnd'),
  ]);
}

export async function tapLocator(page, locator) {
  await ((await hasTouchScreen(page)) ? locator.tap() : locator.click());
}

export function tapControl(page, role, name) {
  return tapLocator(page, page.getByRole(role, { name, exact: true }));
}

/** Drags with a finger or the mouse, and awaits `beforeRelease` at `to`. */
export async function dragPointer(page, from, to, beforeRelease = () => {}) {
  if (await hasTouchScreen(page)) {
    await dispatchTouch(page, 'touchStart', [from]);
    for (const point of listSteps(from, to)) {
      await dispatchTouch(page, 'touchMove', [point]);
    }
    await beforeRelease();
    await dispatchTouch(page, 'touchEnd');
    return;
  }
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: DRAG_STEP_COUNT });
  await beforeRelease();
  await page.mouse.up();
}

/** Moves two fingers, level with `center`, from `startSpan` to `endSpan` apart. */
export async function pinchAtPoint(page, center, startSpan, endSpan) {
  const listFingers = ({ x: span }) => [
    offsetPoint(center, -span / 2, 0),
    offsetPoint(center, span / 2, 0),
  ];
  const start = { x: startSpan, y: 0 };
  await dispatchTouch(page, 'touchStart', listFingers(start));
  for (const step of listSteps(start, { x: endSpan, y: 0 })) {
    await dispatchTouch(page, 'touchMove', listFingers(step));
  }
  await dispatchTouch(page, 'touchEnd');
}
