import { useState } from 'react';

import { usePlusGate } from '@entities/entitlement/model/usePlusGate';
import {
  selectSettings,
  settingsActions,
} from '@entities/settings/model/settingsSlice';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';

import type { ExportFormat } from './exportFormats';
import type { ExportOptions } from './types';
import { usePrintOptions } from './usePrintOptions';

export const MAX_FREE_SCALE = 2;

/**
 * Without the entitlement, choosing a Plus option opens the paywall, and one
 * that was chosen earlier has no effect.
 */
export function useExportOptions(initialFormat: ExportFormat) {
  const dispatch = useAppDispatch();
  const { includeMark, lastExportScale } = useAppSelector(selectSettings);
  const scaleGate = usePlusGate('largeExport');
  const transparencyGate = usePlusGate('transparentExport');
  const [format, setFormat] = useState(initialFormat);
  const [isTransparent, setIsTransparent] = useState(false);
  const { printOptions, updatePrintOptions } = usePrintOptions();

  const options: ExportOptions = {
    format,
    includeMark,
    scale:
      scaleGate.isLocked && lastExportScale > MAX_FREE_SCALE
        ? MAX_FREE_SCALE
        : lastExportScale,
    isTransparent: isTransparent && !transparencyGate.isLocked,
    print: printOptions,
  };

  const setScale = (scale: ExportOptions['scale']) => {
    const storeScale = () =>
      dispatch(settingsActions.updateSettings({ lastExportScale: scale }));
    if (scale > MAX_FREE_SCALE) {
      scaleGate.requirePlus(storeScale);
    } else {
      storeScale();
    }
  };

  return {
    options,
    setFormat,
    setScale,
    updatePrintOptions,
    setIncludeMark: (value: boolean) =>
      dispatch(settingsActions.updateSettings({ includeMark: value })),
    setIsTransparent: (value: boolean) =>
      transparencyGate.requirePlus(() => setIsTransparent(value)),
  };
}
