import { StyleSheet, View } from 'react-native';

import type { Paper } from '@entities/scene/lib/shapes/paper';
import { PaperRuling } from '@entities/scene/ui/PaperRuling';

import { INDENT_WIDTH, MIN_ROW_HEIGHT } from '../lib/rowMetrics';

type Props = {
  paper: Paper;
  /** The offsets of the top and the bottom of the rendered rows. */
  startOffset: number;
  endOffset: number;
  viewportHeight: number;
};

/** Covers only the rendered rows, since a view as tall as a long list cannot be drawn. */
export function OutlineRuling({
  paper,
  startOffset,
  endOffset,
  viewportHeight,
}: Props) {
  // On lined paper each row draws its own line, which follows its height.
  const isLined = paper.type === 'lined';
  const spacing = isLined ? MIN_ROW_HEIGHT : INDENT_WIDTH;
  const top = isLined ? endOffset : startOffset - (startOffset % spacing);

  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      <View style={{ top, height: endOffset - top + viewportHeight }}>
        <PaperRuling paper={{ ...paper, spacing }} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', pointerEvents: 'none' },
});
