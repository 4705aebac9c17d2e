import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { editorActions } from '@entities/editor/model/editorSlice';
import { ON_INK_COLOR, SELECTION_COLOR } from '@shared/config/mapColors';
import { useAppDispatch } from '@shared/lib/store/hooks';

import { createActivationProps } from '../lib/createActivationProps';
import type { Handle } from '../lib/listHandles';

const RESIZE_ART = { radius: 11, path: 'M-4-4L4 4M-4 0V-4H0M4 0V4H0' };

/** Paths are relative to the centre of the handle. */
const HANDLE_ART: Record<Handle['kind'], { radius: number; path?: string }> = {
  resize: RESIZE_ART,
  resizeImage: RESIZE_ART,
  rotate: { radius: 11, path: 'M4.6 2A5 5 0 1 1 4.4-2.4M4.9-5.8V-2H1.1' },
  bend: { radius: 7 },
  from: { radius: 7 },
  to: { radius: 7 },
};

type Props = { handle: Handle; isHidden: boolean };

/**
 * The canvas's gesture drags a handle. A screen reader's tap opens the
 * selection's menu, which has the same edits as commands.
 */
export function SelectionHandle({ handle, isHidden }: Props) {
  const { t } = useTranslation('decorations');
  const dispatch = useAppDispatch();
  const { kind, rect } = handle;
  const { x, y, width, height } = rect;
  const { radius, path } = HANDLE_ART[kind];
  const isFilled = kind === 'bend';
  const rotation =
    handle.kind === 'resize' ? handle.sticker.record.rotation : 0;
  const openMenu = () =>
    dispatch(
      editorActions.openDialog({
        kind: 'menu',
        menuId: 'selection',
        anchor: rect,
      }),
    );

  return (
    <View
      role="button"
      aria-label={t(`handles.${kind}`)}
      {...createActivationProps(openMenu)}
      style={[
        styles.target,
        { left: x, top: y, width, height },
        isHidden && styles.hidden,
      ]}
    >
      <Svg
        aria-hidden
        width={width}
        height={height}
        viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
        style={styles.art}
      >
        <Circle
          r={radius}
          fill={isFilled ? SELECTION_COLOR : ON_INK_COLOR}
          fillOpacity={kind === 'to' ? 0.5 : 1}
          stroke={isFilled ? ON_INK_COLOR : SELECTION_COLOR}
          strokeWidth={1.8}
        />
        {path && (
          <Path
            d={path}
            transform={`rotate(${rotation ?? 0})`}
            fill="none"
            stroke={SELECTION_COLOR}
            strokeWidth={1.6}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    ...Platform.select<object>({ web: { cursor: 'grab' } }),
  },
  art: { pointerEvents: 'none' },
  hidden: { opacity: 0 },
});
