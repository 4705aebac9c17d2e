import { MAX_STROKE_COORDINATE_COUNT } from '@abstract/records/limits';
import { setMapStyle } from '@entities/map/model/commands/mapCommands';
import { undoEdit } from '@entities/map/model/history/historyThunks';

import {
  createCanvasHarness,
  NOTATION,
} from '../../testing/createCanvasHarness';

afterEach(() => jest.useRealTimers());

describe('dragging a node', () => {
  it.each([
    [
      'onto another node',
      'balanced',
      'A1',
      ['C1'],
      'R(A(A2 A3) B(B1) C(C1(A1)))',
    ],
    ['onto its parent', 'balanced', 'A1', ['A'], NOTATION],
    [
      'between its siblings',
      'balanced',
      'A1',
      ['A2', 0, 20],
      'R(A(A2 A1 A3) B(B1) C(C1))',
    ],
    [
      'above its first sibling',
      'left',
      'A3',
      ['A1', 0, -60],
      'R(A(A3 A1 A2) B(B1) C(C1))',
    ],
    [
      'beside a child of another node',
      'right',
      'A1',
      ['C1', 0, -20],
      'R(A(A2 A3) B(B1) C(A1 C1))',
    ],
    [
      'beside a root child',
      'down',
      'C',
      ['A', -70, 0],
      'R(C(C1) A(A1 A2 A3) B(B1))',
    ],
    [
      'across the root',
      'balanced',
      'C',
      ['B', 0, -200],
      'R(A(A1 A2 A3) C(C1) B(B1))',
    ],
  ])(
    '%s in the %s layout',
    async (_name, layout, text, target, expectedNotation) => {
      const canvas = await createCanvasHarness();
      canvas.runCommand(setMapStyle({ layout }));

      canvas.performGesture(canvas.getPoint(text), canvas.getPoint(...target));

      expect(canvas.getNotation()).toBe(expectedNotation);
      expect(canvas.getDocument().nodes.get(canvas.getId(text))).toMatchObject({
        offsetX: 0,
        offsetY: 0,
      });
    },
  );

  it.each([
    [-8, 600],
    [-8, 130],
    [-300, 800],
  ])(
    'leaves a root child on its side at %d, %d from the root',
    async (x, y) => {
      const canvas = await createCanvasHarness();
      const target = canvas.getPoint('R', x, y);

      canvas.performGesture(canvas.getPoint('C'), target);

      expect(canvas.getTree().nodesById.get(canvas.getId('C')).side).toBe('R');
      expect(canvas.getPoint('C').x).toBeCloseTo(target.x, -0.5);
      expect(canvas.getPoint('C').y).toBeCloseTo(target.y, -0.5);
    },
  );

  it('displaces it when it is dropped on its own descendant', async () => {
    const canvas = await createCanvasHarness();
    const target = canvas.getPoint('A2');

    canvas.performGesture(canvas.getPoint('A'), target);

    expect(canvas.getNotation()).toBe(NOTATION);
    expect(Math.abs(canvas.getPoint('A').x - target.x)).toBeLessThanOrEqual(
      0.5,
    );
  });

  it('previews the target, and changes nothing when a second pointer lands', async () => {
    const canvas = await createCanvasHarness();
    const document = canvas.getDocument();

    canvas.holdPointer(canvas.getPoint('A1'), canvas.getPoint('C'));
    expect(canvas.setLiveOverlay).toHaveBeenLastCalledWith(
      expect.objectContaining({ targetNodeId: canvas.getId('C') }),
    );
    canvas.tracker.pressPointer({ id: 1, x: 0, y: 300 }, true);
    canvas.releasePointer();

    expect(canvas.setLiveOverlay).toHaveBeenLastCalledWith({});
    expect(canvas.getDocument()).toBe(document);
  });

  it('pans at an edge, with the node staying under the pointer', async () => {
    const canvas = await createCanvasHarness({
      x: -500,
      y: -500,
      width: 1000,
      height: 1000,
    });

    canvas.holdPointer(canvas.getPoint('C1'), { x: 300, y: 500 });
    jest.advanceTimersByTime(500);
    canvas.releasePointer();
    const { y } = canvas.controller.getViewport();
    jest.advanceTimersByTime(500);

    expect(y).toBeLessThan(-100);
    expect(canvas.controller.getViewport().y).toBe(y);
    expect(canvas.getPoint('C1').y + y).toBeCloseTo(500, -0.5);
  });
});

describe('pressing Escape during a drag', () => {
  it.each([
    { kind: 'select' },
    { kind: 'pen' },
    { kind: 'sticker', stickerId: 'star' },
    { kind: 'relation', fromNodeId: null },
  ])('cancels the operation of the $kind tool', async tool => {
    const canvas = await createCanvasHarness();
    const document = canvas.getDocument();
    canvas.setTool(tool);

    canvas.holdPointer(canvas.getPoint('A1'), canvas.getPoint('C'));
    canvas.pressKey('Escape');
    canvas.releasePointer();

    expect(canvas.getDocument()).toBe(document);
    expect(canvas.getState().editor.tool.kind).toBe('select');
  });
});

describe('tapping', () => {
  it.each([
    [100, true],
    [600, false],
  ])('twice %d ms apart opens the editor: %s', async (delayMs, isOpen) => {
    const canvas = await createCanvasHarness();

    canvas.performGesture(canvas.getPoint('A'));
    jest.advanceTimersByTime(delayMs);
    canvas.performGesture(canvas.getPoint('A'), canvas.getPoint('A', 3, 3));

    expect(canvas.getSelectedText()).toBe('A');
    expect(canvas.getState().editor.textEdit !== null).toBe(isOpen);
  });
});

describe('tools', () => {
  it('continues a long stroke in further records, as one undo step', async () => {
    const canvas = await createCanvasHarness();
    canvas.setTool({ kind: 'highlighter' });

    canvas.performGesture(
      ...Array.from({ length: 2500 }, (_value, index) => ({
        x: index * 3,
        y: 400,
      })),
    );

    expect(
      canvas
        .getScene()
        .decorations.map(({ record }) => record.points.length)
        .sort(),
    ).toEqual([1002, MAX_STROKE_COORDINATE_COUNT]);
    canvas.dispatch(undoEdit());
    expect(canvas.getScene().decorations).toEqual([]);
  });

  it('erases every stroke between two pointer samples, as one undo step', async () => {
    const canvas = await createCanvasHarness();
    canvas.setTool({ kind: 'highlighter' });
    [400, 500, 600].forEach(y =>
      canvas.performGesture({ x: 0, y }, { x: 100, y }),
    );
    canvas.setTool({ kind: 'eraser' });

    canvas.performGesture(
      { x: 50, y: 350 },
      { x: 50, y: 450 },
      { x: 50, y: 550 },
    );

    expect(canvas.getScene().decorations).toHaveLength(1);
    canvas.dispatch(undoEdit());
    expect(canvas.getScene().decorations).toHaveLength(3);
  });

  it('moves a selected stroke and attaches it to the nearest node', async () => {
    const canvas = await createCanvasHarness();
    const start = canvas.getPoint('B1', 0, 80);
    canvas.setTool({ kind: 'highlighter' });
    canvas.performGesture(start, canvas.getPoint('B1', 10, 80));
    canvas.setTool({ kind: 'select' });

    canvas.performGesture(start);
    canvas.performGesture(start, canvas.getPoint('C1', 0, 60));

    expect(canvas.getScene().decorations[0].node.id).toBe(canvas.getId('C1'));
  });

  it('adds a relation for a drag from one node to another', async () => {
    const canvas = await createCanvasHarness();
    canvas.setTool({ kind: 'relation', fromNodeId: null });

    canvas.performGesture(canvas.getPoint('A1'), canvas.getPoint('B1'));

    expect(canvas.getTree().relations).toMatchObject([
      { fromNodeId: canvas.getId('A1'), toNodeId: canvas.getId('B1') },
    ]);
  });
});
