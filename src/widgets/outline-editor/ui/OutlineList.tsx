import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { formatTaskProgress } from '@abstract/records/subtree';
import { isInSubtree } from '@abstract/records/tree';
import type { MapFont } from '@abstract/records/types';
import { OUTLINE_LIST_ID } from '@entities/editor/config/elementIds';
import { selectSelectedNodes } from '@entities/editor/model/selectionSelectors';
import { selectTree } from '@entities/map/model/documentSlice';
import type { Paper } from '@entities/scene/lib/shapes/paper';
import { describeContent } from '@features/edit-content/lib/describeContent';
import { findRow } from '@features/edit-outline/lib/findRow';
import { useAppSelector } from '@shared/lib/store/hooks';

import { computeIndent } from '../lib/rowMetrics';
import { selectAttachedMatch } from '../model/selectAttachedMatch';
import { useRevealRow } from '../model/useRevealRow';
import { useRowDrag } from '../model/useRowDrag';
import { useVirtualRows } from '../model/useVirtualRows';
import { useVisibleSelection } from '../model/useVisibleSelection';
import { DragPreview } from './DragPreview';
import type { OutlineInputProps } from './OutlineInput';
import { OutlineRow } from './OutlineRow';
import { OutlineRuling } from './OutlineRuling';

type Props = Pick<
  OutlineInputProps,
  'focusRequest' | 'onFocusApplied' | 'onAction'
> & { font: MapFont; paper: Paper; hasCheckbox: boolean };

export function OutlineList({ focusRequest, paper, ...rowProps }: Props) {
  const { t } = useTranslation('outline');
  const tree = useAppSelector(selectTree);
  const selectedNode = useVisibleSelection();
  const selectedNodes = new Set(useAppSelector(selectSelectedNodes));
  const attachedMatch = useAppSelector(selectAttachedMatch);
  const revealedNode = selectedNode ?? attachedMatch?.node ?? null;
  const selectedIndex = revealedNode?.visibleIndex ?? -1;
  const virtualRows = useVirtualRows(tree);
  const { getRowOffset, firstIndex, lastIndex, size } = virtualRows;
  const { draggedNode, draggedIndex, pointerOffset, dropPosition, handleDrag } =
    useRowDrag(tree, virtualRows);
  useRevealRow(virtualRows, revealedNode);

  const visibleIndexes = Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_, index) => firstIndex + index,
  );
  const renderedIndexes = [
    ...new Set([...visibleIndexes, selectedIndex, draggedIndex]),
  ].sort((first, second) => first - second);

  const getIndent = (depth: number) =>
    computeIndent(depth - (tree?.root.depth ?? 0), size.width);

  const renderRow = (index: number) => {
    const node = tree && findRow(tree.root, index);
    const top = getRowOffset(index);
    const ordinal = node?.parent?.record.hasNumberedChildren
      ? node.parent.children.indexOf(node) + 1
      : 0;
    return (
      node && (
        <View key={node.id} role="listitem" style={[styles.row, { top }]}>
          <OutlineRow
            {...rowProps}
            record={node.record}
            depth={node.depth}
            indent={getIndent(node.depth)}
            isFocusRoot={node.source !== null}
            markerColor={node.markerColor}
            descendantCount={node.descendantCount}
            rulingColor={
              paper.type === 'lined' ? paper.rulingColor : 'transparent'
            }
            ordinal={ordinal}
            taskProgress={formatTaskProgress(node.subtree)}
            description={describeContent(node.subtree, ordinal)}
            matchedRecord={
              attachedMatch?.node === node ? attachedMatch.record : undefined
            }
            isSelected={selectedNodes.has(node)}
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
      contentContainerStyle={styles.content}
    >
      <OutlineRuling
        paper={paper}
        startOffset={getRowOffset(firstIndex)}
        endOffset={getRowOffset(lastIndex + 1)}
        viewportHeight={size.height}
      />
      <View
        id={OUTLINE_LIST_ID}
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
          dropIndent={getIndent(dropPosition.depth)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  row: { position: 'absolute', left: 0, right: 0 },
});
