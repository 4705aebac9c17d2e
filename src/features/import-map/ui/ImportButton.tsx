import { useTranslation } from 'react-i18next';

import { IconButton } from '@shared/ui/IconButton';

import { useImport } from '../model/useImport';
import { DropTarget } from './DropTarget';
import { ImportDialog } from './ImportDialog';

type Props = { onOpenMap: (mapId: string) => void };

export function ImportButton({ onOpenMap }: Props) {
  const { t } = useTranslation('transfer');
  const { state, startImport, closeSummary } = useImport(onOpenMap);
  const isBusy = state !== null && state.phase !== 'finished';

  return (
    <>
      <IconButton
        icon="download"
        label={t('import.title')}
        onPress={() => startImport()}
      />
      {state && <ImportDialog state={state} onCloseSummary={closeSummary} />}
      <DropTarget isDisabled={isBusy} onDrop={startImport} />
    </>
  );
}
