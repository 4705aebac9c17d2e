import type { OutlineNode } from '@abstract/records/outline';
import type { MapLayout, MarkerColor } from '@abstract/records/types';
import english from '@assets/templates/en.json';
import japanese from '@assets/templates/ja.json';
import type { DocumentContent } from '@entities/map/model/commands/createDocument';
import type { Language } from '@shared/lib/i18n/languages';

type TemplateId = keyof typeof english;
type BranchText = {
  label: string;
  items?: string[];
  steps?: string[];
  tasks?: string[];
};
type TemplateText = {
  name: string;
  description: string;
  branches: BranchText[];
};

export type Template = Omit<TemplateText, 'branches'> & {
  content: DocumentContent;
};

const TEXTS: Record<Language, Record<TemplateId, TemplateText>> = {
  en: english,
  ja: japanese,
};

/** `colors` has one entry per major branch. */
const DESIGNS: { id: TemplateId; layout: MapLayout; colors: MarkerColor[] }[] =
  [
    {
      id: 'lecture',
      layout: 'balanced',
      colors: ['red', 'orange', 'green', 'violet', 'sky', 'pink'],
    },
    {
      id: 'meeting',
      layout: 'right',
      colors: ['blue', 'orange', 'green', 'red', 'violet'],
    },
    {
      id: 'trip',
      layout: 'balanced',
      colors: ['sky', 'teal', 'red', 'orange', 'green', 'violet'],
    },
    {
      id: 'week',
      layout: 'right',
      colors: [
        'red',
        'orange',
        'yellow',
        'green',
        'sky',
        'blue',
        'violet',
        'pink',
      ],
    },
    {
      id: 'book',
      layout: 'balanced',
      colors: ['brown', 'red', 'yellow', 'teal', 'violet'],
    },
    {
      id: 'decision',
      layout: 'balanced',
      colors: ['violet', 'sky', 'pink', 'orange', 'green'],
    },
  ];

/** `steps` are numbered, and `tasks` have checkboxes. */
function createBranch({
  label,
  items = [],
  steps = [],
  tasks = [],
}: BranchText): OutlineNode {
  return {
    text: label,
    hasNumberedChildren: steps.length > 0,
    children: [
      ...[...items, ...steps].map(text => ({ text, children: [] })),
      ...tasks.map(text => ({
        text,
        taskState: 'open' as const,
        children: [],
      })),
    ],
  };
}

export function listTemplates(language: Language): Template[] {
  return DESIGNS.map(({ id, layout, colors }) => {
    const { name, description, branches } = TEXTS[language][id];
    const children = branches.map((branch, index): OutlineNode => ({
      ...createBranch(branch),
      markerColor: colors[index],
      // The branches read down the right side, then down the left.
      side: index < branches.length / 2 ? 'R' : 'L',
    }));
    return {
      name,
      description,
      content: { root: { text: name, children }, style: { layout } },
    };
  });
}
