import { useTranslation } from 'react-i18next';

import { Sheet, type SheetInset } from '@shared/ui/Sheet';

import { MapStyleForm } from './MapStyleForm';

type Props = {
  isOpen: boolean;
  onClose: () => void;
  onInsetChange?: (inset: SheetInset) => void;
};

export function MapStyleSheet(props: Props) {
  const { t } = useTranslation('style');

  return (
    <Sheet title={t('title')} isDimmed={false} {...props}>
      <MapStyleForm />
    </Sheet>
  );
}
