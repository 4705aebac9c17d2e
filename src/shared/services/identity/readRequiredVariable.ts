import { readEnvironment } from '@shared/config/environment/readEnvironment';
import type { Environment } from '@shared/config/environment/types';

import { IdentityError } from './IdentityError';

export function readRequiredVariable(name: keyof Environment): string {
  const value = readEnvironment()[name];
  if (!value) {
    throw new IdentityError(
      'providerNotConfigured',
      `environment variable ${name} is not set`,
    );
  }
  return value;
}
