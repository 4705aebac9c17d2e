import { MAX_NOTEBOOK_NAME_LENGTH } from '@abstract/records/limits';
import type {
  MapDocument,
  MapRecord,
  MarkerColor,
} from '@abstract/records/types';
import { createTextComparator } from '@shared/lib/text/createTextComparator';
import { normalizeText } from '@shared/lib/text/normalizeText';
import { truncateText } from '@shared/lib/text/truncateText';

import type { MapSummary } from '../api/types';
import { applyRecordEntries } from './mapDocument';

export type Notebook = { name: string; color: MarkerColor };
export type NotebookSummary = Notebook & { mapCount: number };

const DEFAULT_COLOR = 'green';
/** Consecutive entries are far apart in hue. */
const COLOR_ASSIGNMENT_ORDER: MarkerColor[] = [
  DEFAULT_COLOR,
  'orange',
  'sky',
  'pink',
  'violet',
  'yellow',
  'red',
  'teal',
  'blue',
  'lime',
  'brown',
  'gray',
];

function findColorByFrequency(
  colors: (MarkerColor | undefined)[],
  pickCount: (...counts: number[]) => number,
): MarkerColor {
  const counts = COLOR_ASSIGNMENT_ORDER.map(
    candidate => colors.filter(color => color === candidate).length,
  );
  return (
    COLOR_ASSIGNMENT_ORDER[counts.indexOf(pickCount(...counts))] ??
    DEFAULT_COLOR
  );
}

/** Sorted by name. After a merge, maps can disagree on the colour; the most frequent wins. */
export function listNotebooks(
  summaries: readonly MapSummary[],
): NotebookSummary[] {
  const colorsByName = new Map<string, MapRecord['notebookColor'][]>();
  for (const { map } of summaries) {
    if (map?.notebookName) {
      const colors = colorsByName.get(map.notebookName) ?? [];
      colors.push(map.notebookColor);
      colorsByName.set(map.notebookName, colors);
    }
  }
  return Array.from(colorsByName, ([name, colors]) => ({
    name,
    color: findColorByFrequency(colors, Math.max),
    mapCount: colors.length,
  })).sort((first, second) => createTextComparator()(first.name, second.name));
}

/** Returns the fields that put a map into `notebook`, or into none. */
export function getNotebookFields(notebook: Notebook | null | undefined) {
  return { notebookName: notebook?.name, notebookColor: notebook?.color };
}

/** Without `notebook`, the map keeps its own. */
export function assignNotebook(
  document: MapDocument,
  notebook: Notebook | undefined,
): MapDocument {
  const record = { ...document.map, ...getNotebookFields(notebook) };
  return notebook
    ? applyRecordEntries(document, [{ collection: 'maps', record }])
    : document;
}

export function normalizeNotebookName(name: string): string {
  return normalizeText(name).normalize().replace(/\s+/g, ' ').trim();
}

/** Ignores case and character width. */
export function findNotebook(notebooks: readonly Notebook[], name: string) {
  const foldName = (text: string) => text.normalize('NFKC').toLowerCase();
  return notebooks.find(notebook => foldName(notebook.name) === foldName(name));
}

export function pickNotebookColor(notebooks: readonly Notebook[]): MarkerColor {
  return findColorByFrequency(
    notebooks.map(({ color }) => color),
    Math.min,
  );
}

/** Numbers `baseName` when one of `notebooks` has it. */
export function createUniqueNotebook(
  notebooks: readonly Notebook[],
  baseName: string,
): Notebook {
  for (let number = 1; ; number++) {
    const suffix = number > 1 ? ` ${number}` : '';
    const name = normalizeNotebookName(
      truncateText(
        normalizeNotebookName(baseName),
        MAX_NOTEBOOK_NAME_LENGTH - suffix.length,
      ) + suffix,
    );
    if (name && !findNotebook(notebooks, name)) {
      return { name, color: pickNotebookColor(notebooks) };
    }
  }
}
