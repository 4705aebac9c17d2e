import {
  expectOutline,
  getElementBox,
  getNode,
  getNodeCenter,
  getTextEditor,
  panNodeTo,
  pressKeys,
  selectNode,
  tapButton,
  waitForCanvas,
} from '../support/canvas';
import { openSeededMap } from '../support/openSeededMap';
import { doubleTapPoint, pinchAtPoint } from '../support/pointer';
import { expect, test } from '../support/test';

async function createInputMethod(page) {
  const session = await page.context().newCDPSession(page);
  return {
    composeText: text =>
      session.send('Input.imeSetComposition', {
        text,
        selectionStart: text.length,
        selectionEnd: text.length,
      }),
    commitText: text => session.send('Input.insertText', { text }),
    pressEnter: () =>
      session.send('Input.dispatchKeyEvent', {
        type: 'rawKeyDown',
        key: 'Enter',
        windowsVirtualKeyCode: 229,
      }),
  };
}

async function expectEditorOnNode(page, text) {
  await expect(async () => {
    const node = await getElementBox(page, getNode(page, text));
    const editor = await getTextEditor(page).boundingBox();
    const bar = await page.getByRole('button', { name: 'Done' }).boundingBox();
    expect(editor.y).toBeCloseTo(node.y, 0);
    expect(editor.x).toBeGreaterThan(node.x);
    expect(editor.x).toBeLessThan(node.x + node.width / 4);
    expect(editor.height).toBeGreaterThan(node.height * 0.7);
    expect(node.x).toBeGreaterThan(0);
    expect(node.x + node.width).toBeLessThan(page.viewportSize().width);
    expect(node.y + node.height).toBeLessThan(bar.y);
  }).toPass();
}

test('loses no keystroke at full speed, even before the canvas has loaded', async ({
  page,
}) => {
  let releaseRequests;
  const release = new Promise(resolve => (releaseRequests = resolve));
  await page.route(/EditorWorkspace|\.wasm$/, async route => {
    await release;
    await route.continue();
  });
  await page.goto('/');
  await tapButton(page, 'New map');
  await page.keyboard.type('Plan');
  await pressKeys(page, 'Tab e Enter Enter f Enter');
  await expect(page.getByTestId('scene-view')).not.toBeAttached();

  releaseRequests();
  await waitForCanvas(page);
  await Promise.all(
    Array.from({ length: 40 }, (_value, index) =>
      page.keyboard.press(index % 2 === 0 ? 'Tab' : 'q'),
    ),
  );

  await expectOutline(page, [
    'Plan',
    '  e',
    '  f',
    ...Array.from(
      { length: 20 },
      (_value, index) => `${'  '.repeat(index + 2)}q`,
    ),
  ]);
});

test('leaves the keys of an input method to it @responsive', async ({
  page,
  isMobile,
}) => {
  await openSeededMap(page, 'Plan(Old)');
  const { composeText, commitText, pressEnter } = await createInputMethod(page);
  await selectNode(page, 'Old');
  if (isMobile) {
    await tapButton(page, 'Edit');
    await pressKeys(page, 'Backspace Backspace Backspace');
  }

  await composeText('かいぎ');
  await composeText('会議');
  await pressEnter();
  await commitText('会議');
  // Safari sends this keydown after the composition has ended.
  await pressEnter();

  await expect(getTextEditor(page)).toHaveValue('会議');
  await expectOutline(page, ['Plan', '  会議']);

  await composeText('しつ');
  await tapButton(page, 'Add');
  await composeText('ぎだい');
  await commitText('議題');
  await expectOutline(page, ['Plan', '  会議しつ', '    議題']);
});

test('counts near the length limit, keeps graphemes whole and undoes an edit at once', async ({
  page,
}) => {
  await openSeededMap(page, 'Plan(Old)');
  await doubleTapPoint(page, await getNodeCenter(page, 'Old'));
  await pressKeys(page, 'Shift+Enter');
  await page.keyboard.insertText('x'.repeat(492));
  await page.keyboard.insertText('👩🏽‍🔬');

  await expect(getTextEditor(page)).toHaveValue(`Old\n${'x'.repeat(492)}`);
  await expect(page.getByText('496 / 500')).toBeInViewport();

  await pressKeys(page, 'Escape Control+z');
  await expectOutline(page, ['Plan', '  Old']);
});

test('keeps the editor on its node and above the keyboard at any zoom @phone', async ({
  page,
}) => {
  await openSeededMap(page, 'Plan(A(First Second Third Fourth Fifth Lowest))');
  await doubleTapPoint(
    page,
    await panNodeTo(page, 'Lowest', { x: 300, y: 690 }),
  );
  // The soft keyboard shrinks the visual viewport only.
  await page.evaluate(() => {
    Object.defineProperty(visualViewport, 'height', {
      value: 500,
      configurable: true,
    });
    visualViewport.dispatchEvent(new Event('resize'));
  });
  await expect
    .poll(async () => (await getNodeCenter(page, 'Lowest')).y)
    .toBeLessThan(440);
  await expectEditorOnNode(page, 'Lowest');
  await tapButton(page, 'Done');

  const { height } = await getElementBox(page, getNode(page, 'First'));
  await pinchAtPoint(page, { x: 195, y: 300 }, 80, 280);
  await doubleTapPoint(
    page,
    await panNodeTo(page, 'First', { x: 380, y: 480 }),
  );
  await expectEditorOnNode(page, 'First');
  expect(
    (await getElementBox(page, getNode(page, 'First'))).height,
  ).toBeGreaterThan(height * 3);
});

test('an input method can type between two edits before the first frame is painted', async ({
  page,
}) => {
  await page.goto('/');
  await page.evaluate(() => (window.requestAnimationFrame = () => 0));
  await tapButton(page, 'New map');
  await pressKeys(page, 'P Tab q Enter Control+z');

  await page.keyboard.insertText('細胞');

  await expect(getTextEditor(page)).toHaveValue('細胞', { timeout: 5000 });
});
