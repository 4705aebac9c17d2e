import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '@shared/lib/store/hooks';
import type { AppThunk } from '@shared/lib/store/types';
import { showToast } from '@shared/ui/showToast';

import {
  linkPurchases,
  restorePurchases,
  type RestoreResult,
} from './restorePurchases';

export type RestoreFlow = ReturnType<typeof useRestore>;

export function useRestore() {
  const { t } = useTranslation('plus');
  const dispatch = useAppDispatch();
  const [isRestoring, setIsRestoring] = useState(false);
  const [isTransferRequired, setIsTransferRequired] = useState(false);

  async function runStep(thunk: AppThunk<Promise<RestoreResult>>) {
    if (isRestoring) {
      return;
    }
    setIsRestoring(true);
    const result = await dispatch(thunk);
    setIsRestoring(false);
    setIsTransferRequired(result === 'transferRequired');
    if (result !== 'transferRequired') {
      showToast({
        tone: result === 'failed' ? 'error' : 'info',
        message: t(`restore.${result}`),
      });
    }
  }

  return {
    isRestoring,
    isTransferRequired,
    startRestore: () => void runStep(restorePurchases()),
    startTransfer: () => setIsTransferRequired(true),
    confirmTransfer: () => void runStep(linkPurchases(true)),
    cancelTransfer: () => setIsTransferRequired(false),
  };
}
