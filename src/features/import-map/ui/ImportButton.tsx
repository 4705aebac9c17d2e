import { useTranslation } from 'react-i18next';

import { useServices } from '@shared/lib/store/hooks';
import { IconButton } from '@shared/ui/IconButton';

import { useMapImport } from '../model/useMapImport';
import { DropTarget } from './DropTarget';
import { ImportDialog } from './ImportDialog';

type Props = { onOpenMap: (mapId: string) => void };

export function ImportButton({ onOpenMap }: Props) {
  const { t } = useTranslation('transfer');
  const { files } = useServices();
  const { state, isBusy, startImport, closeSummary } = useMapImport(onOpenMap);

  return (
    <>
      <IconButton
        icon="download"
        label={t('import.title')}
        onPress={() => startImport(files.pickFiles())}
      />
      {state && <ImportDialog state={state} onCloseSummary={closeSummary} />}
      <DropTarget
        title={t('import.dropTitle')}
        message={t('import.formats')}
        isDisabled={isBusy}
        onDrop={startImport}
      />
    </>
  );
}
