import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';

import {
  editorActions,
  selectToolOptions,
} from '@entities/editor/model/editorSlice';
import { TOUCH_TARGET_SIZE } from '@shared/config/theme/metrics';
import { useThemeColor } from '@shared/config/theme/useThemeColors';
import { useIsWideLayout } from '@shared/lib/hooks/useIsWideLayout';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';
import { Text } from '@shared/ui/Text';
import { Touchable } from '@shared/ui/Touchable';

import { CHECKED_STYLE } from './checkedStyle';

const HAND_PATH =
  'M9 14V4a1.8 1.8 0 0 1 3.6 0v6l5.2 1.1a2.6 2.6 0 0 1 2 2.9l-.6 4.4a4 4 0 0 1-4 3.4h-3a4 4 0 0 1-3.1-1.5l-4.3-5.4a1.7 1.7 0 0 1 2.5-2.3z';

/** Appears once a stylus has been used. */
export function FingerDrawingToggle() {
  const { t } = useTranslation('decorations');
  const dispatch = useAppDispatch();
  const isWide = useIsWideLayout();
  const { touchMode } = useAppSelector(selectToolOptions);
  const isChecked = touchMode === 'draw';
  const color = isChecked ? '$accent' : '$text';
  const iconColor = useThemeColor(color);

  return (
    touchMode !== 'auto' && (
      <Touchable
        role="switch"
        aria-checked={isChecked}
        aria-label={t('fingerDrawing')}
        flexDirection="row"
        alignItems="center"
        gap={6}
        height={TOUCH_TARGET_SIZE}
        paddingHorizontal={10}
        {...(isChecked && CHECKED_STYLE)}
        onPress={() =>
          dispatch(
            editorActions.setToolOptions({
              touchMode: isChecked ? 'pan' : 'draw',
            }),
          )
        }
      >
        <Svg aria-hidden width={24} height={24}>
          <Path
            d={HAND_PATH}
            fill="none"
            stroke={iconColor}
            strokeWidth={1.8}
            strokeLinejoin="round"
          />
        </Svg>
        {isWide && <Text color={color}>{t('fingerDrawing')}</Text>}
      </Touchable>
    )
  );
}
