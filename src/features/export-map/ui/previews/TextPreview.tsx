import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet } from 'react-native';

import type { MapTree } from '@abstract/records/tree';
import { YStack } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';

import type { ExportFormat } from '../../model/exportFormats';
import { listPreviewLines } from '../../model/listPreviewLines';
import { useAsyncResult } from '../../model/useAsyncResult';
import { PendingPreview } from './PendingPreview';
import { PreviewFrame } from './PreviewFrame';

/** A browser collapses ordinary spaces in single-line text. */
const NO_BREAK_SPACE = '\u00A0';
const INDENT_WIDTH = 12;
const LINE_STYLES = {
  source: {
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
  },
  heading: { fontWeight: '700' },
  item: {},
} as const;

type Props = { tree: MapTree; format: ExportFormat };

export function TextPreview({ tree, format }: Props) {
  const { t } = useTranslation('export');
  const { value: lines, hasFailed } = useAsyncResult(
    useCallback(() => listPreviewLines(tree, format), [tree, format]),
  );

  if (!lines) {
    return <PendingPreview hasFailed={hasFailed} />;
  }
  return (
    <PreviewFrame>
      <ScrollView
        role="region"
        aria-label={t('preview')}
        tabIndex={0}
        nestedScrollEnabled
        style={StyleSheet.absoluteFill}
      >
        <YStack padding={14}>
          {lines.map(({ text, kind, indentLevel = 0 }, index) => (
            <Text
              key={index}
              numberOfLines={1}
              fontSize={13}
              lineHeight={20}
              paddingLeft={indentLevel * INDENT_WIDTH}
              style={LINE_STYLES[kind]}
            >
              {text.replace(/^ */, indent =>
                NO_BREAK_SPACE.repeat(indent.length),
              ) || NO_BREAK_SPACE}
            </Text>
          ))}
        </YStack>
      </ScrollView>
    </PreviewFrame>
  );
}
