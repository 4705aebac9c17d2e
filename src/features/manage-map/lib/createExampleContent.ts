import type { TFunction } from 'i18next';

import type { OutlineNode } from '@abstract/records/outline';
import type { StickerId } from '@abstract/records/types';
import type library from '@assets/translations/en/library.json';
import type { DocumentContent } from '@entities/map/model/commands/createDocument';

const createSticker = (stickerId: StickerId, dx: number, dy: number) =>
  ({ kind: 'sticker', stickerId, color: 'ink', dx, dy }) as const;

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
        dy: isWide ? 190 : 320,
      },
    ],
    children: [
      createNode('add', {
        markerColor: 'green',
        side: 'R',
        decorations: [createSticker('lightBulb', 0, -52)],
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
          createNode('drag'),
          createNode('drop'),
          createNode(`expand${suffix}`, {
            collapsed: true,
            children: [
              createNode('hidden', {
                decorations: [createSticker('smile', 0, 48)],
              }),
            ],
          }),
        ],
      }),
      createNode('navigate', {
        markerColor: 'sky',
        side: 'L',
        children: [createNode('pan'), createNode(`zoom${suffix}`)],
      }),
      createNode('decorate', {
        markerColor: 'violet',
        side: 'L',
        children: [
          createNode('marker', { markerColor: 'pink' }),
          createNode('sticker', {
            decorations: [createSticker('star', isWide ? -100 : 92, 0)],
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
