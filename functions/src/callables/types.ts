import type {
  CallableName,
  CallableRequest,
  CallableResponse,
} from '@abstract/callables/types';

import type { ServerDependencies } from '../types';
import type { Caller } from './caller';

export type CallableHandler<Name extends CallableName> = (
  dependencies: ServerDependencies,
  caller: Caller,
  request: CallableRequest<Name>,
) => Promise<CallableResponse<Name>>;
