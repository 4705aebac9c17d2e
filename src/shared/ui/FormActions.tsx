import { useTranslation } from 'react-i18next';

import { Button } from './Button';

type Props = {
  submitLabel: string;
  onSubmit: () => void;
  onCancel: () => void;
};

export function FormActions({ submitLabel, onSubmit, onCancel }: Props) {
  const { t } = useTranslation('common');

  return (
    <>
      <Button variant="ghost" label={t('cancel')} onPress={onCancel} />
      <Button label={submitLabel} onPress={onSubmit} />
    </>
  );
}
