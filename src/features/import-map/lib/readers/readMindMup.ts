import * as z from 'zod';

import type { OutlineRelation } from '@abstract/records/outline';
import { validateJson } from '@shared/lib/file-content/parseJson';
import { selectSourceColor } from '@shared/lib/outline/convert/findMarkerColor';
import { parseHtml } from '@shared/lib/outline/html/parseHtml';
import { readRichText } from '@shared/lib/outline/html/richText';
import {
  createNodeCounter,
  createSourceNode,
} from '@shared/lib/outline/sourceNodes';
import type { SourceNode, SourceOutline } from '@shared/lib/outline/types';

import { createListSchema, textSchema } from './jsonSchemas';
import { createSingleRootDocument, formatFields } from './sourceFields';

/** From this version on, the top-level idea only contains the roots. */
const MULTIPLE_ROOTS_VERSION = 3;

const attributesSchema = z.object({
  collapsed: z.unknown().optional(),
  note: z.object({ text: textSchema }).nullish(),
  attachment: z.object({ content: textSchema }).nullish(),
  icon: z.object({ url: textSchema }).nullish(),
  stickers: createListSchema(textSchema).nullish(),
  progress: textSchema,
  measurements: z.record(z.string(), textSchema).nullish(),
  parentConnector: z.object({ label: textSchema, color: textSchema }).nullish(),
  style: z
    .object({ background: textSchema, backgroundColor: textSchema })
    .nullish(),
});

// Not recursive, so that the size is checked before each descent.
const ideaSchema = z.object({
  id: textSchema,
  title: textSchema,
  formatVersion: textSchema,
  attr: attributesSchema.nullish(),
  /** The keys are ranks. A negative rank is on the left of the root. */
  ideas: z.record(z.string(), z.unknown()).nullish(),
  links: createListSchema(
    z.object({
      ideaIdFrom: textSchema,
      ideaIdTo: textSchema,
      attr: z
        .object({ style: z.object({ label: textSchema }).nullish() })
        .nullish(),
    }),
  ).nullish(),
});

function readIdeaContent({
  id,
  title,
  attr,
}: z.output<typeof ideaSchema>): SourceNode {
  const measurements = attr?.measurements ?? {};
  const node = createSourceNode(title, {
    key: id,
    collapsed: Boolean(attr?.collapsed),
    images: attr?.icon ? [{ uri: attr.icon.url }] : [],
    icons: attr?.stickers ?? [],
    color: selectSourceColor(
      attr?.style?.backgroundColor,
      attr?.style?.background,
      attr?.parentConnector?.color,
    ),
    omissions: attr?.attachment && !attr.attachment.content ? ['fileLink'] : [],
  });
  if (attr?.progress) {
    node.taskState = /^(?:passing|done|completed?)$/.test(attr.progress)
      ? 'done'
      : 'open';
  }
  node.notes = [
    attr?.note?.text ?? '',
    attr?.attachment
      ? readRichText(parseHtml(attr.attachment.content), node)
      : '',
    attr?.parentConnector?.label ?? '',
    formatFields(measurements, Object.keys(measurements)),
  ];
  return node;
}

/** Reads a MindMup `.mup` file. */
export function readMindMup(json: unknown): SourceOutline {
  const relations: OutlineRelation[] = [];
  const countNode = createNodeCounter();
  const readIdea = (value: unknown, depth: number): SourceNode => {
    countNode(depth);
    const idea = validateJson(ideaSchema, value);
    for (const { ideaIdFrom, ideaIdTo, attr } of idea.links ?? []) {
      relations.push({
        fromKey: ideaIdFrom,
        toKey: ideaIdTo,
        label: attr?.style?.label,
      });
    }
    const children = Object.entries(idea.ideas ?? {})
      .map(([key, child]) => ({ rank: Number(key), child }))
      .sort(
        (first, second) =>
          Number(first.rank < 0) - Number(second.rank < 0) ||
          Math.abs(first.rank) - Math.abs(second.rank),
      )
      .map(({ rank, child }): SourceNode => ({
        ...readIdea(child, depth + 1),
        side: rank < 0 ? 'L' : 'R',
      }));
    return { ...readIdeaContent(idea), children };
  };

  const { formatVersion, id } = validateJson(ideaSchema, json);
  const roots =
    Number(formatVersion) >= MULTIPLE_ROOTS_VERSION && id === 'root'
      ? readIdea(json, -1).children
      : [readIdea(json, 0)];
  return { document: createSingleRootDocument(roots), relations };
}
