import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useServices } from '@shared/lib/store/hooks';
import type { InputFile } from '@shared/services/files/types';
import { showToast } from '@shared/ui/showToast';

import { formatOmissions } from '../lib/importMessages';
import type { ImportState, ImportSummary } from './types';

const PROGRESS_INTERVAL_MS = 100;
/** Smaller input shows no progress dialog unless it takes longer than the interval. */
const LARGE_FILE_BYTE_COUNT = 100_000;

export function useImport(onOpenMap: (mapId: string) => void) {
  const { t } = useTranslation('transfer');
  const dispatch = useAppDispatch();
  const services = useServices();
  const [state, setState] = useState<ImportState | null>(null);

  const presentSummary = (summary: ImportSummary | null) => {
    const [mapId, secondMapId] = summary?.mapIds ?? [];
    if (!summary || !mapId || secondMapId || summary.failures.length > 0) {
      return setState(summary && { phase: 'finished', summary });
    }
    setState(null);
    onOpenMap(mapId);
    if (summary.omissions.length > 0) {
      showToast({
        message: formatOmissions(summary.omissions),
        isExtended: true,
      });
    }
  };

  const runImport = async (
    pendingFiles: InputFile[] | Promise<InputFile[]>,
  ) => {
    // The importer loads while the picker is open.
    const [files, { importFiles }] = await Promise.all([
      pendingFiles,
      import('./importFiles'),
    ]);
    const isLarge = files.some(file => file.byteCount > LARGE_FILE_BYTE_COUNT);
    let lastReportTime = isLarge ? 0 : Date.now();
    let dialogTimer: ReturnType<typeof setTimeout> | undefined;
    const summary = dispatch(
      importFiles(files, {
        reportProgress: async (fileName, progress) => {
          const showProgress = () =>
            setState({ phase: 'running', fileName, progress });
          clearTimeout(dialogTimer);
          if (Date.now() - lastReportTime < PROGRESS_INTERVAL_MS) {
            dialogTimer = setTimeout(showProgress, PROGRESS_INTERVAL_MS);
          } else {
            showProgress();
            await new Promise<void>(resolve => setTimeout(resolve, 0));
            lastReportTime = Date.now();
          }
        },
        confirmSubstitution: () =>
          new Promise(resolveConfirmation => {
            clearTimeout(dialogTimer);
            setState({ phase: 'confirming', resolveConfirmation });
          }),
      }),
    );
    return summary.finally(() => clearTimeout(dialogTimer));
  };

  /** Opens the picker when `files` is omitted. */
  const startImport = (files?: InputFile[]) => {
    runImport(files ?? services.files.pickFiles()).then(presentSummary, () => {
      setState(null);
      showToast({ message: t('import.failures.unreadable'), tone: 'error' });
    });
  };

  return { state, startImport, closeSummary: () => setState(null) };
}
