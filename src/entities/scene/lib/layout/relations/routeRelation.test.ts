import { getMinCurvatureRadius, routeRelation } from './routeRelation';

const createLeaf = (x, y) => ({
  x,
  y,
  width: 90,
  height: 28,
  direction: 'right',
  parent: {},
  children: [],
  treeNode: { record: {}, children: [] },
});

it('joins nearby nodes without a sharp bend', () => {
  for (let x = -120; x <= 120; x += 10) {
    for (let y = 45; y <= 150; y += 15) {
      const curve = routeRelation(createLeaf(0, 0), createLeaf(x, y), () => 0);
      expect(getMinCurvatureRadius(curve)).toBeGreaterThan(15);
    }
  }
});
