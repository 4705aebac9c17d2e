import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ReviewAnswer } from '@entities/review/model/types';
import { MARKER_COLOR_VALUES } from '@shared/config/mapColors';
import { useThemeColor } from '@shared/config/theme/useThemeColors';

/** The gaps of one row add up to about this. */
const TOTAL_GAP = 80;
const MAX_GAP = 4;

type Props = { itemCount: number; answers: ReviewAnswer[] };

/** One segment per question, in the colour of its result. */
export const RoundProgress = memo(function RoundProgress({
  itemCount,
  answers,
}: Props) {
  const { t } = useTranslation('review');
  const colors = {
    known: MARKER_COLOR_VALUES.green,
    missed: MARKER_COLOR_VALUES.orange,
    excluded: MARKER_COLOR_VALUES.gray,
    current: useThemeColor('$text'),
    pending: useThemeColor('$border'),
  };
  const getColor = (index: number) =>
    colors[
      answers[index]?.result ??
        (index === answers.length ? 'current' : 'pending')
    ];

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('title')}
      aria-valuemin={0}
      aria-valuemax={itemCount}
      aria-valuenow={answers.length}
      style={[
        styles.row,
        { gap: Math.min(MAX_GAP, Math.floor(TOTAL_GAP / itemCount)) },
      ]}
    >
      {Array.from({ length: itemCount }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, { backgroundColor: getColor(index) }]}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', height: 10, transform: [{ skewX: '-16deg' }] },
  segment: { flex: 1, borderRadius: 2 },
});
