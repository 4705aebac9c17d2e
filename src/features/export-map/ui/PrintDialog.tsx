import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@shared/ui/Button';
import { Dialog } from '@shared/ui/Dialog';
import { ProgressBar } from '@shared/ui/ProgressBar';

import { useExport } from '../model/useExport';
import { useExportOptions } from '../model/useExportOptions';
import { useExportScope } from '../model/useExportScope';
import { usePrintKey } from '../model/usePrintKey';

type Props = { onClose: () => void };

/** Prints the PDF with its stored options on mount, and then closes. */
export function PrintDialog({ onClose }: Props) {
  const { t } = useTranslation(['export', 'common']);
  const { options } = useExportOptions('pdf');
  const { tree } = useExportScope('pdf');
  const { exportMap, progress } = useExport();
  usePrintKey();

  const printMap = useEffectEvent(async () => {
    if (!tree || (await exportMap(tree, options, 'printer'))) {
      onClose();
    }
  });
  useEffect(() => {
    void printMap();
  }, []);

  return (
    <Dialog
      isOpen
      title={t('print')}
      message={t('preparingPrint')}
      onClose={onClose}
      actions={
        <Button variant="ghost" label={t('common:cancel')} onPress={onClose} />
      }
    >
      <ProgressBar label={t('preparingPrint')} progress={progress ?? 0} />
    </Dialog>
  );
}
