import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapTree } from '@abstract/records/tree';
import { OptionGroup } from '@shared/ui/OptionGroup';
import { YStack } from '@shared/ui/Stacks';
import { Switch } from '@shared/ui/Switch';

import type { PrintOptions } from '../../lib/print/types';

const PAPER_SIZE_NAMES = ['a4', 'letter', 'a3'] as const;
const PAGE_MODES = ['singlePage', 'tiled'] as const;

type Props = {
  tree: MapTree;
  options: PrintOptions;
  onChange: (changes: Partial<PrintOptions>) => void;
};

export function PdfOptions({ tree, options, onChange }: Props) {
  const { t } = useTranslation('export', { keyPrefix: 'pdf' });
  const hasDetails = useMemo(
    () => tree.nodes.some(({ record }) => record.details),
    [tree],
  );

  return (
    <>
      <YStack gap={8} paddingBottom={8}>
        <OptionGroup
          label={t('paperSize')}
          isLabelHidden
          options={PAPER_SIZE_NAMES.map(value => ({
            value,
            label: t(`paperSizes.${value}`),
          }))}
          value={options.paperSize}
          onChange={paperSize => onChange({ paperSize })}
        />
        <OptionGroup
          label={t('pages')}
          isLabelHidden
          options={PAGE_MODES.map(value => ({ value, label: t(value) }))}
          value={options.isTiled ? 'tiled' : 'singlePage'}
          onChange={mode => onChange({ isTiled: mode === 'tiled' })}
        />
      </YStack>
      <Switch
        label={t('worksheet')}
        description={t('worksheetDescription')}
        paddingVertical={4}
        value={options.isWorksheet}
        onChange={isWorksheet => onChange({ isWorksheet })}
      />
      {options.isWorksheet && (
        <Switch
          label={t('hints')}
          paddingLeft={16}
          value={options.hasHints}
          onChange={hasHints => onChange({ hasHints })}
        />
      )}
      <Switch
        label={t('saveInk')}
        value={options.savesInk}
        onChange={savesInk => onChange({ savesInk })}
      />
      {hasDetails && (
        <Switch
          label={t('appendix')}
          value={options.hasAppendix}
          onChange={hasAppendix => onChange({ hasAppendix })}
        />
      )}
    </>
  );
}
