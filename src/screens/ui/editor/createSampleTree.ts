import type { MapTree } from '@abstract/records/tree';
import { getTree } from '@entities/map/lib/buildTree';
import { createDocument } from '@entities/map/model/commands/createDocument';
import { createExampleContent } from '@features/manage-map/lib/createExampleContent';
import { createId } from '@shared/lib/createId';
import { getDefaultMapFont } from '@shared/lib/i18n/getDefaultMapFont';
import { i18n } from '@shared/lib/i18n/i18n';

/** Returns the example map without storing it. */
export function createSampleTree(): MapTree {
  const content = createExampleContent(i18n.getFixedT(null, 'library'), {
    hasPointer: true,
    isWide: true,
  });
  return getTree(
    createDocument(
      { time: 0, deviceId: createId(), createId },
      { ...content, style: { font: getDefaultMapFont() } },
    ),
  );
}
