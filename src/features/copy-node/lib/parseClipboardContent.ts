import * as z from 'zod';

import { FIELDS_BY_KIND } from '@abstract/records/fields/fieldTables';
import type { OutlineNode } from '@abstract/records/outline';
import { createCopiedShape } from '@abstract/records/schemas';
import type { CopiedOutline } from '@entities/map/lib/extractOutline';
import { parseJson, validateJson } from '@shared/lib/file-content/parseJson';
import { parseTextOutline } from '@shared/lib/outline/parseTextOutline';
import type { ClipboardContent } from '@shared/services/clipboard/types';

const nodeShape = createCopiedShape(FIELDS_BY_KIND.node);

const decorationsSchema = z.array(
  z.discriminatedUnion('kind', [
    z.object(createCopiedShape(FIELDS_BY_KIND.note)),
    z.object(createCopiedShape(FIELDS_BY_KIND.sticker)),
    z.object(createCopiedShape(FIELDS_BY_KIND.stroke)),
  ]),
);

const outlineNodeSchema: z.ZodType<OutlineNode> = z.object({
  ...nodeShape,
  key: z.string(),
  markerColor: nodeShape.markerColor.optional(),
  decorations: decorationsSchema,
  children: z.array(z.lazy(() => outlineNodeSchema)),
});

const outlineSchema = z.object({
  nodes: z.array(outlineNodeSchema),
  decorations: decorationsSchema.optional(),
  relations: z.array(
    z.object({
      fromKey: z.string(),
      toKey: z.string(),
      ...createCopiedShape(FIELDS_BY_KIND.relation),
    }),
  ),
});

/** Throws `ParseError`. `appData` is validated because any page can write it. */
export function parseClipboardContent({
  text,
  appData,
}: ClipboardContent): CopiedOutline {
  return appData
    ? validateJson(outlineSchema, parseJson(appData))
    : parseTextOutline(text);
}
