import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type {
  MarkerColor,
  NoteRecord,
  RelationRecord,
} from '@abstract/records/types';
import { useThemeColors } from '@shared/config/theme/useThemeColors';
import { getMapFontStyle } from '@shared/lib/fonts/getMapFontStyle';
import { Badge } from '@shared/ui/Badge';
import { Icon } from '@shared/ui/Icon';

import { getFontSize, MIN_ROW_HEIGHT } from '../lib/rowMetrics';
import type { RowDragEvent } from '../model/useRowDrag';
import { AttachedMatch } from './AttachedMatch';
import { DragHandle } from './DragHandle';
import { OutlineInput, type OutlineInputProps } from './OutlineInput';
import { hasAttachments, RowAttachments } from './RowAttachments';
import { RowBullet } from './RowBullet';
import { RowCheckbox } from './RowCheckbox';
import { RowTaskBox } from './RowTaskBox';

type Props = OutlineInputProps & {
  indent: number;
  isFocusRoot: boolean;
  markerColor: MarkerColor | null;
  descendantCount: number;
  /** From 1 when the parent numbers its children, else 0. */
  ordinal: number;
  taskProgress: string | null;
  rulingColor: string;
  matchedRecord?: NoteRecord | RelationRecord;
  isSelected: boolean;
  hasCheckbox: boolean;
  isDragged: boolean;
  onDrag: (event: RowDragEvent) => void;
  onHeightChange: (nodeId: string, height: number) => void;
};

export const OutlineRow = memo(function OutlineRow({
  indent,
  isFocusRoot,
  markerColor,
  descendantCount,
  ordinal,
  taskProgress,
  rulingColor,
  matchedRecord,
  isSelected,
  hasCheckbox,
  isDragged,
  onDrag,
  onHeightChange,
  ...inputProps
}: Props) {
  const colors = useThemeColors();
  const { record, depth, font } = inputProps;
  const backgroundStyle = isSelected
    ? [
        styles.selection,
        { backgroundColor: colors.accentSurface, borderColor: colors.accent },
      ]
    : [styles.ruling, { borderColor: rulingColor }];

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
      {(descendantCount > 0 || !record.taskState) && (
        <RowBullet
          record={record}
          markerColor={markerColor}
          hasChildren={descendantCount > 0 && !isFocusRoot}
        />
      )}
      {record.taskState && <RowTaskBox record={record} />}
      {ordinal > 0 && (
        <Text
          style={[
            styles.ordinal,
            getMapFontStyle(font, getFontSize(depth)),
            { color: colors.text },
          ]}
        >
          {ordinal}.
        </Text>
      )}
      <View style={styles.content}>
        <OutlineInput {...inputProps} />
        {hasAttachments(record) && <RowAttachments record={record} />}
        {matchedRecord && <AttachedMatch record={matchedRecord} />}
      </View>
      {record.hasBoundary && (
        <View style={styles.count}>
          <Icon name="cloud" size={16} color="$textSecondary" />
        </View>
      )}
      {taskProgress !== null && (
        <View style={styles.count}>
          <Badge label={taskProgress} tone="success" />
        </View>
      )}
      {record.collapsed && descendantCount > 0 && (
        <View style={styles.count}>
          <Badge label={String(descendantCount)} tone="neutral" />
        </View>
      )}
      {hasCheckbox && <RowCheckbox record={record} isSelected={isSelected} />}
      {depth > 0 && !isFocusRoot && (
        <DragHandle nodeId={record.id} onDrag={onDrag} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', minHeight: MIN_ROW_HEIGHT },
  ruling: { borderBottomWidth: 1 },
  selection: { borderWidth: 1, borderRadius: 10 },
  dragged: { opacity: 0.35 },
  ordinal: { lineHeight: MIN_ROW_HEIGHT, marginRight: 6 },
  content: { flex: 1 },
  count: { marginLeft: 4, height: MIN_ROW_HEIGHT, justifyContent: 'center' },
});
