import { useTranslation } from 'react-i18next';

import { MAX_LINK_URL_LENGTH } from '@abstract/records/limits';
import type { NodeRecord } from '@abstract/records/types';
import { updateNode } from '@entities/map/model/commands/nodeCommands';
import { executeCommand } from '@entities/map/model/executeCommand';
import { useTextDraft } from '@shared/lib/hooks/useTextDraft';
import { useAppDispatch } from '@shared/lib/store/hooks';
import { Button } from '@shared/ui/Button';
import { Dialog } from '@shared/ui/Dialog';
import { FormActions } from '@shared/ui/FormActions';
import { TextField } from '@shared/ui/TextField';

import { parseLinkInput } from '../lib/parseLinkInput';
import { MapPicker } from './MapPicker';

type Props = { record: NodeRecord; onClose: () => void };

export function LinkDialog({ record, onClose }: Props) {
  const { t } = useTranslation(['content', 'common']);
  const dispatch = useAppDispatch();
  const { id, linkUrl: storedUrl = '' } = record;
  const { draft, isUnchanged, setError, fieldProps } = useTextDraft(storedUrl);

  const saveLinks = (address: string, linkedMapId: string | undefined) => {
    const linkUrl = parseLinkInput(address);
    if (linkUrl || !address.trim()) {
      dispatch(executeCommand(updateNode(id, { linkUrl, linkedMapId })));
      onClose();
    } else if (address.length > MAX_LINK_URL_LENGTH) {
      setError(t('link.tooLong', { maxLength: MAX_LINK_URL_LENGTH }));
    } else {
      setError(t('link.invalid'));
    }
  };
  const submitDraft = () => saveLinks(draft, record.linkedMapId);

  return (
    <Dialog
      isOpen
      title={t('actions.link')}
      closesOnBackdrop={isUnchanged}
      onClose={onClose}
      actions={
        <>
          {Boolean(storedUrl || record.linkedMapId) && (
            <Button
              variant="ghost"
              label={t('link.remove')}
              onPress={() => saveLinks('', undefined)}
            />
          )}
          <FormActions
            submitLabel={t('common:save')}
            onSubmit={submitDraft}
            onCancel={onClose}
          />
        </>
      }
    >
      <TextField
        {...fieldProps}
        label={t('link.field')}
        autoFocus
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submitDraft}
      />
      <MapPicker record={record} onSelect={mapId => saveLinks(draft, mapId)} />
    </Dialog>
  );
}
