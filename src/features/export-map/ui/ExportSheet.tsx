import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { PlusBadge } from '@entities/entitlement/ui/PlusBadge';
import { Sheet } from '@shared/ui/Sheet';
import { YStack } from '@shared/ui/Stacks';
import { Switch } from '@shared/ui/Switch';
import { Text } from '@shared/ui/Text';

import { isImageFormat } from '../model/exportFormats';
import { useExportOptions } from '../model/useExportOptions';
import { useExportScope } from '../model/useExportScope';
import { ExportActions } from './ExportActions';
import { FormatPicker } from './options/FormatPicker';
import { PdfOptions } from './options/PdfOptions';
import { ScaleOptions } from './options/ScaleOptions';
import { ScopeOptions } from './options/ScopeOptions';
import { ExportPreview } from './previews/ExportPreview';

/** The preview takes the free height, so the format control never moves. */
const FORMAT_CONTENT_MAX_HEIGHT = 640;
/** The height of the sheet around that content, and the part of the window that it can take. */
const FRAME_HEIGHT = 331;
const MAX_SHEET_HEIGHT_RATIO = 0.96;
const MIN_SHEET_MARGIN = 32;
/** Below this height the options precede the preview, so that they need no scrolling. */
const MIN_PREVIEW_FIRST_HEIGHT = 300;

type Props = { onClose: () => void };

export function ExportSheet({ onClose }: Props) {
  const { t } = useTranslation('export');
  const { options, setFormat, ...setters } = useExportOptions('png');
  const { format } = options;
  const scope = useExportScope(format);
  const { tree } = scope;
  const { height } = useWindowDimensions();
  const contentHeight = Math.min(
    FORMAT_CONTENT_MAX_HEIGHT,
    height * MAX_SHEET_HEIGHT_RATIO - FRAME_HEIGHT,
    height - MIN_SHEET_MARGIN - FRAME_HEIGHT,
  );
  const isPreviewFirst = contentHeight >= MIN_PREVIEW_FIRST_HEIGHT;

  if (!tree) {
    return null;
  }
  const preview = <ExportPreview tree={tree} options={options} />;
  return (
    <Sheet
      isOpen
      title={t('title')}
      onClose={onClose}
      footer={
        <ExportActions
          tree={tree}
          options={options}
          onRequestPdf={() => setFormat('pdf')}
        />
      }
    >
      <YStack gap={12}>
        <FormatPicker value={format} onChange={setFormat} />
        <YStack gap={10} minHeight={contentHeight}>
          <Text variant="secondary" aria-live="polite">
            {t(`descriptions.${format}`)}
          </Text>
          {isPreviewFirst && preview}
          {format === 'png' && (
            <ScaleOptions
              tree={tree}
              options={options}
              onChange={setters.setScale}
            />
          )}
          <YStack>
            {format === 'pdf' && (
              <PdfOptions
                tree={tree}
                options={options.print}
                onChange={setters.updatePrintOptions}
              />
            )}
            {isImageFormat(format) && (
              <Switch
                label={t('includeMark')}
                value={options.includeMark}
                onChange={setters.setIncludeMark}
              />
            )}
            {(format === 'png' || format === 'svg') && (
              <Switch
                label={t('transparent')}
                badge={<PlusBadge />}
                value={options.isTransparent}
                onChange={setters.setIsTransparent}
              />
            )}
            <ScopeOptions scope={scope} />
          </YStack>
          {!isPreviewFirst && preview}
        </YStack>
      </YStack>
    </Sheet>
  );
}
