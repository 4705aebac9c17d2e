import type { OutlineRelation } from '@abstract/records/outline';
import type { SourceNode } from '@shared/lib/outline/types';

type Page = { entryName: string; node: SourceNode; parent: SourceNode };

/** Returns the entry name that `link` in entry `baseName` refers to. */
function resolveEntryName(baseName: string, link: string): string {
  const segments = baseName.split('/').slice(0, -1);
  // Markdown decodes a link, except for the reserved ASCII characters.
  const path = link.replace(/%[2-7][\da-f]/gi, decodeURIComponent).normalize();
  for (const segment of path.split('/')) {
    if (segment === '..') {
      segments.pop();
    } else if (segment !== '.') {
      segments.push(segment);
    }
  }
  return segments.join('/');
}

/**
 * Adds each page to its parent: instead of the line that links to it, else at
 * the end. Returns the other links between pages as relations.
 */
export function linkPages(pages: Page[]): OutlineRelation[] {
  const pagesByName = new Map(
    pages.flatMap((page): [string, Page][] => [
      [page.entryName.replace(/_all\.csv$/, '.csv'), page],
      [page.entryName, page],
    ]),
  );
  const placeholdersByPage = new Map<
    Page,
    { siblings: SourceNode[]; index: number }
  >();
  const relations: OutlineRelation[] = [];

  const resolveLinks = (page: Page, siblings: SourceNode[]) =>
    siblings.forEach((node, index) => {
      node.images = node.images.map(({ uri }) => ({
        uri: /^\w+:/.test(uri) ? uri : resolveEntryName(page.entryName, uri),
      }));
      node.links = node.links.filter((link, _linkIndex, links) => {
        const target = pagesByName.get(resolveEntryName(page.entryName, link));
        if (
          target?.parent === page.node &&
          node !== page.node &&
          target.node.text === node.text &&
          links.length + node.children.length + node.notes.length === 1 &&
          !placeholdersByPage.has(target)
        ) {
          placeholdersByPage.set(target, { siblings, index });
        } else if (target) {
          node.key ??= `#${relations.length}`;
          target.node.key ??= target.entryName;
          relations.push({ fromKey: node.key, toKey: target.node.key });
        }
        return !target;
      });
      resolveLinks(page, node.children);
    });

  pages.forEach(page => resolveLinks(page, [page.node]));
  for (const page of pages) {
    const { siblings = page.parent.children, index = siblings.length } =
      placeholdersByPage.get(page) ?? {};
    siblings[index] = page.node;
  }
  return relations;
}
