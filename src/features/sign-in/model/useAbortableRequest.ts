import { useEffect, useState } from 'react';

import { useSessionRequest } from '@entities/sync-space/model/useSessionRequest';
import type { AppThunk } from '@shared/lib/store/types';

/** Like `useSessionRequest`, for a request that `abortRequest` or unmounting aborts. */
export function useAbortableRequest(onFailure?: (message: string) => void) {
  const { sendRequest } = useSessionRequest(onFailure);
  const [controller, setController] = useState<AbortController | null>(null);

  useEffect(() => () => controller?.abort(), [controller]);

  function startRequest<Result>(
    createRequest: (signal: AbortSignal) => AppThunk<Promise<Result>>,
    onSuccess?: (result: Result) => void,
  ) {
    const nextController = new AbortController();
    // An aborted request can settle after a newer one has started.
    const clearController = () =>
      setController(current => (current === nextController ? null : current));

    setController(nextController);
    sendRequest(
      dispatch =>
        dispatch(createRequest(nextController.signal)).finally(clearController),
      onSuccess,
    );
  }

  return {
    isPending: controller !== null,
    startRequest,
    abortRequest: () => setController(null),
  };
}
