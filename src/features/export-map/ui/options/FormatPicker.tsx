import { useTranslation } from 'react-i18next';

import { OptionTile } from '@shared/ui/OptionTile';
import { RadioGroup } from '@shared/ui/RadioGroup';
import { YStack } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';

import {
  EXPORT_FORMATS,
  type ExportFormat,
  FORMAT_GROUPS,
} from '../../model/exportFormats';

type Props = { value: ExportFormat; onChange: (format: ExportFormat) => void };

export function FormatPicker({ value, onChange }: Props) {
  const { t } = useTranslation('export');

  return (
    <RadioGroup
      label={t('format')}
      flexWrap="nowrap"
      alignItems="flex-end"
      gap={8}
    >
      {FORMAT_GROUPS.map(({ purpose, formats }) => (
        <YStack key={purpose} flex={1} gap={5}>
          <Text variant="caption" fontWeight="500" textAlign="center">
            {t(`groups.${purpose}`)}
          </Text>
          {formats.map(format => (
            <OptionTile
              key={format}
              option={{ label: EXPORT_FORMATS[format].name }}
              isSelected={format === value}
              onPress={() => onChange(format)}
            />
          ))}
        </YStack>
      ))}
    </RadioGroup>
  );
}
