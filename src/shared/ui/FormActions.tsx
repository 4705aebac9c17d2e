import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { XStack } from './Stacks';

type Props = {
  submitLabel: string;
  onSubmit: () => void;
  onCancel: () => void;
};

export function FormActions({ submitLabel, onSubmit, onCancel }: Props) {
  const { t } = useTranslation('common');

  return (
    <XStack flexShrink={1} flexWrap="wrap" justifyContent="flex-end" gap={8}>
      <Button variant="ghost" label={t('cancel')} onPress={onCancel} />
      <Button label={submitLabel} onPress={onSubmit} />
    </XStack>
  );
}
