import { useTranslation } from 'react-i18next';

import { formatOmissions } from '@shared/lib/outline/formatOmissions';
import { Banner } from '@shared/ui/Banner';
import { Button } from '@shared/ui/Button';
import { Dialog } from '@shared/ui/Dialog';
import { ProgressBar } from '@shared/ui/ProgressBar';

import { formatFailure, formatResult } from '../lib/importMessages';
import type { ImportState } from '../model/types';

type Props = { state: ImportState; onCloseSummary: () => void };

/** Every phase renders one `Dialog`, since iOS cannot replace a modal in one commit. */
export function ImportDialog({ state, onCloseSummary }: Props) {
  const { t } = useTranslation(['transfer', 'common']);

  if (state.phase === 'running') {
    return (
      <Dialog
        isOpen
        title={t('import.running')}
        message={state.fileName}
        onClose={state.cancelImport}
        actions={
          <Button
            variant="ghost"
            label={t('common:cancel')}
            onPress={state.cancelImport}
          />
        }
      >
        <ProgressBar label={t('import.running')} progress={state.progress} />
      </Dialog>
    );
  }

  if (state.phase === 'confirming') {
    const declineImport = () => state.resolveConfirmation(false);
    return (
      <Dialog
        isOpen
        title={t('import.plus.title')}
        message={t('import.plus.message')}
        onClose={declineImport}
        actions={
          <>
            <Button
              variant="ghost"
              label={t('common:cancel')}
              onPress={declineImport}
            />
            <Button
              variant="primary"
              label={t('import.plus.confirm')}
              onPress={() => state.resolveConfirmation(true)}
            />
          </>
        }
      />
    );
  }

  const { omissions, failures } = state.summary;
  return (
    <Dialog
      isOpen
      {...formatResult(state.summary)}
      onClose={onCloseSummary}
      actions={
        <Button
          variant="primary"
          label={t('common:ok')}
          onPress={onCloseSummary}
        />
      }
    >
      {failures.map((failure, index) => (
        <Banner
          key={index}
          tone="danger"
          title={failure.fileName}
          message={formatFailure(failure)}
        />
      ))}
      {omissions.length > 0 && <Banner message={formatOmissions(omissions)} />}
    </Dialog>
  );
}
