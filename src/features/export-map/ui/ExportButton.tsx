import { useTranslation } from 'react-i18next';

import type { MapTree } from '@abstract/records/tree';
import { Button } from '@shared/ui/Button';
import { ProgressBar } from '@shared/ui/ProgressBar';
import { Box } from '@shared/ui/Stacks';

import type { ExportOptions } from '../model/types';
import { useExport } from '../model/useExport';

type Props = { tree: MapTree; options: ExportOptions };

export function ExportButton({ tree, options }: Props) {
  const { t } = useTranslation('transfer');
  const { exportMap, progress } = useExport();

  return (
    <Box>
      {progress !== null && (
        <Box position="absolute" top={-10} left={0} right={0}>
          <ProgressBar label={t('export.progress')} progress={progress} />
        </Box>
      )}
      <Button
        variant="primary"
        icon="share"
        label={t('export.action', {
          format: t(`export.formats.${options.format}.name`),
        })}
        isLoading={progress !== null}
        onPress={() => void exportMap(tree, options)}
      />
    </Box>
  );
}
