import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapTree } from '@abstract/records/tree';
import { useServices } from '@shared/lib/store/hooks';
import { showToast } from '@shared/ui/showToast';

import { createExportFile } from './createExportFile';
import type { ExportOptions } from './types';

const PROGRESS_DELAY_MS = 100;

/** `progress` stays `null` during a short export. Unmounting cancels a running one. */
export function useExport() {
  const { t } = useTranslation('transfer');
  const { files } = useServices();
  const [progress, setProgress] = useState<number | null>(null);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const exportMap = async (tree: MapTree, options: ExportOptions) => {
    if (controllerRef.current) {
      return;
    }
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    // Downloads, encoding and sharing report no progress.
    const timeoutId = setTimeout(
      () => setProgress(reportedProgress => reportedProgress ?? 0),
      PROGRESS_DELAY_MS,
    );
    try {
      const file = await createExportFile(tree, {
        ...options,
        signal,
        onProgress: setProgress,
      });
      if (!signal.aborted) {
        await files.shareFile(file);
      }
    } catch {
      if (!signal.aborted) {
        showToast({ message: t('export.failed'), tone: 'error' });
      }
    } finally {
      clearTimeout(timeoutId);
      controllerRef.current = null;
      setProgress(null);
    }
  };

  return { exportMap, progress };
}
