import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MarkerColor } from '@abstract/records/types';
import { useThemeColors } from '@shared/config/theme/useThemeColors';
import { Badge } from '@shared/ui/Badge';

import { MIN_ROW_HEIGHT } from '../lib/rowMetrics';
import type { RowDragEvent } from '../model/useRowDrag';
import { DragHandle } from './DragHandle';
import { OutlineInput, type OutlineInputProps } from './OutlineInput';
import { RowBullet } from './RowBullet';

type Props = OutlineInputProps & {
  indent: number;
  markerColor: MarkerColor | null;
  descendantCount: number;
  isSelected: boolean;
  isDragged: boolean;
  onDrag: (event: RowDragEvent) => void;
  onHeightChange: (nodeId: string, height: number) => void;
};

export const OutlineRow = memo(function OutlineRow({
  indent,
  markerColor,
  descendantCount,
  isSelected,
  isDragged,
  onDrag,
  onHeightChange,
  ...inputProps
}: Props) {
  const colors = useThemeColors();
  const { record, depth, onAction } = inputProps;
  const backgroundStyle = isSelected
    ? [
        styles.selection,
        { backgroundColor: colors.accentSurface, borderColor: colors.accent },
      ]
    : [styles.ruling, { borderColor: colors.border }];

  return (
    <View
      style={[styles.row, { paddingLeft: indent }, isDragged && styles.dragged]}
      onLayout={event =>
        onHeightChange(
          record.id,
          Math.max(MIN_ROW_HEIGHT, Math.round(event.nativeEvent.layout.height)),
        )
      }
    >
      <View style={[StyleSheet.absoluteFill, backgroundStyle]} />
      <RowBullet
        record={record}
        markerColor={markerColor}
        hasChildren={descendantCount > 0}
        onAction={onAction}
      />
      <OutlineInput {...inputProps} />
      {record.collapsed && descendantCount > 0 && (
        <View style={styles.count}>
          <Badge label={String(descendantCount)} tone="neutral" />
        </View>
      )}
      {depth > 0 && <DragHandle nodeId={record.id} onDrag={onDrag} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', minHeight: MIN_ROW_HEIGHT },
  ruling: { borderBottomWidth: 1, opacity: 0.6 },
  selection: { borderWidth: 1, borderRadius: 10 },
  dragged: { opacity: 0.35 },
  count: { height: MIN_ROW_HEIGHT, justifyContent: 'center' },
});
