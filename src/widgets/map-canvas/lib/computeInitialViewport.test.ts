import { setMapStyle } from '@entities/map/model/commands/mapCommands';
import {
  containsRect,
  inflateRect,
  rectsIntersect,
} from '@entities/scene/lib/geometry/rects';
import { listEnlargedLabels } from '@entities/scene/lib/layout/queries/listEnlargedLabels';

import { createEditorHarness } from '../testing/createEditorHarness';
import { computeInitialViewport } from './computeInitialViewport';
import { computeFitViewport, convertToMapRect } from './viewportMath';

const PHONE_AREA = { x: 10, y: 76, width: 370, height: 630 };

describe('computeInitialViewport', () => {
  it('uses storedViewport only while it shows a node', async () => {
    const scene = (await createEditorHarness('R(A B)')).getScene();
    const storedViewport = { x: 50, y: 200, zoom: 2 };

    expect(computeInitialViewport(scene, PHONE_AREA, storedViewport)).toBe(
      storedViewport,
    );
    expect(
      computeInitialViewport(scene, PHONE_AREA, { ...storedViewport, y: 5000 }),
    ).toEqual(computeFitViewport(scene, PHONE_AREA));
  });

  it.each(['balanced', 'right', 'left'])(
    'shows the root and every major branch of a wide %s map at a legible zoom',
    async layout => {
      const editor = await createEditorHarness(
        'Microbiology(Cell(Wall(Peptidoglycan(Polysaccharide(Glucosamine)))) Virus)',
      );
      editor.runCommand(setMapStyle({ layout }));
      const scene = editor.getScene();

      const viewport = computeInitialViewport(scene, PHONE_AREA);

      const visibleRect = convertToMapRect(viewport, PHONE_AREA);
      expect(viewport.zoom).toBeGreaterThan(0.45);
      expect(
        [scene.root, ...scene.root.children].map(node =>
          containsRect(visibleRect, node),
        ),
      ).toEqual([true, true, true]);
    },
  );

  it('keeps enlarged major labels in view', async () => {
    const editor = await createEditorHarness(
      'Review(今週の会議で決めたこと(A(A1)) 次回までに調べておく点(B(B1)))',
    );
    editor.runCommand(setMapStyle({ branchStyle: 'marker' }));
    const scene = editor.getScene();

    const viewport = computeInitialViewport(scene, PHONE_AREA);

    const visibleRect = convertToMapRect(viewport, inflateRect(PHONE_AREA, 1));
    expect(
      listEnlargedLabels(scene, viewport.zoom)
        .filter(({ node }) => node !== scene.root)
        .map(({ rect }) => containsRect(visibleRect, rect)),
    ).toEqual([true, true]);
  });

  it('shows the root and adjacent branches when the major branches do not fit', async () => {
    const branches = Array.from(
      { length: 199 },
      (_, index) => `B${index}(C${index})`,
    );
    const editor = await createEditorHarness(
      `Microbiology(${branches.join(' ')})`,
    );
    const scene = editor.getScene();

    const viewport = computeInitialViewport(scene, PHONE_AREA);

    const visibleRect = convertToMapRect(viewport, PHONE_AREA);
    expect(viewport.zoom).toBe(0.7);
    expect(rectsIntersect(visibleRect, scene.root)).toBe(true);
    expect(
      containsRect(visibleRect, scene.nodesById.get(editor.getId('C100'))),
    ).toBe(true);
  });
});
