import { useTranslation } from 'react-i18next';

import { useIsWideLayout } from '@shared/lib/hooks/useIsWideLayout';
import { Button } from '@shared/ui/Button';
import { Sheet } from '@shared/ui/Sheet';

import { DetailsField, type DetailsFieldProps } from './DetailsField';

type Props = DetailsFieldProps & { onClose: () => void };

export function DetailsSheet({ onClose, ...fieldProps }: Props) {
  const { t } = useTranslation(['content', 'common']);

  return (
    <Sheet
      isOpen
      isDimmed={!useIsWideLayout()}
      title={t('actions.details')}
      onClose={onClose}
      footer={<Button label={t('common:done')} onPress={onClose} />}
    >
      <DetailsField {...fieldProps} />
    </Sheet>
  );
}
