import * as z from 'zod';

import { validateJson } from '@shared/lib/file-content/parseJson';
import { selectSourceColor } from '@shared/lib/outline/convert/findMarkerColor';
import {
  createNodeCounter,
  createSourceNode,
} from '@shared/lib/outline/sourceNodes';
import type { SourceNode, SourceOutline } from '@shared/lib/outline/types';

import { createListSchema, textSchema } from './jsonSchemas';
import { createSingleRootDocument } from './sourceFields';

/** `progress` counts eighths from 1. */
const COMPLETE_PROGRESS = 9;

// Not recursive, so that the size is checked before each descent.
const nodeSchema = z.object({
  data: z.object({
    text: textSchema,
    note: textSchema,
    hyperlink: textSchema,
    hyperlinkTitle: textSchema,
    image: textSchema,
    imageTitle: textSchema,
    expandState: textSchema,
    priority: textSchema,
    progress: textSchema,
    resource: createListSchema(textSchema).nullish(),
    background: textSchema,
    color: textSchema,
    'font-weight': textSchema,
    'text-decoration': textSchema,
  }),
  children: z.array(z.unknown()).nullish(),
});

/** Reads the root node of a KityMinder (Baidu Naotu) `.km` file. */
export function readKityMinder(rootValue: unknown): SourceOutline {
  const countNode = createNodeCounter();
  const readNode = (value: unknown, depth: number): SourceNode => {
    countNode(depth);
    const { data, children } = validateJson(nodeSchema, value);
    const progress = Number(data.progress);
    return createSourceNode(data.text, {
      collapsed: data.expandState === 'collapse',
      notes: [
        data.note,
        data.resource?.join(', ') ?? '',
        data.hyperlinkTitle,
        data.imageTitle,
      ].filter(note => note !== data.text),
      links: data.hyperlink ? [data.hyperlink] : [],
      images: data.image ? [{ uri: data.image }] : [],
      icons: Number(data.priority) ? [`priority-${data.priority}`] : [],
      color: selectSourceColor(data.background, data.color),
      ...(progress > 0 && {
        taskState: progress === COMPLETE_PROGRESS ? 'done' : 'open',
      }),
      isBold: data['font-weight'] === 'bold',
      isStruckThrough: data['text-decoration'] === 'line-through',
      children: (children ?? []).map(child => readNode(child, depth + 1)),
    });
  };
  return { document: createSingleRootDocument([readNode(rootValue, 0)]) };
}
