import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@shared/lib/store/hooks';
import { Badge } from '@shared/ui/Badge';

import { selectHasPlus } from '../model/selectors';

/** Marks a control that opens the paywall. Hidden from users who have Plus. */
export function PlusBadge() {
  const { t } = useTranslation('common');
  const hasPlus = useAppSelector(selectHasPlus);

  return !hasPlus && <Badge label={t('plus')} />;
}
