import { i18n } from '@shared/lib/i18n/i18n';
import { getFailureReason } from '@shared/services/firebase/getFailureReason';
import { IdentityError } from '@shared/services/identity/IdentityError';

const REASONS_WITH_MESSAGE = [
  'accountSpace',
  'appleRevocationFailed',
  'codeExpired',
  'codeNotFound',
  'codeUsed',
  'deviceUnlinked',
  'notAccountOwner',
  'ownCode',
  'plusRequired',
  'providerMismatch',
  'rateLimited',
  'spaceFull',
  'unreachable',
] as const;

/** Returns the user's text for a failed pairing or account request. */
export function getFailureMessage(error: unknown): string {
  if (error instanceof IdentityError) {
    return i18n.t(`sync:errors.${error.reason}`);
  }
  const reason = getFailureReason(error);
  const key = REASONS_WITH_MESSAGE.find(candidate => candidate === reason);
  return i18n.t(`sync:errors.${key ?? 'unknown'}`);
}
