import type { SourceNode } from '../types';
import type { XmlElement } from '../xml/parseXml';
import { collectTextRuns, type TextRun } from './collectTextRuns';

/** Encloses each struck-through span in `strikeDelimiter`. */
function joinRuns(runs: TextRun[], strikeDelimiter = '~~'): string {
  return runs
    .map(({ separator, text, isStruckThrough }, index) => {
      const getDelimiter = (neighbor?: TextRun) =>
        isStruckThrough && !neighbor?.isStruckThrough ? strikeDelimiter : '';
      return (
        separator +
        getDelimiter(runs[index - 1]) +
        text +
        getDelimiter(runs[index + 1])
      );
    })
    .join('');
}

/** Returns HTML as plain text, and records its links and images on `node`. */
export function readRichText(root: XmlElement, node: SourceNode): string {
  return joinRuns(collectTextRuns(root, node));
}

/** Like `readRichText`, and also records the styles that cover the whole text. */
export function readRichLabel(root: XmlElement, node: SourceNode): string {
  const runs = collectTextRuns(root, node);
  const visibleRuns = runs.filter(run => run.text.trim());
  if (visibleRuns.length > 0) {
    node.isBold ||= visibleRuns.every(run => run.isBold);
    node.isStruckThrough ||= visibleRuns.every(run => run.isStruckThrough);
  }
  return joinRuns(runs, node.isStruckThrough ? '' : undefined);
}
