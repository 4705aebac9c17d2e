const sessions = new WeakMap();

async function dispatchStylus(page, type, { x, y, pressure = 0.5 }) {
  if (!sessions.has(page)) {
    sessions.set(page, page.context().newCDPSession(page));
  }
  const isDown = type !== 'mouseReleased';
  await (
    await sessions.get(page)
  ).send('Input.dispatchMouseEvent', {
    type,
    x,
    y,
    pointerType: 'pen',
    button: 'left',
    buttons: Number(isDown),
    clickCount: Number(type !== 'mouseMoved'),
    force: isDown ? pressure : 0,
  });
}

/** Each of `points` is `{ x, y, pressure }`. `afterFirstMove` is awaited with the stylus down. */
export async function drawWithStylus(page, points, afterFirstMove = () => {}) {
  await dispatchStylus(page, 'mousePressed', points[0]);
  for (const point of points.slice(1)) {
    await dispatchStylus(page, 'mouseMoved', point);
    if (point === points[1]) {
      await afterFirstMove();
    }
  }
  await dispatchStylus(page, 'mouseReleased', points.at(-1));
}
