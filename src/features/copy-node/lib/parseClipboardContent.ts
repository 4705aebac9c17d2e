import * as z from 'zod';

import type { Outline, OutlineNode } from '@abstract/records/outline';
import { decorationSchema, nodeSchema } from '@abstract/records/schemas';
import { parseJson, validateJson } from '@shared/lib/file-content/parseJson';
import { parseTextOutline } from '@shared/lib/outline/parseTextOutline';
import type { ClipboardContent } from '@shared/services/clipboard/types';

const outlineNodeSchema: z.ZodType<OutlineNode> = z.object({
  key: z.string(),
  text: nodeSchema.shape.text,
  markerColor: nodeSchema.shape.markerColor.optional(),
  collapsed: z.boolean(),
  decorations: z.array(decorationSchema),
  children: z.array(z.lazy(() => outlineNodeSchema)),
});

const outlineSchema = z.object({
  nodes: z.array(outlineNodeSchema),
  relations: z.array(
    z.object({
      fromKey: z.string(),
      toKey: z.string(),
      label: z.string().optional(),
    }),
  ),
});

/** Throws `ParseError`. `appData` is validated because any page can write it. */
export function parseClipboardContent({
  text,
  appData,
}: ClipboardContent): Outline {
  return appData
    ? validateJson(outlineSchema, parseJson(appData))
    : parseTextOutline(text);
}
