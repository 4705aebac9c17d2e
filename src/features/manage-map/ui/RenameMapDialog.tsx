import { useTranslation } from 'react-i18next';

import { MAX_TITLE_LENGTH } from '@abstract/records/limits';
import type { MapSummary } from '@entities/map/api/types';
import { renameMap } from '@entities/map/model/libraryThunks';
import { useTextDraft } from '@shared/lib/hooks/useTextDraft';
import { useAppDispatch } from '@shared/lib/store/hooks';
import { Dialog } from '@shared/ui/Dialog';
import { FormActions } from '@shared/ui/FormActions';
import { TextField } from '@shared/ui/TextField';

type Props = { summary: MapSummary; onClose: () => void };

export function RenameMapDialog({ summary, onClose }: Props) {
  const { t } = useTranslation(['library', 'common']);
  const dispatch = useAppDispatch();
  const { draft, isUnchanged, setError, fieldProps } = useTextDraft(
    summary.title.replace(/\n/g, ' '),
  );

  const submitTitle = () => {
    const title = draft.trim();
    if (!title) {
      setError(t('rename.emptyError'));
    } else if (title.length > MAX_TITLE_LENGTH) {
      setError(t('rename.lengthError', { maxLength: MAX_TITLE_LENGTH }));
    } else {
      void dispatch(renameMap(summary.id, title));
      onClose();
    }
  };

  return (
    <Dialog
      isOpen
      title={t('rename.title')}
      closesOnBackdrop={isUnchanged}
      onClose={onClose}
      actions={
        <FormActions
          submitLabel={t('common:save')}
          onSubmit={submitTitle}
          onCancel={onClose}
        />
      }
    >
      <TextField
        {...fieldProps}
        label={t('rename.field')}
        autoFocus
        onSubmitEditing={submitTitle}
      />
    </Dialog>
  );
}
