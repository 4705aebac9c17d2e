import { isRightToLeft } from '@entities/scene/lib/text/unicode';

const RIGHT_TO_LEFT_RANGES = '\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC';
const RIGHT_TO_LEFT_RUN_PATTERN = new RegExp(
  `[${RIGHT_TO_LEFT_RANGES}](?: *[${RIGHT_TO_LEFT_RANGES}])*`,
  'g',
);
const OTHER_RUN_PATTERN = new RegExp(`[^${RIGHT_TO_LEFT_RANGES}]+`, 'g');
/** Words, or one number. */
const LEFT_TO_RIGHT_RUN_PATTERN = /\p{L}.*[\p{L}\d]|\d+(?:[.,:]\d+)*/gu;

function reverseText(text: string): string {
  return [...text].reverse().join('');
}

/** Returns the characters of a line from left to right, as PDF readers expect. */
export function reorderText(text: string): string {
  return isRightToLeft(text)
    ? reverseText(
        text.replace(OTHER_RUN_PATTERN, run =>
          run.replace(LEFT_TO_RIGHT_RUN_PATTERN, reverseText),
        ),
      )
    : text.replace(RIGHT_TO_LEFT_RUN_PATTERN, reverseText);
}
