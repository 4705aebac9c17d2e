import { useMemo, useState } from 'react';

import {
  selectSettings,
  settingsActions,
} from '@entities/settings/model/settingsSlice';
import {
  useAppDispatch,
  useAppSelector,
  useDependencies,
} from '@shared/lib/store/hooks';

import type { PrintOptions } from '../lib/print/types';
import { getDefaultPaperSize } from './getDefaultPaperSize';

/** The page set-up is stored. Worksheet is not, so that Print gives the complete map. */
export function usePrintOptions() {
  const dispatch = useAppDispatch();
  const { deviceInfo } = useDependencies().services;
  const settings = useAppSelector(state => selectSettings(state).print);
  const [worksheet, setWorksheet] = useState({
    isWorksheet: false,
    hasHints: false,
  });
  const printOptions = useMemo(
    (): PrintOptions => ({
      paperSize: getDefaultPaperSize(deviceInfo.getLanguageTags()[0]),
      isTiled: false,
      savesInk: false,
      hasAppendix: false,
      ...settings,
      ...worksheet,
    }),
    [deviceInfo, settings, worksheet],
  );

  const updatePrintOptions = (changes: Partial<PrintOptions>) => {
    const { isWorksheet, hasHints, ...print } = { ...printOptions, ...changes };
    setWorksheet({ isWorksheet, hasHints });
    dispatch(settingsActions.updateSettings({ print }));
  };

  return { printOptions, updatePrintOptions };
}
