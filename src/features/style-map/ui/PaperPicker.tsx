import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import {
  DEFAULT_PAPER_COLOR,
  DEFAULT_PAPER_TYPE,
  PAPER_COLORS,
  PAPER_TYPES,
} from '@abstract/records/constants';
import type { MapStyle } from '@abstract/records/types';
import { usePlusGate } from '@entities/entitlement/model/usePlusGate';
import { PlusBadgeButton } from '@entities/entitlement/ui/PlusBadgeButton';
import { TOUCH_TARGET_SIZE } from '@shared/config/theme/metrics';
import { OptionGroup } from '@shared/ui/OptionGroup';
import { RadioGroup } from '@shared/ui/RadioGroup';
import { YStack } from '@shared/ui/Stacks';
import { Touchable } from '@shared/ui/Touchable';

import { PaperSample } from './PaperSample';

const SWATCH_RING_WIDTH = 5;
const SWATCH_SIZE = TOUCH_TARGET_SIZE - 2 * SWATCH_RING_WIDTH;
/** In a narrower window the swatches form rows of five and four. */
const SINGLE_ROW_MIN_WINDOW_WIDTH = 428;
const SHORT_ROW_WIDTH = 5 * TOUCH_TARGET_SIZE;
const FREE_PAPER = {
  paperType: DEFAULT_PAPER_TYPE,
  paperColor: DEFAULT_PAPER_COLOR,
};

type Props = { style: MapStyle; onChange: (style: Partial<MapStyle>) => void };

export function PaperPicker({ style, onChange }: Props) {
  const { t } = useTranslation(['style', 'common']);
  const { requirePlus } = usePlusGate('paper');
  const isNarrow = useWindowDimensions().width < SINGLE_ROW_MIN_WINDOW_WIDTH;

  function changePaper<Field extends keyof typeof FREE_PAPER>(
    field: Field,
    value: MapStyle[Field],
  ) {
    const applyChange = () => onChange({ [field]: value });
    if (value === FREE_PAPER[field] || value === style[field]) {
      applyChange();
    } else {
      requirePlus(applyChange);
    }
  }

  return (
    <YStack gap={8}>
      <OptionGroup
        label={t('paper.label')}
        badge={<PlusBadgeButton feature="paper" />}
        options={PAPER_TYPES.map(value => ({
          value,
          label: t(`paper.${value}`),
          preview: (
            <PaperSample
              paperType={value}
              paperColor={style.paperColor}
              width={55}
              height={28}
            />
          ),
        }))}
        value={style.paperType}
        onChange={paperType => changePaper('paperType', paperType)}
      />
      <RadioGroup
        label={t('paper.color')}
        marginHorizontal={-SWATCH_RING_WIDTH}
        {...(isNarrow && { maxWidth: SHORT_ROW_WIDTH })}
      >
        {PAPER_COLORS.map(color => (
          <Touchable
            key={color}
            role="radio"
            aria-label={t(`common:colors.${color}`)}
            aria-checked={color === style.paperColor}
            onPress={() => changePaper('paperColor', color)}
            padding={SWATCH_RING_WIDTH - 2}
            borderWidth={2}
            borderColor={
              color === style.paperColor ? '$primary' : 'transparent'
            }
          >
            <PaperSample
              paperType={style.paperType}
              paperColor={color}
              width={SWATCH_SIZE}
              height={SWATCH_SIZE}
            />
          </Touchable>
        ))}
      </RadioGroup>
    </YStack>
  );
}
