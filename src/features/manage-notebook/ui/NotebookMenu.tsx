import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Notebook } from '@entities/map/lib/notebooks';
import { useAppDispatch } from '@shared/lib/store/hooks';
import { ConfirmDialog } from '@shared/ui/ConfirmDialog';
import { Menu } from '@shared/ui/Menu';
import type { MenuAnchor } from '@shared/ui/menuTypes';

import { replaceNotebook } from '../model/notebookThunks';
import { NotebookDialog } from './NotebookDialog';

const ACTIONS = [
  { action: 'rename', icon: 'edit-2' },
  { action: 'recolor', icon: 'droplet' },
  {
    action: 'remove',
    icon: 'minus-circle',
    isDestructive: true,
    hasSeparator: true,
  },
] as const;

type DialogState = {
  action: (typeof ACTIONS)[number]['action'];
  notebook: Notebook;
};

type Props = {
  target: { notebook: Notebook; anchor: MenuAnchor } | null;
  onClose: () => void;
};

export function NotebookMenu({ target, onClose }: Props) {
  const { t } = useTranslation(['library', 'common']);
  const dispatch = useAppDispatch();
  const [dialog, setDialog] = useState<DialogState | null>(null);
  const closeDialog = () => setDialog(null);

  const renderDialog = ({ action, notebook }: DialogState) => {
    const submitReplacement = (replacement: Notebook | null) => {
      closeDialog();
      void dispatch(replaceNotebook(notebook.name, replacement));
    };
    return action === 'remove' ? (
      <ConfirmDialog
        isOpen
        isDestructive
        title={t('notebooks.removeTitle')}
        message={t('notebooks.removeMessage', { name: notebook.name })}
        confirmLabel={t('notebooks.remove')}
        onConfirm={() => submitReplacement(null)}
        onCancel={closeDialog}
      />
    ) : (
      <NotebookDialog
        title={t('notebooks.edit')}
        submitLabel={t('common:save')}
        initialValue={notebook}
        focusesName={action === 'rename'}
        onSubmit={submitReplacement}
        onClose={closeDialog}
      />
    );
  };

  return (
    <>
      {target && (
        <Menu
          anchor={target.anchor}
          label={t('notebooks.actions', { name: target.notebook.name })}
          items={ACTIONS.map(({ action, ...item }) => ({
            ...item,
            label: t(`notebooks.${action}`),
            onSelect: () => setDialog({ action, notebook: target.notebook }),
          }))}
          onClose={onClose}
        />
      )}
      {dialog && renderDialog(dialog)}
    </>
  );
}
