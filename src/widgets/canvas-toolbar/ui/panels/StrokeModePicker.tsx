import { useTranslation } from 'react-i18next';

import type { StrokeMode } from '@entities/editor/model/types';
import { IconButton } from '@shared/ui/IconButton';
import { RadioGroup } from '@shared/ui/RadioGroup';

const MODES = [
  { mode: 'highlighter', icon: 'edit-3' },
  { mode: 'pen', icon: 'pen-tool' },
  { mode: 'eraser', icon: 'delete' },
] as const;

type Props = { value: StrokeMode; onChange: (mode: StrokeMode) => void };

export function StrokeModePicker({ value, onChange }: Props) {
  const { t } = useTranslation('canvas');

  return (
    <RadioGroup label={t('tools.strokeMode')} flex={1}>
      {MODES.map(({ mode, icon }) => (
        <IconButton
          showsLabel
          flexGrow={1}
          key={mode}
          role="radio"
          aria-checked={mode === value}
          aria-pressed={undefined}
          icon={icon}
          label={t(`strokeModes.${mode}`)}
          isSelected={mode === value}
          onPress={() => onChange(mode)}
        />
      ))}
    </RadioGroup>
  );
}
