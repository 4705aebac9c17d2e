import { useTranslation } from 'react-i18next';

import type { MapTree } from '@abstract/records/tree';
import { Button } from '@shared/ui/Button';
import { ProgressBar } from '@shared/ui/ProgressBar';
import { Box, XStack } from '@shared/ui/Stacks';

import { copyPng } from '../api/copyPng';
import { EXPORT_FORMATS } from '../model/exportFormats';
import type { ExportDestination, ExportOptions } from '../model/types';
import { useExport } from '../model/useExport';
import { usePrintKey } from '../model/usePrintKey';

type Props = {
  tree: MapTree;
  options: ExportOptions;
  onRequestPdf: () => void;
};

export function ExportActions({ tree, options, onRequestPdf }: Props) {
  const { t } = useTranslation(['export', 'common']);
  const { exportMap, cancelExport, progress } = useExport();
  const { format } = options;
  const startExport = (destination: ExportDestination) =>
    void exportMap(tree, options, destination);
  usePrintKey(format === 'pdf' ? () => startExport('printer') : onRequestPdf);

  const getSecondaryAction = () => {
    if (progress !== null) {
      return { label: t('common:cancel'), onPress: cancelExport };
    }
    if (format === 'pdf') {
      return { label: t('print'), onPress: () => startExport('printer') };
    }
    return format === 'png' && copyPng
      ? { label: t('copyImage'), onPress: () => startExport('clipboard') }
      : null;
  };
  const secondaryAction = getSecondaryAction();

  return (
    <XStack gap={8} alignItems="stretch">
      {progress !== null && (
        <Box position="absolute" top={-10} left={0} right={0}>
          <ProgressBar label={t('progress')} progress={progress} />
        </Box>
      )}
      {secondaryAction && (
        <Button
          variant="secondary"
          isRepeatable={false}
          flex={1}
          paddingHorizontal={4}
          {...secondaryAction}
        />
      )}
      <Button
        variant="primary"
        flex={1}
        paddingHorizontal={4}
        label={t('action', { format: EXPORT_FORMATS[format].name })}
        isLoading={progress !== null}
        onPress={() => startExport('file')}
      />
    </XStack>
  );
}
