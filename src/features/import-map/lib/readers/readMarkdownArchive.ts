import { ParseError } from '@shared/lib/file-content/ParseError';
import { readTextOutline } from '@shared/lib/outline/readTextOutline';
import {
  createNodeCounter,
  createSourceNode,
  moveAttachments,
} from '@shared/lib/outline/sourceNodes';
import type { SourceNode, SourceOutline } from '@shared/lib/outline/types';

import { decodeText } from '../decodeText';
import type { ZipArchive } from '../zipArchive';
import { linkPages } from './linkPages';
import { readCsv } from './readCsv';

/** Excludes hidden files and directories, and macOS's resource forks. */
const PAGE_ENTRY_PATTERN =
  /^(?!(?:.*\/)?(?:\.|__MACOSX)).*\.(?:md|markdown|csv)$/i;
/** Notion appends a page id to each name, and `_all` to a database with every row. */
const PAGE_SUFFIX_PATTERN = /(?:_all(?=\.csv))?\.\w+$/;
const NOTION_ID_PATTERN = / [\da-f]{32}$/;

/** Returns the path that a page shares with the directory of its subpages. */
function getPagePath(entryName: string): string {
  return entryName.replace(PAGE_SUFFIX_PATTERN, '');
}

function getPageName(path: string): string {
  return path.replace(/^.*\//, '').replace(NOTION_ID_PATTERN, '');
}

/** Sorts `2 Cells` before `10 Genes`. */
function compareEntryNames(first: string, second: string): number {
  const padNumbers = (name: string) =>
    name.toLowerCase().replace(/\d+/g, digits => digits.padStart(12, '0'));
  return padNumbers(first) < padNumbers(second) ? -1 : 1;
}

function readPage(entryName: string, content: Uint8Array): SourceNode {
  const name = getPageName(getPagePath(entryName));
  try {
    const text = decodeText(content);
    const { document } = /\.csv$/i.test(entryName)
      ? readCsv(text)
      : readTextOutline(text, true);
    const [heading, sibling] = document.children;
    // A file name is its page's heading, shortened and without reserved characters.
    const removeReserved = (title: string) =>
      title.replace(/[\s.<>:"/\\|?*]/g, '');
    if (
      heading &&
      !sibling &&
      !document.text &&
      removeReserved(heading.text).startsWith(removeReserved(name))
    ) {
      moveAttachments(document, heading);
      return heading;
    }
    return { ...document, text: document.text || name };
  } catch (error) {
    throw error instanceof ParseError
      ? new ParseError(error.reason, error.message, { entryName })
      : error;
  }
}

/** Reads Markdown files, such as a Notion export, as one map that follows their directories. */
export function readMarkdownArchive({
  entryNames,
  readEntries,
}: ZipArchive): SourceOutline {
  const countNode = createNodeCounter();
  const countSubtree = (node: SourceNode): void => {
    countNode(0);
    node.children.forEach(countSubtree);
  };
  const allNames = new Set(entryNames);
  const pageEntryNames = entryNames
    .filter(
      name =>
        PAGE_ENTRY_PATTERN.test(name) &&
        !(
          name.endsWith('.csv') &&
          allNames.has(name.replace(/\.csv$/, '_all.csv'))
        ),
    )
    .sort(compareEntryNames);
  const pages = Array.from(readEntries(pageEntryNames), ({ name, content }) => {
    const node = readPage(name, content);
    countSubtree(node);
    return { entryName: name, node };
  });

  const document = createSourceNode();
  // Newer Notion exports leave the page id out of a directory's name.
  const nodesByPath = new Map(
    pages.flatMap(({ entryName, node }): [string, SourceNode][] => [
      [getPagePath(entryName).replace(NOTION_ID_PATTERN, ''), node],
      [getPagePath(entryName), node],
    ]),
  );
  const getParentNode = (path: string): SourceNode => {
    const directory = path.slice(0, Math.max(0, path.lastIndexOf('/')));
    let node = directory ? nodesByPath.get(directory) : document;
    if (!node) {
      countNode(directory.split('/').length);
      node = createSourceNode(getPageName(directory));
      nodesByPath.set(directory, node);
      getParentNode(directory).children.push(node);
    }
    return node;
  };
  const relations = linkPages(
    pages.map(page => ({ ...page, parent: getParentNode(page.entryName) })),
  );
  return { document, relations };
}
