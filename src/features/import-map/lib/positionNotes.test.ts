import { getTree } from '@entities/map/lib/buildTree';
import { createTestDocument } from '@entities/map/testing/generateDocument';
import {
  getDistanceToRect,
  rectsIntersect,
} from '@entities/scene/lib/geometry/rects';
import { getScene } from '@entities/scene/model/getScene';

import { positionNotes } from './positionNotes';

jest.mock('@shared/lib/fonts/readFontFile', () => ({
  readFontFile: () => Promise.reject(new Error('offline')),
}));

const NOTE = {
  kind: 'note',
  text: 'Check the opening hours',
  color: 'yellow',
  dx: 0,
  dy: 0,
};

function createSubtree(depth, index = 0) {
  return {
    text: `Level ${depth} item ${index}`,
    decorations: index === 1 ? [NOTE] : [],
    children: Array.from({ length: depth < 3 ? 4 : 0 }, (_, childIndex) =>
      createSubtree(depth + 1, childIndex),
    ),
  };
}

it('keeps notes near their nodes and clear of labels and other notes', async () => {
  const document = await positionNotes(
    createTestDocument({ root: createSubtree(0) }),
  );
  const { nodes, decorations } = getScene(getTree(document));

  expect(decorations).toHaveLength(21);
  for (const { bounds, position, node } of decorations) {
    expect(nodes.some(other => rectsIntersect(other, bounds))).toBe(false);
    expect(
      decorations.filter(
        other => getDistanceToRect(position, other.bounds) < 30,
      ).length,
    ).toBe(1);
    expect(getDistanceToRect(position, node)).toBeLessThan(250);
  }
});

it('aligns each note of a dense list with its own leaf', async () => {
  const children = Array.from({ length: 30 }, () => createSubtree(3, 1));
  const document = await positionNotes(
    createTestDocument({
      root: { text: 'Root', children: [{ text: 'List', children }] },
    }),
  );
  const { decorations } = getScene(getTree(document));

  expect(decorations.map(note => note.record.dy)).toEqual(Array(30).fill(0));
  for (const { position } of decorations) {
    expect(
      decorations.filter(note => getDistanceToRect(position, note.bounds) < 30),
    ).toHaveLength(1);
  }
});
