import * as z from 'zod';

import { parseJson, validateJson } from '../../file-content/parseJson';
import { assertSourceSize, createSourceNode } from '../sourceNodes';
import { readInlineHtml } from '../xml/inlineHtml';
import type { XmindSheet, XmindTopic } from './types';

const textSchema = z
  .union([z.string(), z.number()])
  .nullish()
  .transform(value => String(value ?? '').trim());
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
  comments: z.array(contentSchema).nullish(),
  boundaries: z.array(z.object({ title: textSchema })).nullish(),
  labels: z.array(textSchema).nullish(),
  image: z.unknown().optional(),
  markers: z.array(z.unknown()).nullish(),
  extensions: z.array(z.unknown()).nullish(),
  children: z.record(z.string(), z.array(z.unknown())).nullish(),
});

const formulaSchema = z.object({
  provider: z.literal('org.xmind.ui.mathJax'),
  content: contentSchema,
});

const sheetsSchema = z.array(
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

function readTopic(value: unknown, depth: number): XmindTopic {
  assertSourceSize({ depth });
  const topic = validateJson(topicSchema, value);
  return {
    id: topic.id,
    title: topic.title,
    href: topic.href,
    isFolded: topic.branch === 'folded',
    notes: [
      topic.notes?.plain?.content ||
        readInlineHtml(
          topic.notes?.realHTML?.content ?? '',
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
    hasImage: Boolean(topic.image),
    markerCount: topic.markers?.length ?? 0,
    childGroups: Object.entries(topic.children ?? {}).map(([type, topics]) => ({
      type,
      topics: topics.map(child => readTopic(child, depth + 1)),
    })),
  };
}

/** Reads content.json, which Xmind writes since 2018. */
export function readJsonSheets(text: string): XmindSheet[] {
  return validateJson(sheetsSchema, parseJson(text)).map(sheet => ({
    title: sheet.title,
    rootTopic: readTopic(sheet.rootTopic, 0),
    relations: (sheet.relationships ?? []).map(({ end1Id, end2Id, title }) => ({
      fromKey: end1Id,
      toKey: end2Id,
      label: title,
    })),
  }));
}
