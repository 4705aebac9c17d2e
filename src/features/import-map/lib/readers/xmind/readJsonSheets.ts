import * as z from 'zod';

import { parseJson, validateJson } from '@shared/lib/file-content/parseJson';
import { parseHtml } from '@shared/lib/outline/html/parseHtml';
import { readRichText } from '@shared/lib/outline/html/richText';
import {
  createNodeCounter,
  createSourceNode,
  type NodeCounter,
} from '@shared/lib/outline/sourceNodes';

import { createListSchema, textSchema } from '../jsonSchemas';
import type { XmindSheet, XmindTopic } from './types';

const contentSchema = z.object({ content: textSchema });

// Not recursive, so that the depth is checked before each descent.
const topicSchema = z.object({
  id: textSchema,
  title: textSchema,
  href: textSchema,
  branch: textSchema,
  notes: z
    .object({
      plain: contentSchema.nullish(),
      realHTML: contentSchema.nullish(),
    })
    .nullish(),
  comments: createListSchema(contentSchema).nullish(),
  boundaries: createListSchema(
    z.object({ title: textSchema, range: textSchema }),
  ).nullish(),
  labels: createListSchema(textSchema).nullish(),
  image: z.object({ src: textSchema }).nullish(),
  markers: createListSchema(z.object({ markerId: textSchema })).nullish(),
  style: z
    .object({ properties: z.looseObject({}).nullish() })
    .nullish()
    .catch(null),
  numbering: z.object({ numberFormat: textSchema }).nullish().catch(null),
  extensions: z.array(z.unknown()).nullish(),
  children: z.record(z.string(), z.array(z.unknown())).nullish(),
});

const formulaSchema = z.object({
  provider: z.literal('org.xmind.ui.mathJax'),
  content: contentSchema,
});

const taskSchema = z.object({
  provider: z.literal('org.xmind.ui.task'),
  content: z.object({ status: z.string() }),
});

const sheetsSchema = createListSchema(
  z.object({
    title: textSchema,
    rootTopic: z.looseObject({}),
    relationships: z
      .array(
        z.object({ end1Id: textSchema, end2Id: textSchema, title: textSchema }),
      )
      .nullish(),
  }),
);

function readTopic(
  value: unknown,
  depth: number,
  countNode: NodeCounter,
): XmindTopic {
  countNode(depth);
  const topic = validateJson(topicSchema, value);
  return {
    id: topic.id,
    title: topic.title,
    href: topic.href,
    isFolded: topic.branch === 'folded',
    notes: [
      topic.notes?.plain?.content ||
        readRichText(
          parseHtml(topic.notes?.realHTML?.content ?? ''),
          createSourceNode(),
        ),
      ...(topic.comments ?? []).map(comment => comment.content),
      ...(topic.boundaries ?? []).map(boundary => boundary.title),
      ...(topic.extensions ?? []).flatMap(
        extension =>
          formulaSchema.safeParse(extension).data?.content.content ?? [],
      ),
    ],
    labels: topic.labels ?? [],
    imageUri: topic.image?.src,
    markerIds: [
      ...(topic.markers ?? []).map(marker => marker.markerId),
      ...(topic.extensions ?? [])
        .flatMap(extension => taskSchema.safeParse(extension).data ?? [])
        .map(task => `task-${task.content.status}`),
    ],
    style: Object.fromEntries(
      Object.entries(topic.style?.properties ?? {}).map(([name, value]) => [
        name.replace(/^\w+:/, ''),
        textSchema.safeParse(value).data,
      ]),
    ),
    boundaryRanges: (topic.boundaries ?? []).map(boundary => boundary.range),
    numberFormat: topic.numbering?.numberFormat,
    childGroups: Object.entries(topic.children ?? {}).map(([type, topics]) => ({
      type,
      topics: topics.map(child => readTopic(child, depth + 1, countNode)),
    })),
  };
}

/** Reads content.json, which Xmind writes since 2018. */
export function readJsonSheets(text: string): XmindSheet[] {
  return validateJson(sheetsSchema, parseJson(text)).map(sheet => ({
    title: sheet.title,
    rootTopic: readTopic(sheet.rootTopic, 0, createNodeCounter()),
    relations: (sheet.relationships ?? []).map(({ end1Id, end2Id, title }) => ({
      fromKey: end1Id,
      toKey: end2Id,
      label: title,
    })),
  }));
}
