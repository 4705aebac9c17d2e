import type { FontId } from '@shared/lib/fonts/typefaces';
import type { SystemFont } from '@shared/lib/fonts/types';

export type FontService = {
  readFontFile: (fontId: FontId) => Promise<ArrayBuffer>;
  /** Resolves with `null` on phones, where every font file is installed. */
  loadSystemFont: () => Promise<SystemFont | null>;
};
