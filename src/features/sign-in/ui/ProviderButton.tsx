import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';

import type { IdentityProvider } from '@shared/services/identity/types';
import { Text } from '@shared/ui/Text';
import { Touchable } from '@shared/ui/Touchable';

import { ProviderLogo } from './ProviderLogo';

/** The providers' branding rules fix these colours, so they are not theme tokens. */
const BRAND_COLORS = {
  apple: {
    light: { fill: '#000000', border: '#000000', text: '#FFFFFF' },
    dark: { fill: '#FFFFFF', border: '#FFFFFF', text: '#000000' },
  },
  google: {
    light: { fill: '#FFFFFF', border: '#747775', text: '#1F1F1F' },
    dark: { fill: '#131314', border: '#8E918F', text: '#E3E3E3' },
  },
} as const;

type Props = {
  provider: IdentityProvider;
  isDisabled: boolean;
  onPress: () => void;
};

export function ProviderButton({ provider, isDisabled, onPress }: Props) {
  const { t } = useTranslation('account');
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { fill, border, text } = BRAND_COLORS[provider][scheme];

  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => onPress()}
      flexDirection="row"
      alignItems="center"
      justifyContent="center"
      gap={10}
      minHeight={48}
      paddingHorizontal={16}
      borderWidth={1}
      borderColor={border}
      backgroundColor={fill}
      hoverStyle={{ backgroundColor: fill, opacity: 0.88 }}
      pressStyle={{ backgroundColor: fill, opacity: 0.72 }}
    >
      <ProviderLogo provider={provider} color={text} size={18} />
      <Text color={text} fontWeight="600" flexShrink={1}>
        {t(`signIn.${provider}`)}
      </Text>
    </Touchable>
  );
}
