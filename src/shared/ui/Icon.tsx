import type { FeatherIconName } from '@react-native-vector-icons/feather/static';

import type { ThemeColor } from '@shared/config/theme/themes';
import { useThemeColor } from '@shared/config/theme/useThemeColors';

import { IconGlyph } from './IconGlyph';

export type IconName = FeatherIconName;

type Props = { name: IconName; size?: number; color?: ThemeColor };

export function Icon({ name, size = 20, color = '$text' }: Props) {
  return <IconGlyph name={name} size={size} color={useThemeColor(color)} />;
}
