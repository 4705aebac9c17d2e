import type { TFunction } from 'i18next';

import type { OutlineDecoration, OutlineNode } from '@abstract/records/outline';
import type { StickerId } from '@abstract/records/types';
import type library from '@assets/translations/en/library.json';
import type { DocumentContent } from '@entities/map/model/commands/createDocument';

const createInlineSticker = (stickerId: StickerId): OutlineDecoration => ({
  kind: 'sticker',
  stickerId,
  isInline: true,
  color: 'ink',
  dx: 0,
  dy: 0,
});

type ExampleOptions = {
  /** Describes the mouse and keyboard instead of touch gestures. */
  hasPointer: boolean;
  /** A narrow window gets a narrow map, so that it opens at a legible zoom. */
  isWide: boolean;
};

export function createExampleContent(
  t: TFunction<'library'>,
  { hasPointer, isWide }: ExampleOptions,
): DocumentContent {
  const createNode = (
    key: keyof typeof library.example,
    fields?: Partial<OutlineNode>,
  ): OutlineNode => ({
    key,
    text: t(`example.${key}`),
    children: [],
    ...fields,
  });
  const suffix = hasPointer ? '_pointer' : '';

  const root = createNode(isWide ? 'root' : 'root_narrow', {
    decorations: [
      {
        kind: 'note',
        text: t('example.note'),
        color: 'yellow',
        dx: isWide ? 0 : 40,
        dy: isWide ? 190 : 420,
      },
    ],
    children: [
      createNode('add', {
        markerColor: 'green',
        side: 'R',
        hasNumberedChildren: true,
        decorations: isWide ? [createInlineSticker('lightBulb')] : [],
        children: [
          createNode(`select${suffix}`),
          createNode(`addChild${suffix}`),
          createNode(`edit${suffix}`),
        ],
      }),
      createNode('arrange', {
        markerColor: 'orange',
        side: 'R',
        children: [
          createNode('drag', { textStyles: ['bold'] }),
          createNode('drop', { textStyles: ['box'] }),
          createNode(`expand${suffix}`, {
            collapsed: true,
            children: [
              createNode('hidden', {
                decorations: [createInlineSticker('smile')],
              }),
            ],
          }),
        ],
      }),
      createNode('navigate', {
        markerColor: 'sky',
        side: 'L',
        children: [
          createNode('open', { taskState: 'done' }),
          createNode('pan', { taskState: 'open' }),
          createNode(`zoom${suffix}`, { taskState: 'open' }),
          createNode('details', {
            taskState: 'open',
            details: t('example.detailsText'),
          }),
        ],
      }),
      createNode('decorate', {
        markerColor: 'violet',
        side: 'L',
        hasBoundary: true,
        children: [
          createNode('marker', { markerColor: 'pink' }),
          createNode('sticker', {
            decorations: [createInlineSticker('star')],
          }),
          createNode('highlight', {
            decorations: [
              {
                kind: 'stroke',
                strokeTool: 'highlighter',
                color: 'yellow',
                points: [0, 2, 24, 0, 48, 1, 72, -1, 96, -1],
                dx: -48,
                dy: -1,
              },
            ],
          }),
        ],
      }),
    ],
  });

  return {
    root,
    relations: [
      {
        fromKey: 'drag',
        toKey: 'drop',
        label: isWide ? t('example.relation') : undefined,
      },
    ],
    style: { layout: isWide ? 'balanced' : 'right' },
  };
}
