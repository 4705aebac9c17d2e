import { truncateText } from './truncateText';

const MAX_LENGTH = 40;

/** Returns the start of `text`, on one line. */
export function abbreviateText(text: string): string {
  const line = text.replace(/\s+/g, ' ');
  return line.length > MAX_LENGTH ? `${truncateText(line, MAX_LENGTH)}…` : line;
}
