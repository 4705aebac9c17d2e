import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import {
  INK_COLOR,
  NOTE_COLOR_VALUES,
  PAPER_COLOR_VALUES,
} from '@shared/config/mapColors';
import { Box } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';

import { formatPairCode } from '../lib/formatPairCode';

// Handwriting typefaces confuse 5 with S and 2 with Z.
const CODE_FONT_FAMILY = Platform.select({
  ios: 'Menlo',
  android: 'monospace',
  default: 'ui-monospace, Menlo, Consolas, monospace',
});

type Props = { code: string; isExpired: boolean };

/** The code on a taped sticky note. */
export function PairCodeNote({ code, isExpired }: Props) {
  const { t } = useTranslation('sync');

  return (
    <Box
      role="group"
      aria-label={t('code.label')}
      alignItems="center"
      maxWidth="100%"
      marginTop={12}
      paddingHorizontal={22}
      paddingVertical={30}
      backgroundColor={NOTE_COLOR_VALUES.yellow}
      borderRadius={2}
      borderBottomRightRadius={20}
      boxShadow="0 4px 10px $shadow"
      rotate="-2deg"
    >
      <Box
        position="absolute"
        top={-11}
        width={72}
        height={22}
        backgroundColor={PAPER_COLOR_VALUES.kraft}
        opacity={0.75}
        rotate="4deg"
      />
      <Text
        color={INK_COLOR}
        fontSize={32}
        fontWeight="700"
        letterSpacing={3}
        maxFontSizeMultiplier={1.2}
        textAlign="center"
        textDecorationLine={isExpired ? 'line-through' : 'none'}
        userSelect="text"
        style={{ fontFamily: CODE_FONT_FAMILY }}
      >
        {formatPairCode(code)}
      </Text>
    </Box>
  );
}
