import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listSubtreeImageIds } from '@abstract/records/images';
import type { MapTree } from '@abstract/records/tree';
import { useDependencies } from '@shared/lib/store/hooks';
import type { OutputFile } from '@shared/services/files/types';
import { showToast } from '@shared/ui/showToast';

import { copyPng } from '../api/copyPng';
import { printPdf } from '../api/printPdf';
import { createExportFile } from './createExportFile';
import type { ExportDestination, ExportOptions } from './types';

const PROGRESS_DELAY_MS = 100;
const FAILURE_KEYS = {
  file: 'failed',
  printer: 'printFailed',
  clipboard: 'copyFailed',
} as const;

/** `progress` stays `null` during a short export. Unmounting cancels a running one. */
export function useExport() {
  const { t, i18n } = useTranslation('export');
  const { services, fontStore, imageStore } = useDependencies();
  const [progress, setProgress] = useState<number | null>(null);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const cancelExport = () => {
    controllerRef.current?.abort();
    setProgress(null);
  };

  const deliverFile = async (
    file: Promise<OutputFile>,
    destination: ExportDestination,
  ) => {
    if (destination === 'clipboard') {
      await copyPng?.(file);
      showToast({ message: t('imageCopied') });
    } else if (destination === 'printer') {
      await printPdf(await file, services.files);
    } else {
      await services.files.shareFile(await file);
    }
  };

  /** Resolves to false if the export is cancelled, or another one is running. */
  const exportMap = async (
    tree: MapTree,
    options: ExportOptions,
    destination: ExportDestination,
  ): Promise<boolean> => {
    if (controllerRef.current?.signal.aborted === false) {
      return false;
    }
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const reportProgress = (value: number) =>
      signal.aborted || setProgress(previous => Math.max(previous ?? 0, value));
    // Downloads, encoding and sharing report no progress.
    const timeoutId = setTimeout(() => reportProgress(0), PROGRESS_DELAY_MS);
    const showNotice = (message: string) =>
      showToast({ message, isExtended: true });
    try {
      const file = createExportFile(tree, {
        ...options,
        fontStore,
        imageStore,
        signal,
        onProgress: reportProgress,
        onScaleFallback: scale => showNotice(t('scaleReduced', { scale })),
        onIllegibleText: () =>
          destination === 'printer' && showNotice(t('smallPrint')),
      });
      await deliverFile(file, destination);
      const count = listSubtreeImageIds([tree.root]).filter(
        imageStore.isImageMissing,
      ).length;
      if (count > 0) {
        showNotice(i18n.t('photos:leftOut', { count }));
      }
    } catch {
      if (!signal.aborted) {
        showToast({ message: t(FAILURE_KEYS[destination]), tone: 'error' });
      }
    }
    clearTimeout(timeoutId);
    if (!signal.aborted) {
      controllerRef.current = null;
      setProgress(null);
    }
    return !signal.aborted;
  };

  return { exportMap, cancelExport, progress };
}
