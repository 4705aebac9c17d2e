import { useEffectEvent, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput } from 'react-native';

import type { ElementReference } from '@abstract/records/tree';
import { editorActions } from '@entities/editor/model/editorSlice';
import { selectPrimaryElement } from '@entities/editor/model/selectionSelectors';
import type { LabelFrame, Scene } from '@entities/scene/lib/layout/types';
import {
  INK_COLOR,
  SELECTION_COLOR,
  SELECTION_ON_INK_COLOR,
} from '@shared/config/mapColors';
import { getMapFontStyle } from '@shared/lib/fonts/getMapFontStyle';
import { getOutlineStyle } from '@shared/lib/fonts/getOutlineStyle';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';
import { runAfterTextCommit } from '@shared/lib/text/pendingText';
import { focusAtIndex } from '@shared/lib/text/textCaret';
import { usePendingTextCommit } from '@shared/lib/text/usePendingTextCommit';

import {
  ACCESSIBILITY_LAYER_ID,
  CANVAS_INPUT_ID,
  getAccessibleElementId,
} from '../lib/elementIds';
import { isWindowFocused } from '../lib/isWindowFocused';
import { handleInputChange } from '../model/handleInputChange';

const PLACEHOLDER_ALPHA = '80';

type Props = {
  scene: Scene;
  /** `null` between edits, when the input only receives the keys of the canvas. */
  element: ElementReference | null;
  frame: LabelFrame;
  text: string;
};

export function CanvasTextInput({ scene, element, frame, text }: Props) {
  const { t } = useTranslation('canvas');
  const dispatch = useAppDispatch();
  const selection = useAppSelector(selectPrimaryElement);
  const inputRef = useRef<TextInput>(null);
  const { isCommitting, relayInput } = usePendingTextCommit(inputRef);
  const labelKey =
    element?.id === scene.root.id && !scene.tree.root.source
      ? 'root'
      : element?.kind;
  const { font } = scene.tree.map;
  const caretColor = frame.isOnInk ? SELECTION_ON_INK_COLOR : SELECTION_COLOR;
  const finishEdit = () => dispatch(editorActions.closeTextEdit());
  // The edit outlasts a switch to another app, and a blur that is undone at once.
  const handleBlur = () =>
    void Promise.resolve().then(() => {
      if (isWindowFocused() && inputRef.current?.isFocused() === false) {
        finishEdit();
      }
    });

  const focusInput = useEffectEvent(() => {
    if (inputRef.current?.isFocused() === false) {
      focusAtIndex(inputRef.current, text.length);
    }
  });
  useLayoutEffect(() => {
    if (element) {
      focusInput();
    }
  }, [element]);

  return (
    <>
      <TextInput
        ref={inputRef}
        id={CANVAS_INPUT_ID}
        aria-label={t(`input.${labelKey ?? 'idle'}`)}
        {...(!element && {
          'aria-controls': ACCESSIBILITY_LAYER_ID,
          'aria-activedescendant':
            selection && getAccessibleElementId(selection.id),
        })}
        value={text}
        placeholder={labelKey && t(`placeholders.${labelKey}`)}
        placeholderTextColor={frame.color + PLACEHOLDER_ALPHA}
        selectionColor={caretColor}
        // A native view ignores `focus()` until its screen is attached to the window.
        autoFocus={Platform.OS !== 'web'}
        multiline
        scrollEnabled={false}
        allowFontScaling={false}
        disableFullscreenUI
        textBreakStrategy="simple"
        autoComplete="off"
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={inputText => dispatch(handleInputChange(inputText))}
        onSubmitEditing={() => runAfterTextCommit(finishEdit)}
        onBlur={() => !isCommitting() && handleBlur()}
        style={[
          styles.input,
          getMapFontStyle(font, frame.fontSize),
          getOutlineStyle({ ...frame, font, text }),
          Platform.select<object>({ web: { caretColor } }),
          scene.textEngine.font === null && styles.growsWithText,
          // Typing can start before the renderer has loaded and drawn the root.
          frame.isOnInk &&
            scene.textEngine.font === null &&
            styles.inkBackground,
          {
            color: frame.color,
            letterSpacing: frame.letterSpacing,
            lineHeight: frame.lineHeight,
            textAlign: frame.textAlign,
            opacity: element ? 1 : 0,
            transform: [{ rotate: `${frame.rotation}rad` }],
          },
        ]}
      />
      {relayInput}
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    padding: 0,
    overflow: 'hidden',
    outlineStyle: 'solid',
    outlineWidth: 0,
    ...Platform.select<object>({
      // The glyph advances and line breaks of the canvas.
      web: {
        textRendering: 'geometricPrecision',
        wordBreak: 'normal',
      },
      android: { includeFontPadding: false, textAlignVertical: 'top' },
    }),
  },
  // An estimated `frame` can have fewer lines than the text needs.
  growsWithText: {
    ...Platform.select<object>({
      web: { fieldSizing: 'content', flexShrink: 0, flexBasis: 'auto' },
    }),
  },
  inkBackground: {
    backgroundColor: INK_COLOR,
    borderRadius: 24,
    boxShadow: `0 0 0 16px ${INK_COLOR}`,
  },
});
