import {
  expectOutline,
  getElementBox,
  getNode,
  getNodeCenter,
  tapButton,
} from '../support/canvas';
import { openSeededMap } from '../support/openSeededMap';
import {
  dispatchTouch,
  dragPointer,
  offsetPoint,
  tapControl,
} from '../support/pointer';
import { expect, test } from '../support/test';

test('builds and restructures a three-level map by touch alone @phone', async ({
  page,
}) => {
  const dragNode = async (text, targetText, offsetX = 0, offsetY = 0) =>
    dragPointer(
      page,
      await getNodeCenter(page, text),
      offsetPoint(await getNodeCenter(page, targetText), offsetX, offsetY),
    );
  await page.goto('/');
  for (const [button, text] of [
    ['New map', 'R'],
    ['Add', 'A'],
    ['Deeper', 'a'],
    ['Add', 'b'],
    ['Up a level', 'B'],
    ['Add', 'C'],
  ]) {
    await tapButton(page, button);
    await page.keyboard.insertText(text);
  }
  await tapButton(page, 'Done');
  await expectOutline(page, ['R', '  A', '    a', '    b', '  B', '  C']);
  const { height } = await getElementBox(page, getNode(page, 'A'));
  await tapButton(page, 'Fit');
  await expect
    .poll(async () => (await getElementBox(page, getNode(page, 'A'))).height)
    .toBeLessThan(height);

  await dragNode('b', 'C');
  await expectOutline(page, ['R', '  A', '    a', '  B', '  C', '    b']);
  await dragNode('C', 'A', 0, -35);
  await expectOutline(page, ['R', '  C', '    b', '  A', '    a', '  B']);
  await dragNode('A', 'B', 30, 80);
  await expectOutline(page, ['R', '  C', '    b', '  B', '  A', '    a']);
  expect((await getNodeCenter(page, 'A')).x).toBeLessThan(
    (await getNodeCenter(page, 'R')).x,
  );

  await dispatchTouch(page, 'touchStart', [await getNodeCenter(page, 'C')]);
  await expect(getNode(page, 'C')).toHaveAttribute('aria-selected', 'true');
  await dispatchTouch(page, 'touchEnd');
  await tapControl(page, 'menuitem', 'Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).tap();
  await expectOutline(page, ['R', '  B', '  A', '    a']);
  await tapButton(page, 'Undo');
  await expect(getNode(page, 'b')).toBeAttached();
});

test('zooms and draws nothing when a second finger lands late @phone', async ({
  page,
}) => {
  await openSeededMap(page, 'Plan(A)');
  const { width } = await getElementBox(page, getNode(page, 'Plan'));
  const createPoints = (...positions) => positions.map(x => ({ x, y: 300 }));
  await tapButton(page, 'Highlighter');

  await dispatchTouch(page, 'touchStart', createPoints(170));
  await dispatchTouch(page, 'touchMove', createPoints(150));
  await dispatchTouch(page, 'touchStart', createPoints(150, 250));
  await dispatchTouch(page, 'touchMove', createPoints(100, 300));
  await dispatchTouch(page, 'touchEnd');

  expect((await getElementBox(page, getNode(page, 'Plan'))).width).toBeCloseTo(
    width * 2,
    0,
  );
  await expect(page.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('a flick glides on, and a finger that stops before it lifts does not @phone', async ({
  page,
}) => {
  await openSeededMap(page, 'Plan(A)');
  const { y } = await getNodeCenter(page, 'Plan');
  /** Moves 60 pixels at 600 pixels per second. */
  const panMap = async (direction, pauseSeconds) => {
    const startTime = Date.now() / 1000;
    const getPoints = step => [{ x: 100, y: 240 + direction * step * 12 }];
    await dispatchTouch(page, 'touchStart', getPoints(0), startTime);
    for (const step of [2, 3, 4, 5]) {
      const time = startTime + step * 0.02;
      await dispatchTouch(page, 'touchMove', getPoints(step), time);
    }
    await dispatchTouch(page, 'touchEnd', [], startTime + 0.1 + pauseSeconds);
  };
  const expectOffset = offset =>
    expect
      .poll(async () => (await getNodeCenter(page, 'Plan')).y - y)
      .toBeCloseTo(offset, -0.7);

  await panMap(1, 0.01);
  await expectOffset(60 + 140);
  await panMap(-1, 0.1);
  await expectOffset(140);
});
