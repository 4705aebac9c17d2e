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
import {
  selectSelectedNode,
  selectSelectedNodes,
} from '@entities/editor/model/selectionSelectors';
import { selectionActions } from '@entities/editor/model/selectionSlice';
import { useDraftProtection } from '@entities/map/model/useDraftProtection';
import type { CaretPosition } from '@features/edit-outline/model/rowThunks';
import { useThemeColors } from '@shared/config/theme/useThemeColors';
import { createId } from '@shared/lib/createId';
import { getMapFontStyle } from '@shared/lib/fonts/getMapFontStyle';
import { getOutlineStyle } from '@shared/lib/fonts/getOutlineStyle';
import type { KeyPress } from '@shared/lib/keyboard/formatKeyPress';
import { isComposingKey } from '@shared/lib/keyboard/isComposingKey';
import { useAppDispatch, useAppStore } from '@shared/lib/store/hooks';
import { describeTextChange } from '@shared/lib/text/describeTextChange';
import { focusAtIndex, getSelectionRange } from '@shared/lib/text/textCaret';
import { HiddenDescription } from '@shared/ui/HiddenDescription';
import { LengthCounter } from '@shared/ui/LengthCounter';

import { resolveRowKey } from '../lib/resolveRowKey';
import { getFontSize, LINE_HEIGHT, MIN_ROW_HEIGHT } from '../lib/rowMetrics';
import {
  changeRowText,
  handleRowClick,
  type RowClickEvent,
} from '../model/rowInputThunks';
import type { RowActionHandler } from '../model/useRowActions';

/** In em. */
const BOLD_WIDTH = 0.05;

export type OutlineInputProps = {
  record: NodeRecord;
  depth: number;
  font: MapFont;
  /** Read by a screen reader after the text. */
  description: string;
  focusRequest: CaretPosition | null;
  onFocusApplied: () => void;
  onAction: RowActionHandler;
};

export function OutlineInput({
  record: { id: nodeId, text, textStyles },
  depth,
  font,
  description,
  focusRequest,
  onFocusApplied,
  onAction,
}: OutlineInputProps) {
  const { t } = useTranslation('outline');
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const colors = useThemeColors();
  const inputRef = useRef<TextInput>(null);
  const isMultiline = useRef(false);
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
      if (
        focusRequest.caretIndex !== undefined ||
        !inputRef.current.isFocused()
      ) {
        const caretIndex = focusRequest.caretIndex ?? text.length;
        reportedSelection.current = { start: caretIndex, end: caretIndex };
        focusAtIndex(inputRef.current, caretIndex);
      }
      onFocusApplied();
    }
  }, [focusRequest, onFocusApplied, text.length]);

  const handleTextChange = (nextText: string) =>
    dispatch(
      changeRowText(
        nodeId,
        describeTextChange(
          text,
          nextText,
          MAX_NODE_TEXT_LENGTH,
          reportedSelection.current,
        ),
        historyKey,
      ),
    );

  const handleKey = (event: Partial<KeyPress>) => {
    const selection = inputRef.current
      ? getSelectionRange(inputRef.current, reportedSelection.current)
      : reportedSelection.current;
    const action = resolveRowKey(event, {
      selection,
      textLength: text.length,
      isMultiline: isMultiline.current,
      hasSelectedRows: selectSelectedNodes(store.getState()).length > 1,
    });
    if (action) {
      onAction(action, nodeId, selection);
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

  const mouseProps = Platform.OS === 'web' && {
    onMouseDown: (event: RowClickEvent) =>
      dispatch(handleRowClick(nodeId, event)),
  };
  const descriptionId = `row-description-${nodeId}`;
  const fontSize = getFontSize(depth);
  const textStyle = [
    styles.text,
    getMapFontStyle(font, fontSize),
    getOutlineStyle({
      font,
      text,
      fontSize,
      color: colors.text,
      boldWidth: textStyles?.includes('bold') ? BOLD_WIDTH : 0,
    }),
    textStyles?.includes('strikethrough') && styles.struck,
    textStyles?.includes('box') && styles.boxed,
  ];

  return (
    <View {...mouseProps}>
      <View
        onLayout={event => {
          isMultiline.current =
            Math.round(event.nativeEvent.layout.height) > MIN_ROW_HEIGHT;
        }}
      >
        {/* Gives the input the height of its wrapped text on every platform. */}
        <View style={styles.textFrame}>
          <Text aria-hidden style={[textStyle, styles.hidden]}>
            {`${text} `}
          </Text>
          {textStyles?.includes('box') && (
            <View style={[styles.box, { borderColor: colors.text }]} />
          )}
        </View>
        <TextInput
          ref={inputRef}
          multiline
          scrollEnabled={false}
          submitBehavior="submit"
          value={text}
          aria-label={depth === 0 ? t('rootRow') : t('row', { depth })}
          aria-describedby={description ? descriptionId : undefined}
          accessibilityHint={description}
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
            if (selectSelectedNode(store.getState())?.id !== nodeId) {
              dispatch(selectionActions.setElement(element));
            }
          }}
          onBlur={() => setHistoryKey(undefined)}
        />
      </View>
      <HiddenDescription id={descriptionId} text={description} />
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
  textFrame: { alignSelf: 'flex-start', maxWidth: '100%' },
  box: {
    position: 'absolute',
    top: 7,
    bottom: 7,
    left: 0,
    right: 0,
    borderWidth: 1.5,
    borderRadius: 3,
  },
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
  struck: { textDecorationLine: 'line-through' },
  boxed: { paddingLeft: 8, paddingRight: 4 },
  hidden: { opacity: 0 },
});
