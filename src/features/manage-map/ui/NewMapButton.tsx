import { useTranslation } from 'react-i18next';

import { Button } from '@shared/ui/Button';

import { useMapCreation } from '../model/useMapCreation';

const FLOATING_STYLE = {
  minHeight: 54,
  paddingHorizontal: 22,
  borderRadius: '$card',
  boxShadow: '0 4px 16px $scrim',
} as const;

type Props = { isFloating?: boolean };

export function NewMapButton({ isFloating = false }: Props) {
  const { t } = useTranslation('library');
  const { openEmptyMap } = useMapCreation();

  return (
    <Button
      icon="plus"
      label={t('newMap')}
      onPress={openEmptyMap}
      {...(isFloating && FLOATING_STYLE)}
    />
  );
}
