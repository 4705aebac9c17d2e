import {
  selectSelection,
  selectTopLevelNodes,
} from '@entities/editor/model/selectionSelectors';
import { addDecoration } from '@entities/map/model/commands/decorationCommands';

import {
  createCanvasHarness,
  NOTATION,
} from '../../testing/createCanvasHarness';

const MOD = { hasMod: true };
const SHIFT = { hasShift: true };

async function createCanvas() {
  const canvas = await createCanvasHarness();
  const { tracker, performGesture, getPoint } = canvas;
  const performWithKeys = (modifierKeys, ...points) => {
    tracker.setModifierKeys(modifierKeys);
    performGesture(...points);
    tracker.setModifierKeys({});
  };
  return {
    ...canvas,
    performWithKeys,
    clickNodes: (modifierKeys, ...texts) =>
      texts.forEach(text => performWithKeys(modifierKeys, getPoint(text))),
    addSticker: (text, dx, dy) =>
      canvas.runCommand(
        addDecoration({
          id: 'star',
          kind: 'sticker',
          stickerId: 'star',
          color: 'ink',
          nodeId: canvas.getId(text),
          dx,
          dy,
        }),
      ),
    listSelected: () =>
      selectSelection(canvas.getState())
        .elements.map(
          ({ id }) => canvas.getDocument().nodes.get(id)?.text ?? id,
        )
        .join(' '),
  };
}

afterEach(() => jest.useRealTimers());

it('toggles with Mod+click, also on a double click, and keeps the selection on a miss', async () => {
  const canvas = await createCanvas();

  canvas.clickNodes(MOD, 'C1', 'B', 'B', 'A2', 'A');
  canvas.performWithKeys(MOD, { x: 0, y: 700 });

  expect(canvas.listSelected()).toBe('C1 A2 A');
  expect(canvas.getState().editor.textEdit).toBeNull();
  expect(
    selectTopLevelNodes(canvas.getState()).map(({ record }) => record.text),
  ).toEqual(['A', 'C1']);
});

it.each([
  [['A1', 'A3'], 'A1 A2 A3'],
  [['A1', 'A3', 'A2'], 'A1 A2'],
  [['C1', 'A2'], 'C1 A3 A2'],
  [['A', 'C'], 'A C'],
  [['A3', 'B'], 'A3 B'],
])('extends with Shift+click on %j to %s', async (texts, expectedSelection) => {
  const canvas = await createCanvas();

  canvas.clickNodes(SHIFT, ...texts);

  expect(canvas.listSelected()).toBe(expectedSelection);
});

it('extends with Shift+arrow, and shortens on the way back', async () => {
  const canvas = await createCanvas();
  canvas.selectNode('A1');

  ['ArrowDown', 'ArrowDown', 'ArrowDown', 'ArrowUp'].forEach(key =>
    canvas.pressKey(key, { shiftKey: true }),
  );

  expect(canvas.listSelected()).toBe('A1 A2 A3');
});

it('selects the visible nodes and decorations with Mod+A', async () => {
  const canvas = await createCanvas();
  canvas.addSticker('C1', 0, 80);
  canvas.selectNode('A');
  canvas.pressKey('/', { ctrlKey: true });

  canvas.pressKey('ф', { code: 'KeyA', ctrlKey: true });

  expect(canvas.listSelected()).toBe('R B B1 C C1 star A');
});

it('replaces the selection with a marquee, which Escape cancels', async () => {
  const canvas = await createCanvas();
  canvas.addSticker('C1', 0, 80);
  canvas.selectNode('B');
  const corners = [canvas.getPoint('C1', 150, 150), canvas.getPoint('A3', -15)];

  canvas.performWithKeys(SHIFT, ...corners);
  expect(canvas.listSelected()).toBe('star A3 C1');
  expect(canvas.controller.getViewport()).toEqual({ x: 0, y: 0, zoom: 1 });

  canvas.tracker.setModifierKeys(SHIFT);
  canvas.holdPointer(...corners);
  canvas.pressKey('Escape');
  canvas.releasePointer();
  expect(canvas.listSelected()).toBe('');
});

it('toggles by tap and adds by lasso in Select mode', async () => {
  const canvas = await createCanvas();
  const { getPoint } = canvas;
  canvas.selectNode('B');
  canvas.setTool({ kind: 'lasso' });

  canvas.clickNodes({}, 'B1', 'B');
  canvas.performGesture(
    getPoint('A1', 60, -40),
    getPoint('A1', -25, -40),
    getPoint('A2', -25, 10),
    getPoint('A2', 60, 10),
  );

  expect(canvas.listSelected()).toBe('B1 A1 A2');
  expect(canvas.getNotation()).toBe(NOTATION);
});

it('keeps the selection for the menu of one of its elements', async () => {
  const canvas = await createCanvas();
  canvas.clickNodes(MOD, 'A1', 'B');

  canvas.tracker.openContextMenu(canvas.getPoint('A1'));

  expect(canvas.listSelected()).toBe('B A1');
  expect(canvas.getState().editor.dialog.menuId).toBe('selection');
});

it.each([
  [['A3', 'C', 'C1', 'A1'], ['B'], 'R(A(A2) B(B1 A1 A3 C(C1)))'],
  [['A1', 'A2'], ['A3', 0, 20], 'R(A(A3 A1 A2) B(B1) C(C1))'],
])(
  'drags %j to %j in map order, as one undo step',
  async (texts, target, expectedNotation) => {
    const canvas = await createCanvas();
    canvas.clickNodes(MOD, ...texts);

    canvas.performGesture(
      canvas.getPoint(texts[0]),
      canvas.getPoint(...target),
    );
    expect(canvas.getNotation()).toBe(expectedNotation);

    canvas.pressKey('z', { ctrlKey: true });
    expect(canvas.getNotation()).toBe(NOTATION);
  },
);

it.each([
  ['the sticker', ['C1', 0, 80]],
  ['the descendant', ['B1']],
])(
  'displaces a sticker, a node and its descendant once each, by %s',
  async (_name, start) => {
    const canvas = await createCanvas();
    canvas.addSticker('C1', 0, 80);
    canvas.clickNodes(MOD, 'B', 'B1');
    canvas.performWithKeys(MOD, canvas.getPoint('C1', 0, 80));
    const { x, y } = canvas.getPoint(...start);

    canvas.performGesture({ x, y }, { x, y: y + 300 });

    const { nodes, decorations } = canvas.getDocument();
    expect(decorations.get('star').dy).toBe(380);
    expect(
      ['B', 'B1'].map(text => nodes.get(canvas.getId(text)).offsetY),
    ).toEqual([300, 0]);
  },
);
