import { useEffectEvent, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput } from 'react-native';

import type { ElementReference } from '@abstract/records/tree';
import { editorActions } from '@entities/editor/model/editorSlice';
import { selectSelection } from '@entities/map/model/selectionSlice';
import type { LabelFrame, Scene } from '@entities/scene/model/types';
import { writeInputText } from '@features/edit-node/model/textEditThunks';
import { SELECTION_COLOR } from '@shared/config/mapColors';
import { getMapFontStyle } from '@shared/lib/fonts/getMapFontStyle';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';
import { focusAtIndex } from '@shared/lib/text/textCaret';

import {
  ACCESSIBILITY_LAYER_ID,
  CANVAS_INPUT_ID,
  getAccessibleElementId,
} from '../lib/elementIds';
import { isWindowFocused } from '../lib/isWindowFocused';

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
  const selection = useAppSelector(selectSelection);
  const inputRef = useRef<TextInput>(null);
  const labelKey = element?.id === scene.root.id ? 'root' : element?.kind;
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
      selectionColor={SELECTION_COLOR}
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
      onChangeText={inputText => dispatch(writeInputText(inputText))}
      onSubmitEditing={finishEdit}
      onBlur={handleBlur}
      style={[
        styles.input,
        getMapFontStyle(scene.tree.map.font, frame.fontSize),
        {
          color: frame.color,
          lineHeight: frame.lineHeight,
          textAlign: frame.textAlign,
          opacity: element ? 1 : 0,
          transform: [{ rotate: `${frame.rotation}rad` }],
        },
      ]}
    />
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
        caretColor: SELECTION_COLOR,
      },
      android: { includeFontPadding: false, textAlignVertical: 'top' },
    }),
  },
});
