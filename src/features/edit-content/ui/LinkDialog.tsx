import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_LINK_URL_LENGTH } from '@abstract/records/limits';
import type { NodeRecord } from '@abstract/records/types';
import { updateNode } from '@entities/map/model/commands/nodeCommands';
import { executeCommand } from '@entities/map/model/executeCommand';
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
  const [draft, setDraft] = useState(storedUrl);
  const [error, setError] = useState<string | null>(null);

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
      closesOnBackdrop={draft === storedUrl}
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
        label={t('link.field')}
        autoFocus
        selectTextOnFocus
        inputMode="url"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        blurOnSubmit={false}
        value={draft}
        error={error}
        onChangeText={text => {
          setDraft(text);
          setError(null);
        }}
        onSubmitEditing={submitDraft}
      />
      <MapPicker record={record} onSelect={mapId => saveLinks(draft, mapId)} />
    </Dialog>
  );
}
