import { useMemo, useState } from 'react';

import {
  type ElementReference,
  listAncestorNodes,
} from '@abstract/records/tree';
import { selectTree } from '@entities/map/model/documentSlice';
import { useAppSelector } from '@shared/lib/store/hooks';

import { parseQueryTerms } from '../lib/foldText';
import {
  findMatches,
  listSearchEntries,
  type SearchEntry,
  type TextReference,
} from '../lib/searchEntries';

export type FindOptions = {
  initialQuery?: string;
  initialElement?: ElementReference;
  onReveal: (element: ElementReference) => void;
  /** Called when a changed query matches nothing. */
  onClear?: () => void;
};

export function useFindInMap({
  initialQuery = '',
  initialElement,
  onReveal,
  onClear,
}: FindOptions) {
  const tree = useAppSelector(selectTree);
  const [query, setQuery] = useState(initialQuery);
  const [activeElement, setActiveElement] = useState<TextReference | undefined>(
    initialElement,
  );

  const entries = useMemo(() => (tree ? listSearchEntries(tree) : []), [tree]);
  const matches = findMatches(entries, parseQueryTerms(query));
  const activeIndex = matches.findIndex(
    ({ element: { id, field } }) =>
      id === activeElement?.id && field === activeElement.field,
  );

  const activateMatch = (match: SearchEntry | undefined) => {
    setActiveElement(match?.element);
    if (match) {
      onReveal(match.element);
    } else {
      onClear?.();
    }
  };

  const isMatchVisible = ({ nodeId }: SearchEntry) => {
    const node = tree?.nodesById.get(nodeId);
    return (
      node && !listAncestorNodes(node).some(({ record }) => record.collapsed)
    );
  };

  const changeQuery = (nextQuery: string) => {
    const nextMatches = findMatches(entries, parseQueryTerms(nextQuery));
    setQuery(nextQuery);
    // Prefers a visible match, so that a partial word expands no node.
    activateMatch(nextMatches.find(isMatchVisible) ?? nextMatches[0]);
  };

  return {
    query,
    /** -1 when no match is active. */
    activeIndex,
    matches,
    activateMatch,
    changeQuery,
    showNextMatch: () => activateMatch(matches[activeIndex + 1] ?? matches[0]),
    showPreviousMatch: () =>
      activateMatch(matches[activeIndex - 1] ?? matches.at(-1)),
  };
}
