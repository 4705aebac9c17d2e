import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { useThemeColors } from '@shared/config/theme/useThemeColors';

import { ToolButton } from './ToolButton';

const MIN_UNSCROLLED_WIDTH = 390;
const MIN_WIDTH_WITH_PEN = 436;

/** Without a button of its own, the pen is chosen in the highlighter's panel. */
export function ToolButtons() {
  const { width } = useWindowDimensions();
  const borderColor = useThemeColors().border;

  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={[
        styles.viewport,
        width < MIN_UNSCROLLED_WIDTH && styles.divided,
        { borderColor },
      ]}
      contentContainerStyle={styles.content}
    >
      <ToolButton id="markerTool" />
      <ToolButton id="stickerTool" />
      <ToolButton id="noteTool" />
      <ToolButton id="highlighterTool" />
      {width >= MIN_WIDTH_WITH_PEN && <ToolButton id="penTool" />}
      <ToolButton id="relationTool" />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Takes the share of the row's spare width that its buttons would.
  viewport: { flexGrow: 6 },
  divided: { borderLeftWidth: 1, borderRightWidth: 1, marginRight: 4 },
  content: { flexGrow: 1 },
});
