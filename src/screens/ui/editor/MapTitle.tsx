import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { selectOpenMap } from '@entities/map/model/documentSlice';
import { estimatedTextEngine } from '@entities/scene/lib/text/estimatedTextEngine';
import { useIsScreenFocused } from '@shared/lib/hooks/useIsScreenFocused';
import { useAppSelector } from '@shared/lib/store/hooks';
import { Heading } from '@shared/ui/Heading';
import { IconButton } from '@shared/ui/IconButton';
import { XStack } from '@shared/ui/Stacks';

import { SaveIndicator } from './SaveIndicator';

/** Below this window width, the bar's buttons leave the title 100 to 180 px. */
const MIN_WIDTH_WITH_LARGE_TITLE = 450;
const SHORT_TITLE_STYLE = { fontSize: 24, lineHeight: 34, maxWidth: 86 };

const LARGE_TITLE_PROPS = {
  fontSize: SHORT_TITLE_STYLE.fontSize,
  lineHeight: SHORT_TITLE_STYLE.lineHeight,
  numberOfLines: 1,
  paddingLeft: 2,
  paddingRight: 10,
};
const COMPACT_TITLE_PROPS = {
  fontSize: 17,
  lineHeight: 21,
  numberOfLines: 2,
  fillsLines: true,
  paddingRight: 4,
  // The descenders of the last line extend below `lineHeight`.
  paddingBottom: 2,
};

const isShortTitle = (title: string) =>
  estimatedTextEngine.measureText(title, SHORT_TITLE_STYLE).height ===
  SHORT_TITLE_STYLE.lineHeight;

export function MapTitle() {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const mapTitle = useAppSelector(state => selectOpenMap(state)?.title.trim());
  const title = mapTitle || t('untitledMap');
  const setsScreenTitle = useIsScreenFocused() && mapTitle !== undefined;
  const isCompact =
    useWindowDimensions().width < MIN_WIDTH_WITH_LARGE_TITLE &&
    !isShortTitle(title);

  useEffect(() => {
    if (setsScreenTitle) {
      navigation.setOptions({ title });
    }
  }, [navigation, setsScreenTitle, title]);

  return (
    <XStack flexGrow={1} flexShrink={1}>
      <IconButton
        icon="chevron-left"
        label={t('back')}
        onPress={() => navigation.goBack()}
      />
      <Heading
        level={1}
        flexShrink={1}
        {...(isCompact ? COMPACT_TITLE_PROPS : LARGE_TITLE_PROPS)}
      >
        {title}
      </Heading>
      <SaveIndicator />
    </XStack>
  );
}
