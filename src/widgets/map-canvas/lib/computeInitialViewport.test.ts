import { setMapStyle } from '@entities/map/model/commands/mapCommands';
import {
  containsRect,
  rectsIntersect,
} from '@entities/scene/lib/geometry/rects';

import { createEditorHarness } from '../testing/createEditorHarness';
import { computeInitialViewport } from './computeInitialViewport';
import { computeFitViewport, convertToMapRect } from './viewportMath';

jest.mock('@entities/scene/model/fontStore', () =>
  jest.requireActual('../testing/estimatedFontStore'),
);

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
    'shows the root and first subtree of a wide %s map at a legible zoom',
    async layout => {
      const editor = await createEditorHarness(
        'Microbiology(Cell(Wall(Peptidoglycan(Polysaccharide(Glucosamine)))) Virus)',
      );
      editor.runCommand(setMapStyle({ layout }));
      const scene = editor.getScene();

      const viewport = computeInitialViewport(scene, PHONE_AREA);

      const visibleRect = convertToMapRect(viewport, PHONE_AREA);
      expect(viewport.zoom).toBe(0.7);
      expect(rectsIntersect(visibleRect, scene.root)).toBe(true);
      expect(
        containsRect(visibleRect, scene.nodesById.get(editor.getId('Wall'))),
      ).toBe(true);
    },
  );
});
