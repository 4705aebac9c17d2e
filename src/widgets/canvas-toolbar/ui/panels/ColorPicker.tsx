import { useTranslation } from 'react-i18next';

import type { StrokeColor } from '@abstract/records/types';
import { ColorSwatch } from '@shared/ui/ColorSwatch';
import { RadioGroup } from '@shared/ui/RadioGroup';

type Props<Color> = {
  colors: readonly Color[];
  colorValues: Record<Color & string, string>;
  value: Color | null;
  /** Limits the length of a row, so that the rows are equally long. */
  maxWidth?: number;
  onChange: (color: Color) => void;
};

export function ColorPicker<Color extends StrokeColor>({
  colors,
  colorValues,
  value,
  maxWidth,
  onChange,
}: Props<Color>) {
  const { t } = useTranslation(['canvas', 'common']);

  return (
    <RadioGroup
      label={t('tools.color')}
      alignSelf="center"
      justifyContent="center"
      maxWidth={maxWidth}
    >
      {colors.map(color => (
        <ColorSwatch
          key={color}
          color={colorValues[color]}
          label={t(`common:colors.${color}`)}
          isSelected={color === value}
          onPress={() => onChange(color)}
        />
      ))}
    </RadioGroup>
  );
}
