import { Platform, StyleSheet, Text, View } from 'react-native';

import type { ElementReference } from '@abstract/records/tree';
import { selectEditedElement } from '@entities/editor/model/editorSlice';
import { selectSelectedIdSet } from '@entities/editor/model/selectionSelectors';
import type { Rect } from '@entities/scene/lib/geometry/types';
import { getLabelFrame } from '@entities/scene/lib/layout/queries/getLabelFrame';
import type { Scene } from '@entities/scene/lib/layout/types';
import { INK_COLOR, SELECTION_COLOR } from '@shared/config/mapColors';
import { getMapFontStyle } from '@shared/lib/fonts/getMapFontStyle';
import { getOutlineStyle } from '@shared/lib/fonts/getOutlineStyle';
import { useAppSelector } from '@shared/lib/store/hooks';

import { computeInputRect } from '../../lib/computeInputRect';
import { getMapSpaceLayout } from '../mapSpaceLayout';

type Props = {
  scene: Scene;
  element: ElementReference;
  bounds: Rect;
  text: string;
  fillColor?: string;
};

/** Positions text at `rect` with margins, so that an extra line enlarges the box of `bounds`. */
const getTextLayout = (rect: Rect, bounds: Rect) => ({
  width: rect.width,
  marginLeft: rect.x - bounds.x,
  marginTop: rect.y - bounds.y,
  marginBottom: bounds.y + bounds.height - rect.y - rect.height,
});

export function PlainLabel({ scene, element, bounds, text, fillColor }: Props) {
  const isEdited = useAppSelector(
    state => selectEditedElement(state)?.id === element.id,
  );
  const isSelected = useAppSelector(state =>
    selectSelectedIdSet(state).has(element.id),
  );
  const frame = getLabelFrame(scene, element);
  const { font } = scene.tree.map;
  const backgroundColor = frame?.isOnInk ? INK_COLOR : fillColor;

  return (
    <View
      style={[
        getMapSpaceLayout(bounds),
        styles.box,
        isSelected && styles.selected,
        { backgroundColor, minHeight: bounds.height },
      ]}
    >
      {frame && (
        <Text
          style={[
            getTextLayout(computeInputRect(frame, frame.maxWidth), bounds),
            getMapFontStyle(font, frame.fontSize),
            getOutlineStyle({ ...frame, font, text }),
            {
              color: frame.color,
              letterSpacing: frame.letterSpacing,
              lineHeight: frame.lineHeight,
              textAlign: frame.textAlign,
              opacity: isEdited ? 0 : 1,
            },
          ]}
        >
          {/* The text can be wider than its estimated `bounds`. */}
          <Text
            style={[
              styles.text,
              !!backgroundColor && {
                backgroundColor,
                boxShadow: `0 0 0 6px ${backgroundColor}`,
              },
            ]}
          >
            {text}
          </Text>
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { height: 'auto', borderRadius: 14 },
  // The fill of an inline element would cover the descenders of the line above.
  text: {
    borderRadius: 8,
    ...Platform.select<object>({
      web: { display: 'inline-block', wordBreak: 'normal' },
    }),
  },
  selected: { boxShadow: `0 0 0 2px ${SELECTION_COLOR}` },
});
