import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Platform,
  StyleSheet,
  Text,
  TextInput,
  type TextInputKeyPressEvent,
  View,
} from 'react-native';

import { MAX_NODE_TEXT_LENGTH } from '@abstract/records/limits';
import type { MapFont, NodeRecord } from '@abstract/records/types';
import { setNodeText } from '@entities/map/model/commands/nodeCommands';
import { executeCommand } from '@entities/map/model/executeCommand';
import { selectionActions } from '@entities/map/model/selectionSlice';
import { useDraftProtection } from '@entities/map/model/useDraftProtection';
import { useThemeColors } from '@shared/config/theme/useThemeColors';
import { createId } from '@shared/lib/createId';
import { getMapFontStyle } from '@shared/lib/fonts/getMapFontStyle';
import type { KeyDownEvent } from '@shared/lib/keyboard/createKeyDownProps';
import { isComposingKey } from '@shared/lib/keyboard/isComposingKey';
import { useAppDispatch } from '@shared/lib/store/hooks';
import { focusAtIndex, getSelectionRange } from '@shared/lib/text/textCaret';
import { LengthCounter } from '@shared/ui/LengthCounter';

import { resolveRowKey } from '../lib/resolveRowKey';
import { resolveTextChange } from '../lib/resolveTextChange';
import { getFontSize, LINE_HEIGHT, MIN_ROW_HEIGHT } from '../lib/rowMetrics';
import type { CaretPosition } from '../model/performRowAction';
import type { RowActionHandler } from '../model/useRowActions';

export type OutlineInputProps = {
  record: NodeRecord;
  depth: number;
  font: MapFont;
  isMultiline: boolean;
  focusRequest: CaretPosition | null;
  onFocusApplied: () => void;
  onAction: RowActionHandler;
  onPaste: (nodeId: string, outlineText: string) => void;
};

export function OutlineInput({
  record: { id: nodeId, text },
  depth,
  font,
  isMultiline,
  focusRequest,
  onFocusApplied,
  onAction,
  onPaste,
}: OutlineInputProps) {
  const { t } = useTranslation('outline');
  const dispatch = useAppDispatch();
  const colors = useThemeColors();
  const inputRef = useRef<TextInput>(null);
  const reportedSelection = useRef({ start: text.length, end: text.length });
  /** Set while focused, so that the typing of one visit is one undo step. */
  const [historyKey, setHistoryKey] = useState<string>();
  const element = useMemo(
    () => ({ kind: 'node', id: nodeId }) as const,
    [nodeId],
  );
  useDraftProtection(historyKey ? element : null);

  useLayoutEffect(() => {
    if (focusRequest && inputRef.current) {
      const caretIndex = focusRequest.caretIndex ?? text.length;
      reportedSelection.current = { start: caretIndex, end: caretIndex };
      focusAtIndex(inputRef.current, caretIndex);
      onFocusApplied();
    }
  }, [focusRequest, onFocusApplied, text.length]);

  const handleTextChange = (nextText: string) => {
    const change = resolveTextChange(
      text,
      nextText,
      reportedSelection.current.start,
    );
    if ('outlineText' in change) {
      onPaste(nodeId, change.outlineText);
    } else {
      dispatch(executeCommand(setNodeText(nodeId, change.text), historyKey));
    }
  };

  const handleKey = (event: Partial<KeyDownEvent>) => {
    const selection = inputRef.current
      ? getSelectionRange(inputRef.current, reportedSelection.current)
      : reportedSelection.current;
    const action = resolveRowKey(event, {
      selection,
      textLength: text.length,
      isMultiline,
    });
    if (action) {
      onAction(action, { nodeId, caretIndex: selection.start });
    }
    return action !== undefined;
  };

  const handleKeyPress = (event: TextInputKeyPressEvent) => {
    // Phones report Enter through onSubmitEditing.
    const isSubmit = Platform.OS !== 'web' && event.nativeEvent.key === 'Enter';
    if (
      !isSubmit &&
      !isComposingKey(event.nativeEvent) &&
      handleKey(event.nativeEvent)
    ) {
      event.preventDefault();
    }
  };

  const textStyle = [styles.text, getMapFontStyle(font, getFontSize(depth))];

  return (
    <View style={styles.container}>
      <View>
        {/* Gives the input the height of its wrapped text on every platform. */}
        <Text aria-hidden style={[textStyle, styles.hidden]}>
          {`${text} `}
        </Text>
        <TextInput
          ref={inputRef}
          multiline
          scrollEnabled={false}
          submitBehavior="submit"
          value={text}
          aria-label={depth === 0 ? t('rootRow') : t('row', { depth })}
          placeholder={t(depth === 0 ? 'rootPlaceholder' : 'placeholder')}
          placeholderTextColor={colors.textSecondary}
          style={[textStyle, StyleSheet.absoluteFill, { color: colors.text }]}
          onChangeText={handleTextChange}
          onSelectionChange={event => {
            reportedSelection.current = event.nativeEvent.selection;
          }}
          onKeyPress={handleKeyPress}
          onSubmitEditing={() => handleKey({ key: 'Enter' })}
          onFocus={() => {
            setHistoryKey(createId());
            dispatch(selectionActions.setSelection(element));
          }}
          onBlur={() => setHistoryKey(undefined)}
        />
      </View>
      {historyKey !== undefined && (
        <LengthCounter
          length={text.length}
          maxLength={MAX_NODE_TEXT_LENGTH}
          alignSelf="flex-end"
          marginBottom={6}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  text: {
    lineHeight: LINE_HEIGHT,
    paddingTop: (MIN_ROW_HEIGHT - LINE_HEIGHT) / 2,
    paddingBottom: (MIN_ROW_HEIGHT - LINE_HEIGHT) / 2,
    paddingHorizontal: 0,
    overflow: 'hidden',
    // The selected row's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  hidden: { opacity: 0 },
});
