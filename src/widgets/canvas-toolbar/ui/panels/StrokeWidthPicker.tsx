import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';

import type { StrokeTool } from '@abstract/records/types';
import {
  STROKE_WIDTH_NAMES,
  STROKE_WIDTHS,
} from '@entities/scene/lib/layout/strokeStyles';
import { TOUCH_TARGET_SIZE } from '@shared/config/theme/metrics';
import { useThemeColor } from '@shared/config/theme/useThemeColors';
import { RadioGroup } from '@shared/ui/RadioGroup';
import { Touchable } from '@shared/ui/Touchable';

import { CHECKED_STYLE } from './checkedStyle';

type Props = {
  strokeTool: StrokeTool;
  /** `undefined` is the medium width, and `null` a mix of widths. */
  value: number | undefined | null;
  onChange: (strokeWidth: number | undefined) => void;
};

export function StrokeWidthPicker({ strokeTool, value, onChange }: Props) {
  const { t } = useTranslation('decorations');
  const idleColor = useThemeColor('$text');
  const checkedColor = useThemeColor('$accent');

  return (
    <RadioGroup label={t('width.group')} flexWrap="nowrap">
      {STROKE_WIDTH_NAMES.map(name => {
        const width =
          name === 'medium' ? undefined : STROKE_WIDTHS[strokeTool][name];
        const isChecked = width === value;
        return (
          <Touchable
            key={name}
            role="radio"
            aria-checked={isChecked}
            aria-label={t(`width.${name}`)}
            width={TOUCH_TARGET_SIZE}
            height={TOUCH_TARGET_SIZE}
            alignItems="center"
            justifyContent="center"
            {...(isChecked && CHECKED_STYLE)}
            onPress={() => onChange(width)}
          >
            <Svg aria-hidden width={28} height={28}>
              <Path
                d="M4 19C8 6 12 8 14 14S20 22 24 9"
                fill="none"
                stroke={isChecked ? checkedColor : idleColor}
                strokeWidth={STROKE_WIDTHS.pen[name]}
                strokeLinecap="round"
              />
            </Svg>
          </Touchable>
        );
      })}
    </RadioGroup>
  );
}
