import { createTestTree } from '@entities/scene/testing/createTestTree';

/** A PNG file of one red pixel. */
export const IMAGE_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVQI12P4z8AAAAMBAQAY3Y2wAAAAAElFTkSuQmCC';

export const imageStore = {
  readImage: async imageId => (imageId === 'photo' ? IMAGE_URI : null),
};

/** A map with every kind of node content, a missing image, a note and two relations. */
export function createSampleTree(style = {}) {
  const imageSize = { imageWidth: 120, imageHeight: 80 };
  return createTestTree({
    title: 'Biology',
    branchStyle: 'marker',
    createdAt: '2027-01-01T00:00:00.000Z',
    rev: 1,
    ...style,
    nodes: [
      { text: 'Biology' },
      {
        text: 'Cells',
        parentId: 'n0',
        side: 'L',
        markerColor: 'gray',
        details: 'Unit of <b>life</b>\n\nR&D &amp; more',
        hasNumberedChildren: true,
      },
      { text: 'Nucleus', parentId: 'n1', collapsed: true, taskState: 'done' },
      { text: '細胞核 𠮷 🧬', parentId: 'n2', imageId: 'absent', ...imageSize },
      {
        text: 'Wall',
        parentId: 'n1',
        taskState: 'open',
        hasBoundary: true,
        textStyles: ['bold'],
        linkUrl: 'https://example.org/a_(b)?c=1&d=2',
      },
      {
        text: 'Plants',
        parentId: 'n0',
        side: 'R',
        markerColor: 'green',
        imageId: 'photo',
        ...imageSize,
      },
    ],
    decorations: [
      {
        kind: 'note',
        nodeId: 'n5',
        text: 'Water them',
        color: 'yellow',
        dx: 0,
        dy: 120,
      },
    ],
    relations: [
      { fromNodeId: 'n4', toNodeId: 'n5', label: 'only in' },
      { fromNodeId: 'n3', toNodeId: 'n4' },
    ],
  });
}
