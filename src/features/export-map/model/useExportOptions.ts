import { useState } from 'react';

import { usePlusGate } from '@entities/entitlement/model/usePlusGate';
import {
  selectSettings,
  settingsActions,
} from '@entities/settings/model/settingsSlice';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';

import type { ExportFormat, ExportOptions } from './types';

export const MAX_FREE_SCALE = 2;

/**
 * Without the entitlement, choosing a Plus option opens the paywall, and one
 * that was chosen earlier has no effect.
 */
export function useExportOptions() {
  const dispatch = useAppDispatch();
  const { includeMark, lastExportScale } = useAppSelector(selectSettings);
  const scaleGate = usePlusGate('largeExport');
  const transparencyGate = usePlusGate('transparentExport');
  const [format, setFormat] = useState<ExportFormat>('png');
  const [isTransparent, setIsTransparent] = useState(false);

  const options: ExportOptions = {
    format,
    includeMark,
    scale:
      scaleGate.isLocked && lastExportScale > MAX_FREE_SCALE
        ? MAX_FREE_SCALE
        : lastExportScale,
    isTransparent: isTransparent && !transparencyGate.isLocked,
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
    setIncludeMark: (value: boolean) =>
      dispatch(settingsActions.updateSettings({ includeMark: value })),
    setIsTransparent: (value: boolean) =>
      transparencyGate.requirePlus(() => setIsTransparent(value)),
  };
}
