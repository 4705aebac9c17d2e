import { selectSelection } from '@entities/editor/model/selectionSelectors';
import { addDecoration } from '@entities/map/model/commands/decorationCommands';
import { undoEdit } from '@entities/map/model/history/historyThunks';
import { addVector, subtractPoints } from '@entities/scene/lib/geometry/points';
import { getRectCenter } from '@entities/scene/lib/geometry/rects';
import { getLabelRect } from '@entities/scene/lib/layout/nodeGeometry';
import { captureSelection } from '@features/copy-node/model/copyThunks';
import { pasteContent } from '@features/copy-node/model/pasteContent';
import { restyleSelectedStrokes } from '@features/decorate-node/model/drawingStyleThunks';

import { createCanvasHarness } from '../../../testing/createCanvasHarness';

const LONG_PAUSE_MS = 10_000;

afterEach(() => jest.useRealTimers());

async function createDrawingHarness() {
  const canvas = await createCanvasHarness();
  const performLater = (kind, points, pauseMs = LONG_PAUSE_MS) => {
    jest.advanceTimersByTime(pauseMs);
    canvas.setTool({ kind });
    canvas.performGesture(...points);
    canvas.setTool({ kind: 'select' });
  };
  const listRecords = () =>
    canvas.getTree().decorations.map(({ record }) => record);
  const drawLine = (x, y, pauseMs) =>
    performLater(
      'pen',
      [
        { x, y },
        { x, y: y + 40 },
      ],
      pauseMs,
    );
  return {
    ...canvas,
    performLater,
    listRecords,
    drawLine,
    drawWord: () => [0, 20, 40].forEach(x => drawLine(x, 500)),
    getLabel: text =>
      getLabelRect(canvas.getScene().nodesById.get(canvas.getId(text))),
    countDistinct: field =>
      new Set(listRecords().map(record => record[field])).size,
    listOffsets() {
      const positions = canvas
        .getScene()
        .decorations.map(({ position }) => position);
      return positions.flatMap(position =>
        Object.values(subtractPoints(position, positions[0])),
      );
    },
  };
}

const expectCloseValues = (values, expectedValues) =>
  expect(values).toEqual(expectedValues.map(value => expect.closeTo(value, 0)));

describe('grouping', () => {
  it.each([
    [20, LONG_PAUSE_MS, 1],
    [150, 400, 1],
    [150, LONG_PAUSE_MS, 2],
    [600, 400, 2],
  ])(
    'makes strokes %d px and %d ms apart %d drawings',
    async (gap, pauseMs, expectedCount) => {
      const canvas = await createDrawingHarness();

      canvas.drawLine(0, 500);
      canvas.drawLine(gap, 500, pauseMs);

      expect(canvas.countDistinct('groupId')).toBe(expectedCount);
    },
  );

  it('keeps a drawing between two nodes whole when the layout changes, and folds it whole', async () => {
    const canvas = await createDrawingHarness();
    const start = canvas.getPoint('A3', 120, -20);
    for (let { y } = start; y < canvas.getPoint('C1').y + 50; y += 50) {
      canvas.drawLine(start.x, y);
    }
    const expectedOffsets = canvas.listOffsets();

    [1, 2, 3, 4, 5].forEach(index => canvas.addNode('A', `N${index}`));

    expect(canvas.countDistinct('nodeId')).toBe(1);
    expectCloseValues(canvas.listOffsets(), expectedOffsets);
    canvas.selectNode('A');
    canvas.pressKey('/', { ctrlKey: true });
    expect(canvas.getScene().decorations).toEqual([]);
  });

  it('joins two ungrouped strokes of different nodes without moving them, as one undo step', async () => {
    const canvas = await createDrawingHarness();
    for (const [text, x] of [
      ['B1', -200],
      ['C1', 200],
    ]) {
      const { x: dx, y: dy } = subtractPoints(
        { x, y: 500 },
        canvas.getPoint(text),
      );
      canvas.runCommand(
        addDecoration({
          id: text,
          nodeId: canvas.getId(text),
          dx,
          dy,
          kind: 'stroke',
          strokeTool: 'pen',
          color: 'ink',
          points: [0, -9, 0, 9],
        }),
      );
    }

    canvas.performLater('pen', [
      { x: -200, y: 500 },
      { x: 200, y: 500 },
    ]);

    expect(['groupId', 'nodeId'].map(canvas.countDistinct)).toEqual([1, 1]);
    expectCloseValues(
      canvas
        .getScene()
        .decorations.map(({ position }) => position.x + position.y)
        .sort(),
      [300, 500, 700],
    );
    canvas.dispatch(undoEdit());
    expect(canvas.listRecords().map(({ groupId }) => groupId)).toEqual([
      undefined,
      undefined,
    ]);
    expect(canvas.countDistinct('nodeId')).toBe(2);
  });

  it.each([
    ['highlighter', 0.5],
    ['pen', 1],
  ])(
    'keeps consecutive %s marks with their own labels',
    async (kind, heightRatio) => {
      const canvas = await createDrawingHarness();
      const texts = ['A1', 'A2', 'A3'];

      for (const text of texts) {
        const { x, y, width, height } = canvas.getLabel(text);
        const start = { x: x - 4, y: y + height * heightRatio };
        canvas.performLater(kind, [start, { ...start, x: x + width + 4 }], 200);
        canvas.drawLine(x + width + 22, y, 200);
      }

      expect(
        canvas
          .listRecords()
          .filter((_record, index) => index % 2 === 0)
          .map(({ nodeId }) => nodeId),
      ).toEqual(texts.map(canvas.getId));
      expect(canvas.countDistinct('groupId')).toBe(4);
    },
  );
});

describe('a selected drawing', () => {
  async function selectWord() {
    const canvas = await createDrawingHarness();
    canvas.drawWord();
    canvas.performLater('select', [{ x: 40, y: 520 }]);
    return canvas;
  }

  it('moves to another node whole, in its drawing order', async () => {
    const canvas = await selectWord();
    const expectedOffsets = canvas.listOffsets();

    canvas.performLater('select', [
      { x: 20, y: 520 },
      canvas.getPoint('A1', 90, -40),
    ]);
    canvas.pressKey('ArrowUp');

    expect(canvas.listRecords().map(({ nodeId }) => nodeId)).toEqual(
      Array(3).fill(canvas.getId('A1')),
    );
    expectCloseValues(canvas.listOffsets(), expectedOffsets);
  });

  it('is copied as a new drawing by duplicate, by paste and with its node', async () => {
    const canvas = await selectWord();
    const [{ nodeId }] = canvas.listRecords();

    canvas.pressKey('d', { ctrlKey: true });
    expect(selectSelection(canvas.getState()).elements).toHaveLength(1);
    await canvas.dispatch(
      pasteContent(
        { nodeId: canvas.getId('A1') },
        canvas.dispatch(captureSelection('copy')),
      ),
    );
    canvas.selectNode(canvas.getDocument().nodes.get(nodeId).text);
    canvas.pressKey('d', { ctrlKey: true });

    expect(canvas.listRecords()).toHaveLength(15);
    expect(canvas.countDistinct('groupId')).toBe(5);
  });

  it('is recoloured and deleted whole, and erased by the stroke', async () => {
    const canvas = await selectWord();

    canvas.dispatch(restyleSelectedStrokes('pen', { color: 'red' }));
    canvas.pressKey('Delete');
    expect(canvas.listRecords()).toEqual([]);
    canvas.dispatch(undoEdit());
    canvas.performLater('eraser', [{ x: 0, y: 520 }]);

    expect(canvas.listRecords().map(({ color }) => color)).toEqual([
      'red',
      'red',
    ]);
  });
});

describe('a highlight over a label', () => {
  async function highlightLabel() {
    const canvas = await createDrawingHarness();
    const point = getRectCenter(canvas.getLabel('A2'));
    canvas.performLater(
      'highlighter',
      [-12, 12].map(x => addVector(point, { x, y: 0 })),
    );
    const tapLabel = pauseMs => {
      canvas.performLater('select', [point], pauseMs);
      return selectSelection(canvas.getState()).primaryElement.kind;
    };
    return { canvas, point, tapLabel };
  }

  it('is selected by every second tap, and is then dragged instead of the node', async () => {
    const { canvas, point, tapLabel } = await highlightLabel();

    expect([tapLabel(), tapLabel(), tapLabel(), tapLabel()]).toEqual([
      'node',
      'decoration',
      'node',
      'decoration',
    ]);
    const expectedNotation = canvas.getNotation();
    canvas.performLater('select', [
      point,
      getRectCenter(canvas.getLabel('C1')),
    ]);

    expect(canvas.listRecords()[0].nodeId).toBe(canvas.getId('C1'));
    expect(canvas.getNotation()).toBe(expectedNotation);
  });

  it('lets a double tap edit the selected node', async () => {
    const { canvas, point, tapLabel } = await highlightLabel();
    canvas.selectNode('A2');

    tapLabel();
    canvas.performGesture(point);

    expect(canvas.getState().editor.textEdit.element.id).toBe(
      canvas.getId('A2'),
    );
  });
});
