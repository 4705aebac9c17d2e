/**
 * Binary search: returns the first index for which `isBefore` is false, or
 * `length`. `isBefore` must be false for every later index too.
 */
export function findPartitionIndex(
  length: number,
  isBefore: (index: number) => boolean,
): number {
  let lowIndex = 0;
  let highIndex = length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (isBefore(middleIndex)) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}
