import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Dialog } from './Dialog';

type Props = {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading,
  onConfirm,
  onCancel,
  ...dialogProps
}: Props) {
  const { t } = useTranslation('common');

  return (
    <Dialog
      {...dialogProps}
      onClose={onCancel}
      actions={
        <>
          <Button
            variant="ghost"
            label={cancelLabel ?? t('cancel')}
            onPress={onCancel}
          />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            isLoading={isLoading}
            onPress={onConfirm}
          />
        </>
      }
    />
  );
}
