import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { isInSubtree } from '@abstract/records/tree';
import type { MapFont } from '@abstract/records/types';
import { selectTree } from '@entities/map/model/documentSlice';
import { findRow } from '@features/edit-outline/lib/findRow';
import { useAppSelector } from '@shared/lib/store/hooks';

import { computeIndent, MIN_ROW_HEIGHT } from '../lib/rowMetrics';
import { useRevealRow } from '../model/useRevealRow';
import { LIST_ELEMENT_ID } from '../model/useRowActions';
import { useRowDrag } from '../model/useRowDrag';
import { useVirtualRows } from '../model/useVirtualRows';
import { useVisibleSelection } from '../model/useVisibleSelection';
import { DragPreview } from './DragPreview';
import type { OutlineInputProps } from './OutlineInput';
import { OutlineRow } from './OutlineRow';

type Props = Pick<
  OutlineInputProps,
  'focusRequest' | 'onFocusApplied' | 'onAction' | 'onPaste'
> & { font: MapFont };

export function OutlineList({ focusRequest, ...rowProps }: Props) {
  const { t } = useTranslation('outline');
  const tree = useAppSelector(selectTree);
  const selectedNode = useVisibleSelection();
  const selectedIndex = selectedNode?.visibleIndex ?? -1;
  const virtualRows = useVirtualRows(tree);
  const { getRowOffset, getRowHeight, firstIndex, lastIndex, size } =
    virtualRows;
  const { draggedNode, draggedIndex, pointerOffset, dropPosition, handleDrag } =
    useRowDrag(tree, virtualRows);
  useRevealRow(virtualRows, selectedNode);

  const visibleIndexes = Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_, index) => firstIndex + index,
  );
  const renderedIndexes = [
    ...new Set([...visibleIndexes, selectedIndex, draggedIndex]),
  ].sort((first, second) => first - second);

  const renderRow = (index: number) => {
    const node = tree && findRow(tree.root, index);
    const top = getRowOffset(index);
    return (
      node && (
        <View key={node.id} role="listitem" style={[styles.row, { top }]}>
          <OutlineRow
            {...rowProps}
            record={node.record}
            depth={node.depth}
            indent={computeIndent(node.depth, size.width)}
            markerColor={node.markerColor}
            descendantCount={node.descendantCount}
            isMultiline={getRowHeight(node.id) > MIN_ROW_HEIGHT}
            isSelected={node === selectedNode}
            isDragged={
              draggedNode !== undefined && isInSubtree(node, draggedNode)
            }
            focusRequest={
              focusRequest?.nodeId === node.id ? focusRequest : null
            }
            onDrag={handleDrag}
            onHeightChange={virtualRows.setRowHeight}
          />
        </View>
      )
    );
  };

  return (
    <ScrollView
      ref={virtualRows.scrollViewRef}
      keyboardShouldPersistTaps="always"
      {...virtualRows.scrollViewProps}
    >
      <View
        id={LIST_ELEMENT_ID}
        role="list"
        aria-label={t('title')}
        style={{ height: virtualRows.contentHeight }}
      >
        {renderedIndexes.map(renderRow)}
      </View>
      {draggedNode && dropPosition && (
        <DragPreview
          text={draggedNode.record.text}
          font={rowProps.font}
          pointerOffset={pointerOffset}
          dropOffset={getRowOffset(dropPosition.rowIndex)}
          dropIndent={computeIndent(dropPosition.depth, size.width)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0 },
});
