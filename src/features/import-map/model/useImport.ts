import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '@shared/lib/store/hooks';
import type { InputFile } from '@shared/services/files/types';
import { showToast } from '@shared/ui/showToast';

import { createImportOptions } from './createImportOptions';
import type { ImportOperation, ImportState, ImportSummary } from './types';

/**
 * Runs one import at a time. `presentSuccess` receives a summary without
 * failures, and returns `false` to have the summary dialog shown instead.
 */
export function useImport(
  loadOperation: () => Promise<ImportOperation>,
  presentSuccess: (summary: ImportSummary) => boolean,
) {
  const { t } = useTranslation('transfer');
  const dispatch = useAppDispatch();
  const [state, setState] = useState<ImportState | null>(null);
  const queueRef = useRef(Promise.resolve());
  const controllerRef = useRef<AbortController>(null);

  // Without its dialog, an import could be neither confirmed nor cancelled.
  useEffect(() => () => controllerRef.current?.abort(), []);

  const runImport = async (files: InputFile[], operation: ImportOperation) => {
    controllerRef.current = new AbortController();
    const { options, clearTimer } = createImportOptions(
      files,
      controllerRef.current,
      setState,
    );
    const summary = await dispatch(operation(files, options)).finally(
      clearTimer,
    );
    const needsDialog =
      summary && (summary.failures.length > 0 || !presentSuccess(summary));
    setState(needsDialog ? { phase: 'finished', summary } : null);
  };

  const reportFailure = () => {
    setState(null);
    showToast({ message: t('import.failures.unreadable'), tone: 'error' });
  };

  /** The operation loads while `pendingFiles` are being picked. */
  const startImport = (pendingFiles: InputFile[] | Promise<InputFile[]>) => {
    Promise.all([pendingFiles, loadOperation()]).then(([files, operation]) => {
      if (files.length > 0) {
        queueRef.current = queueRef.current
          .then(() => runImport(files, operation))
          .catch(reportFailure);
      }
    }, reportFailure);
  };

  return {
    state,
    isBusy: state !== null && state.phase !== 'finished',
    startImport,
    closeSummary: () => setState(null),
  };
}
