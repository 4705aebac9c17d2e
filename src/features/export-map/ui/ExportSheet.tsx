import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { PlusBadge } from '@entities/entitlement/ui/PlusBadge';
import { selectTree } from '@entities/map/model/documentSlice';
import { useAppSelector } from '@shared/lib/store/hooks';
import { OptionGroup } from '@shared/ui/OptionGroup';
import { Sheet } from '@shared/ui/Sheet';
import { YStack } from '@shared/ui/Stacks';
import { Switch } from '@shared/ui/Switch';
import { Text } from '@shared/ui/Text';

import { EXPORT_FORMATS } from '../model/types';
import { useExportOptions } from '../model/useExportOptions';
import { ExportButton } from './ExportButton';
import { ImagePreview } from './ImagePreview';
import { ScaleOptions } from './ScaleOptions';
import { TextPreview } from './TextPreview';

/** The preview takes the free height, so the format control never moves. */
const FORMAT_CONTENT_MAX_HEIGHT = 480;
const FORMAT_CONTENT_HEIGHT_RATIO = 0.58;

type Props = { isOpen: boolean; onClose: () => void };

export function ExportSheet({ isOpen, onClose }: Props) {
  const { t } = useTranslation('transfer');
  const tree = useAppSelector(state => (isOpen ? selectTree(state) : null));
  const { options, setFormat, setScale, setIncludeMark, setIsTransparent } =
    useExportOptions();
  const { format } = options;
  const windowHeight = useWindowDimensions().height;

  if (!tree) {
    return null;
  }
  return (
    <Sheet
      isOpen
      title={t('export.title')}
      onClose={onClose}
      footer={<ExportButton tree={tree} options={options} />}
    >
      <YStack gap={12}>
        <OptionGroup
          label={t('export.format')}
          isLabelHidden
          options={EXPORT_FORMATS.map(value => ({
            value,
            label: value.toUpperCase(),
          }))}
          value={format}
          onChange={setFormat}
        />
        <YStack
          gap={12}
          minHeight={Math.min(
            FORMAT_CONTENT_MAX_HEIGHT,
            windowHeight * FORMAT_CONTENT_HEIGHT_RATIO,
          )}
        >
          <Text variant="secondary">
            {t(`export.formats.${format}.description`)}
          </Text>
          {format === 'md' || format === 'json' ? (
            <TextPreview tree={tree} format={format} />
          ) : (
            <>
              <ImagePreview tree={tree} options={options} />
              {format === 'png' && (
                <ScaleOptions
                  tree={tree}
                  options={options}
                  onChange={setScale}
                />
              )}
              <YStack>
                <Switch
                  label={t('export.includeMark')}
                  value={options.includeMark}
                  onChange={setIncludeMark}
                />
                <Switch
                  label={t('export.transparent')}
                  badge={<PlusBadge />}
                  value={options.isTransparent}
                  onChange={setIsTransparent}
                />
              </YStack>
            </>
          )}
        </YStack>
      </YStack>
    </Sheet>
  );
}
