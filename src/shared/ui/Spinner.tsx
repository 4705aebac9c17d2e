import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { ThemeColor } from '@shared/config/theme/themes';
import { useThemeColor } from '@shared/config/theme/useThemeColors';

type Props = { label?: string; size?: 'small' | 'large'; color?: ThemeColor };

export function Spinner({
  label,
  size = 'small',
  color = '$textSecondary',
}: Props) {
  const { t } = useTranslation('common');

  return (
    <ActivityIndicator
      aria-label={label ?? t('loading')}
      size={size}
      color={useThemeColor(color)}
    />
  );
}
