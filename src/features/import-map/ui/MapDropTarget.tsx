import { useTranslation } from 'react-i18next';

import { selectAcceptsFiles } from '@entities/editor/model/editorModes';
import { formatOmissions } from '@shared/lib/outline/formatOmissions';
import { useAppSelector } from '@shared/lib/store/hooks';
import type { InputFile } from '@shared/services/files/types';
import { showToast } from '@shared/ui/showToast';

import { useImport } from '../model/useImport';
import { DropTarget } from './DropTarget';
import { ImportDialog } from './ImportDialog';

type Props = {
  /** Returns the dropped files that are to be imported. */
  filterFiles: (files: InputFile[]) => InputFile[];
};

/** Adds files that are dropped on the open map under its selection. */
export function MapDropTarget({ filterFiles }: Props) {
  const { t } = useTranslation('transfer');
  const acceptsFiles = useAppSelector(selectAcceptsFiles);
  const { state, isBusy, startImport, closeSummary } = useImport(
    async () => (await import('../model/insertFiles')).insertFiles,
    ({ insertedNodeCount: count, omissions }) => {
      const title = t('import.inserted', { count });
      showToast(
        omissions.length > 0
          ? {
              message: `${title}\n${formatOmissions(omissions)}`,
              isExtended: true,
            }
          : { message: title },
      );
      return true;
    },
  );

  return (
    <>
      {state && <ImportDialog state={state} onCloseSummary={closeSummary} />}
      <DropTarget
        title={t('import.dropOnMapTitle')}
        message={t('import.dropOnMapMessage')}
        isDisabled={isBusy || !acceptsFiles}
        onDrop={files => startImport(filterFiles(files))}
      />
    </>
  );
}
