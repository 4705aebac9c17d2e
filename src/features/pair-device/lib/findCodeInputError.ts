import { isValidPairCode, PAIR_CODE_LENGTH } from '@abstract/spaces/pairCode';

/** Checks the format, so that a typing error costs no rate-limited attempt. */
export function findCodeInputError(normalizedCode: string) {
  if (isValidPairCode(normalizedCode)) {
    return null;
  }
  return normalizedCode.length === PAIR_CODE_LENGTH
    ? 'invalidCharacter'
    : 'invalidLength';
}
