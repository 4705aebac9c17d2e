import { Platform, StyleSheet, Text, View } from 'react-native';

import type { ElementReference } from '@abstract/records/tree';
import { selectEditedElement } from '@entities/editor/model/editorSlice';
import { selectSelectedIdSet } from '@entities/editor/model/selectionSelectors';
import type { Rect } from '@entities/scene/lib/geometry/types';
import { getLabelFrame } from '@entities/scene/lib/layout/queries/getLabelFrame';
import type { Scene } from '@entities/scene/lib/layout/types';
import { INK_COLOR, SELECTION_COLOR } from '@shared/config/mapColors';
import { getMapFontStyle } from '@shared/lib/fonts/getMapFontStyle';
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

export function PlainLabel({ scene, element, bounds, text, fillColor }: Props) {
  const isEdited = useAppSelector(
    state => selectEditedElement(state)?.id === element.id,
  );
  const isSelected = useAppSelector(state =>
    selectSelectedIdSet(state).has(element.id),
  );
  const frame = getLabelFrame(scene, element);
  const backgroundColor = frame?.isOnInk ? INK_COLOR : fillColor;

  return (
    <>
      <View
        style={[
          getMapSpaceLayout(bounds),
          styles.box,
          isSelected && styles.selected,
          { backgroundColor },
        ]}
      />
      {frame && !isEdited && (
        <Text
          style={[
            getMapSpaceLayout(computeInputRect(frame, frame.maxWidth)),
            getMapFontStyle(scene.tree.map.font, frame.fontSize),
            {
              color: frame.color,
              letterSpacing: frame.letterSpacing,
              lineHeight: frame.lineHeight,
              textAlign: frame.textAlign,
            },
          ]}
        >
          {/* The text can be wider than its estimated `bounds`. */}
          <Text style={[styles.text, { backgroundColor }]}>{text}</Text>
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: 14 },
  // Collapses the space at a line break, which would also be filled.
  text: { ...Platform.select<object>({ web: { whiteSpace: 'pre-line' } }) },
  selected: { boxShadow: `0 0 0 2px ${SELECTION_COLOR}` },
});
