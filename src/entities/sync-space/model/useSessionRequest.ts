import { useState } from 'react';

import { useAppDispatch } from '@shared/lib/store/hooks';
import type { AppThunk } from '@shared/lib/store/types';
import { showToast } from '@shared/ui/showToast';

import { getFailureMessage } from '../lib/getFailureMessage';

const showErrorToast = (message: string) =>
  showToast({ message, tone: 'error' });

/** Tracks a pairing or account request that a control starts. */
export function useSessionRequest(onFailure = showErrorToast) {
  const dispatch = useAppDispatch();
  const [isPending, setIsPending] = useState(false);

  function sendRequest<Result>(
    request: AppThunk<Promise<Result>>,
    onSuccess?: (result: Result) => void,
  ) {
    setIsPending(true);
    dispatch(request).then(
      result => {
        setIsPending(false);
        onSuccess?.(result);
      },
      (error: unknown) => {
        setIsPending(false);
        onFailure(getFailureMessage(error));
      },
    );
  }

  return { isPending, sendRequest };
}
