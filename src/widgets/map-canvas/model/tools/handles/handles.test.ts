import { addsPlusContent } from '@abstract/records/plusContent';
import { selectionActions } from '@entities/editor/model/selectionSlice';
import { addRelation } from '@entities/map/model/commands/relationCommands';
import { undoEdit } from '@entities/map/model/history/historyThunks';
import { addVector, getDistance } from '@entities/scene/lib/geometry/points';
import {
  getDistanceToRect,
  getRectCenter,
  rectsIntersect,
} from '@entities/scene/lib/geometry/rects';
import { pickSticker } from '@features/decorate-node/model/stickerThunks';
import { ACTION_TABLE } from '@screens/config/editor-actions/actionTable';

import { listHandles } from '../../../lib/listHandles';
import { createCanvasHarness } from '../../../testing/createCanvasHarness';
import { selectHandleOwner } from './findHandleAt';

const STICKER_POSITION = { x: 0, y: 500 };

afterEach(() => jest.useRealTimers());

/** Returns a canvas on which a new sticker or relation is selected. */
async function createHandleHarness(kind) {
  const canvas = await createCanvasHarness();
  if (kind === 'sticker') {
    canvas.dispatch(pickSticker('star'));
    canvas.performGesture(STICKER_POSITION);
    canvas.setTool({ kind: 'select' });
  } else {
    const [fromNodeId, toNodeId] = ['A1', 'A3'].map(canvas.getId);
    canvas.runCommand(
      addRelation({ id: 'r', fromNodeId, toNodeId, label: 'then' }),
    );
    canvas.dispatch(selectionActions.setElement({ kind, id: 'r' }));
  }
  const owner = selectHandleOwner(canvas.getState());
  const listOwnHandles = (zoom = 1) =>
    listHandles(canvas.getScene(), owner, { x: 0, y: 0, zoom });
  return {
    ...canvas,
    listOwnHandles,
    getRecord: () => canvas.getRecords()[owner.id],
    getHandlePoint: handleKind =>
      getRectCenter(
        listOwnHandles().find(handle => handle.kind === handleKind).rect,
      ),
    runAction: id => canvas.dispatch(ACTION_TABLE[id].thunk),
  };
}

it.each([
  ['sticker', 'resize', 'scale'],
  ['sticker', 'rotate', 'rotation'],
  ['relation', 'bend', 'controlOffsetX'],
  ['relation', 'from', 'fromNodeId'],
  ['relation', 'to', 'toNodeId'],
])(
  'previews the %s handle %s, cancels it on Escape, and changes %s in one undo step',
  async (kind, handleKind, field) => {
    const canvas = await createHandleHarness(kind);
    const document = canvas.getDocument();
    const { elements } = canvas.getState().selection;
    const initialValue = canvas.getRecord()[field];
    const points = [
      canvas.getHandlePoint(handleKind),
      canvas.getPoint('C1'),
      canvas.getPoint('B1'),
    ];

    canvas.holdPointer(...points);
    expect(canvas.setPreviewTree.mock.lastCall[0]).not.toBeNull();
    canvas.pressKey('Escape');
    canvas.releasePointer();
    expect(canvas.setPreviewTree.mock.lastCall[0]).toBeNull();
    expect(canvas.getDocument()).toBe(document);

    canvas.dispatch(selectionActions.setElements(elements));
    canvas.performGesture(...points);
    expect(canvas.getRecord()[field]).not.toBe(initialValue);
    canvas.dispatch(undoEdit());
    expect(canvas.getRecord()[field]).toBe(initialValue);
    expect(canvas.getRecord().deletedAt).toBeNull();
  },
);

it.each(['sticker', 'relation'])(
  'keeps the targets of a %s 44 px wide and apart at any zoom',
  async kind => {
    const canvas = await createHandleHarness(kind);

    for (const zoom of [0.05, 0.25, 1, 4]) {
      const rects = canvas.listOwnHandles(zoom).map(({ rect }) => rect);
      for (const rect of rects) {
        expect(
          rects.filter(other => rectsIntersect(rect, other)),
        ).toMatchObject([{ width: 44, height: 44 }]);
      }
    }
  },
);

describe('a sticker', () => {
  it('is stamped by every tap, until a tap selects one', async () => {
    const canvas = await createCanvasHarness();
    canvas.dispatch(pickSticker('star'));

    [0, 100, 200, 100].forEach(x => canvas.performGesture({ x, y: 500 }));

    expect(canvas.getScene().decorations).toHaveLength(3);
    expect(canvas.getState().editor.tool.kind).toBe('select');
  });

  it('keeps the size and rotation from the keyboard when it is changed and duplicated', async () => {
    const canvas = await createHandleHarness('sticker');

    ['ArrowUp', 'ArrowLeft'].forEach(key =>
      canvas.pressKey(key, { altKey: true, shiftKey: true }),
    );
    canvas.runAction('changeSticker');
    canvas.dispatch(pickSticker('heart'));
    canvas.pressKey('d', { ctrlKey: true });

    expect(
      canvas
        .getScene()
        .decorations.map(({ record, bounds }) => [
          record.stickerId,
          record.rotation,
          bounds.width,
        ]),
    ).toEqual(Array(2).fill(['heart', 345, 70]));
  });

  it.each([
    [{ stickerId: 'crown' }, true],
    [{ stickerId: 'star' }, false],
    [{ scale: 2 }, false],
  ])(
    'from the Plus pack needs Plus for the change %j: %s',
    (patch, isGated) => {
      const before = { kind: 'sticker', stickerId: 'cat' };

      expect(
        addsPlusContent({
          collection: 'decorations',
          before,
          after: { ...before, ...patch },
        }),
      ).toBe(isGated);
    },
  );
});

describe('a relation', () => {
  it('passes through its dragged handle with its label, also in a copy', async () => {
    const canvas = await createHandleHarness('relation');
    const target = canvas.getPoint('A2', 1500, -80);

    canvas.performGesture(canvas.getHandlePoint('bend'), target);

    const [{ getRoute, maxBounds }] = canvas.getScene().relations;
    expect(getDistance(canvas.getHandlePoint('bend'), target)).toBeLessThan(1);
    expect(getDistanceToRect(target, getRoute().labelBounds)).toBeLessThan(25);
    expect(getDistanceToRect(target, maxBounds)).toBe(0);
    canvas.selectNode('A');
    canvas.pressKey('d', { ctrlKey: true });
    expect(
      canvas.getTree().relations.map(({ controlOffsetX }) => controlOffsetX),
    ).toEqual(Array(2).fill(expect.closeTo(1500, -2)));
  });

  it('is bent, flipped and reset by commands', async () => {
    const canvas = await createHandleHarness('relation');
    canvas.performGesture(
      canvas.getHandlePoint('bend'),
      addVector(canvas.getHandlePoint('bend'), { x: 200, y: 0 }),
    );
    const { controlOffsetX } = canvas.getRecord();

    ['increaseBend', 'increaseBend', 'decreaseBend', 'flipBend'].forEach(
      canvas.runAction,
    );
    expect(canvas.getRecord().controlOffsetX).toBeCloseTo(
      -controlOffsetX - 32,
      -1,
    );
    canvas.runAction('resetBend');

    expect(canvas.getRecord()).not.toHaveProperty('controlOffsetX');
  });

  it.each(['A1', 'A'])(
    'refuses %s as its end, by handle and by command',
    async text => {
      const canvas = await createHandleHarness('relation');
      const document = canvas.getDocument();

      canvas.performGesture(canvas.getHandlePoint('to'), canvas.getPoint(text));
      canvas.runAction('moveRelationEnd');
      canvas.performGesture(canvas.getPoint(text));
      expect(canvas.getDocument()).toBe(document);

      canvas.selectNode('B');
      canvas.pressKey('Enter');
      expect(canvas.getRecord()).toMatchObject({
        toNodeId: canvas.getId('B'),
        label: 'then',
      });
      canvas.performGesture(
        canvas.getHandlePoint('from'),
        canvas.getPoint('B1'),
      );
      expect(canvas.getRecord().fromNodeId).toBe(canvas.getId('A1'));
    },
  );
});
