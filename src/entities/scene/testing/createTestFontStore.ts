import { createTestFontService } from '@shared/services/fonts/testing/createTestFontService';
import { createFakeNetwork } from '@shared/services/network/testing/createFakeNetwork';

import { createFontStore } from '../model/createFontStore';

/** Needs `setUpSkia`. */
export function createTestFontStore(
  fonts = createTestFontService(),
  network = createFakeNetwork(),
) {
  return createFontStore({ fonts, network });
}
