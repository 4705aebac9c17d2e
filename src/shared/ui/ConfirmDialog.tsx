import { useTranslation } from 'react-i18next';

import { useConfirmationKeys } from '@shared/lib/keyboard/useConfirmationKeys';

import { Button } from './Button';
import { Dialog } from './Dialog';

type Props = {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The confirmed action is running, so Cancel is no longer offered. */
  isLoading?: boolean;
  isNotice?: boolean;
  /** Only for an action that can be undone. */
  confirmsOnEnter?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading,
  confirmsOnEnter = false,
  onConfirm,
  onCancel,
  ...dialogProps
}: Props) {
  const { t } = useTranslation('common');
  useConfirmationKeys(
    confirmsOnEnter && dialogProps.isOpen,
    onConfirm,
    onCancel,
  );

  return (
    <Dialog
      {...dialogProps}
      onClose={isLoading ? null : onCancel}
      actions={
        <>
          {!isLoading && (
            <Button
              variant="ghost"
              label={cancelLabel ?? t('cancel')}
              onPress={onCancel}
            />
          )}
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            {...(confirmsOnEnter && { autoFocus: true })}
            isLoading={isLoading}
            onPress={onConfirm}
          />
        </>
      }
    />
  );
}
