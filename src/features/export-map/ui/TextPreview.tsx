import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet } from 'react-native';

import type { MapTree } from '@abstract/records/tree';
import { serializeMarkdown } from '@shared/lib/outline/markdown/serializeMarkdown';
import { YStack } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';

import { serializeMapJson } from '../lib/serializeMapJson';
import { PreviewFrame } from './PreviewFrame';

const MAX_LINE_COUNT = 60;
/** A browser collapses ordinary spaces in single-line text. */
const NO_BREAK_SPACE = '\u00A0';
const SERIALIZERS = { md: serializeMarkdown, json: serializeMapJson };
const MONOSPACE_STYLE = {
  fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
};

type Props = { tree: MapTree; format: keyof typeof SERIALIZERS };

export function TextPreview({ tree, format }: Props) {
  const { t } = useTranslation('transfer');
  const lines = useMemo(() => {
    const nodes = tree.nodes.slice(0, MAX_LINE_COUNT);
    const allLines = SERIALIZERS[format]({ ...tree, nodes })
      .trimEnd()
      .split('\n');
    return allLines.length > MAX_LINE_COUNT
      ? [...allLines.slice(0, MAX_LINE_COUNT), '…']
      : allLines;
  }, [tree, format]);

  return (
    <PreviewFrame>
      <ScrollView
        role="region"
        aria-label={t('export.preview')}
        tabIndex={0}
        nestedScrollEnabled
        style={StyleSheet.absoluteFill}
      >
        <YStack padding={14}>
          {lines.map((line, index) => (
            <Text
              key={index}
              numberOfLines={1}
              fontSize={13}
              lineHeight={20}
              style={MONOSPACE_STYLE}
            >
              {line.replace(/^ */, indent =>
                NO_BREAK_SPACE.repeat(indent.length),
              ) || NO_BREAK_SPACE}
            </Text>
          ))}
        </YStack>
      </ScrollView>
    </PreviewFrame>
  );
}
