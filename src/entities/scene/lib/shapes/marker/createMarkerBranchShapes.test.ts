/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import '../../../testing/setUpSkia';

import { getMarkerPalette } from '@shared/lib/getMarkerPalette';

import { preparePage } from '../../../model/preparePage';
import { createTestFontStore } from '../../../testing/createTestFontStore';
import { createTestTree, listFanNodes } from '../../../testing/createTestTree';
import { decodeImage } from '../../../testing/decodeImage';
import { getConnector } from '../../layout/connectors';
import { getOutputPort } from '../../layout/nodeGeometry';
import { renderSmallImage } from '../../renderers/page/renderSmallImage';
import { sampleBranch } from './sampleBranch';

const options = { fontStore: createTestFontStore(), isTransparent: true };
const createPage = fields =>
  preparePage(createTestTree({ branchStyle: 'marker', ...fields }), options);

it('tapers without a step from the root to the tip of a leaf', async () => {
  const nodes = Array.from({ length: 6 }, (_, index) => ({
    text: 'Topic',
    parentId: index ? `n${index - 1}` : null,
  }));
  const { scene } = await createPage({ nodes });
  const widthsByNode = scene.nodes.slice(1).map(node =>
    sampleBranch(node, getConnector(node.parent, node), {
      seed: 1,
      strength: 0,
    })
      .flat()
      .map(({ width }) => width),
  );

  const widths = widthsByNode.flat();
  expect(widths).toEqual([...widths].sort((first, second) => second - first));
  expect(widths[0] / widths.at(-1)).toBeGreaterThan(15);
  widthsByNode
    .slice(1)
    .forEach(([startWidth], index) =>
      expect(startWidth).toBeCloseTo(widthsByNode[index].at(-1)),
    );
});

it.each(['right', 'left'])(
  'leaves neither ink nor a gap inside a join in layout %s',
  async layout => {
    const page = await createPage({ nodes: listFanNodes(5), layout });
    const { x, y } = getOutputPort(page.scene.nodesById.get('n1'));
    const region = { x: x - 12, y: y - 4, width: 24, height: 8 };
    const uri = await renderSmallImage(
      { ...page, region },
      { ...region, scale: 1 },
    );
    const { colors } = decodeImage(Buffer.from(uri.split(',')[1], 'base64'));

    const { pigment, tint } = getMarkerPalette('red', 'cream');
    const getGreen = color => parseInt(color.replace('#', '').slice(2, 4), 16);
    expect(colors).toHaveLength(24 * 8);
    expect(
      colors.filter(
        color =>
          !color.endsWith('ff') ||
          getGreen(color) < getGreen(pigment) ||
          getGreen(color) > getGreen(tint) + 1,
      ),
    ).toEqual([]);
  },
);

it.each(['WELCOME', 'Photosynthesis', 'プロジェクト', 'Internationalization'])(
  'keeps the root word %s on one line, inside its measured box',
  async text => {
    const { root, textEngine } = (await createPage({ nodes: [{ text }] }))
      .scene;
    const lines = textEngine.shapeText(text, root.style);

    expect(lines).toHaveLength(1);
    expect(lines[0].width / root.metrics.box.labelRect.width).toBeCloseTo(1, 1);
  },
);
