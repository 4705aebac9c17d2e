import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { getLocalDay } from '@abstract/records/reviewStates';
import { TOUCH_TARGET_SIZE } from '@shared/config/theme/metrics';
import { useCurrentTime } from '@shared/lib/hooks/useCurrentTime';
import { useAppSelector } from '@shared/lib/store/hooks';
import { Icon } from '@shared/ui/Icon';
import { Text } from '@shared/ui/Text';
import { Touchable } from '@shared/ui/Touchable';

import { selectDueCount } from '../model/dueSelectors';

/** A narrower header fits only the number. */
const MIN_WIDTH_WITH_LABEL = 380;

export function ReviewChip() {
  const { t } = useTranslation('review');
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const day = getLocalDay(useCurrentTime());
  const count = useAppSelector(state => selectDueCount(state, day));
  if (count === 0) {
    return null;
  }
  const label = t('due', { count });

  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate('Review')}
      flexDirection="row"
      alignItems="center"
      flexShrink={1}
      gap={7}
      minHeight={TOUCH_TARGET_SIZE}
      paddingHorizontal={15}
      borderRadius="$round"
      backgroundColor="$highlight"
      hoverStyle={{ backgroundColor: '$highlight', opacity: 0.92 }}
      pressStyle={{ backgroundColor: '$highlight', opacity: 0.78 }}
    >
      <Icon name="layers" size={18} color="$onHighlight" />
      <Text
        variant="label"
        color="$onHighlight"
        numberOfLines={1}
        flexShrink={1}
      >
        {width < MIN_WIDTH_WITH_LABEL ? count : label}
      </Text>
    </Touchable>
  );
}
