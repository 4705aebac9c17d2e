import { type CallableOptions, onCall } from 'firebase-functions/https';
import * as z from 'zod';

import type { CallableName } from '@abstract/callables/types';

import { RUNTIME_OPTIONS } from '../runtimeOptions';
import type { ServerDependencies } from '../types';
import { CallableError } from './CallableError';
import { authenticateCaller } from './caller';
import { enforceRateLimit } from './enforceRateLimit';
import { requestSchemas } from './requestSchemas';
import type { CallableHandler } from './types';

/** Wraps `handler` in authentication, request validation and rate limiting. */
export function defineCallable<Name extends CallableName>(
  dependencies: ServerDependencies,
  name: Name,
  handler: CallableHandler<Name>,
  options: CallableOptions = {},
) {
  return onCall({ ...RUNTIME_OPTIONS, ...options }, async call => {
    const caller = await authenticateCaller(
      dependencies.auth,
      call.auth?.token,
    );
    const request = requestSchemas[name].safeParse(call.data);
    if (!request.success) {
      throw new CallableError('invalidRequest', z.prettifyError(request.error));
    }
    await enforceRateLimit(dependencies, name, caller.uid);
    return handler(dependencies, caller, request.data);
  });
}
