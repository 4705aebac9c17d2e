import {
  foldText,
  matchesTerms,
  parseQueryTerms,
} from '@features/search-maps/lib/foldText';
import type { IconName } from '@shared/ui/Icon';

const MAX_RESULT_COUNT = 60;

export type Command = {
  id: string;
  label: string;
  icon: IconName;
  /** Searched, but not shown. */
  keywords?: string;
  /** Shown after the label. */
  caption?: string;
  keyCombination?: string;
  isChecked?: boolean;
  isDisabled?: boolean;
  run: () => void;
};

/** Lower is better: the whole label, its start, any part of it, the keywords. */
function getMatchRank({ label }: Command, terms: string[]): number {
  const foldedLabel = foldText(label);
  const query = terms.join(' ');
  return [
    foldedLabel === query,
    foldedLabel.startsWith(query),
    matchesTerms(foldedLabel, terms),
    true,
  ].indexOf(true);
}

/** Returns the best matches first. An empty `query` lists the enabled commands. */
export function searchCommands(commands: Command[], query: string): Command[] {
  const terms = parseQueryTerms(query);
  return commands
    .filter(({ label, keywords = '', isDisabled }) =>
      terms.length > 0
        ? matchesTerms(foldText(`${label} ${keywords}`), terms)
        : !isDisabled,
    )
    .map(command => ({ command, rank: getMatchRank(command, terms) }))
    .sort(
      (first, second) =>
        first.rank - second.rank ||
        Number(first.command.isDisabled ?? false) -
          Number(second.command.isDisabled ?? false),
    )
    .slice(0, MAX_RESULT_COUNT)
    .map(({ command }) => command);
}
