/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import '../testing/setUpSkia';

import { createTestFontStore } from '../testing/createTestFontStore';
import { createTestTree, listFanNodes } from '../testing/createTestTree';
import { decodeImage } from '../testing/decodeImage';
import { createThumbnail } from './createThumbnail';

it.each([
  ['card', 0, 'marker', { width: 648, height: 420 }],
  ['card', 2000, 'pen', { width: 648, height: 420 }],
  ['wide', 30, 'marker', { width: 1280, height: 390 }],
])(
  'draws a %s thumbnail of %d major branches in style %s',
  async (kind, leafCount, branchStyle, expectedSize) => {
    const uri = await createThumbnail(
      createTestTree({ nodes: listFanNodes(leafCount), branchStyle }),
      kind,
      createTestFontStore(),
    );
    const { colors, ...imageSize } = decodeImage(
      Buffer.from(uri.split(',')[1], 'base64'),
    );

    expect(imageSize).toEqual(expectedSize);
    expect(colors.some(color => color < '80')).toBe(true);
  },
);
