import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getCurvePoint } from '@entities/scene/lib/geometry/polylines';
import {
  createCenteredRect,
  getVisibleRect,
  translateRect,
} from '@entities/scene/lib/geometry/rects';
import type { Rect, Scene } from '@entities/scene/model/types';
import { selectCoveredNodeIds } from '@features/study-map/model/studySelectors';
import { useAppSelector } from '@shared/lib/store/hooks';

import { describeDecoration, describeNode } from '../lib/describeElements';
import { listAccessibleElements } from '../lib/listAccessibleElements';
import type { ViewportController } from '../model/createViewportController';
import { useSettledViewport } from '../model/useSettledViewport';
import { AccessibleElement } from './AccessibleElement';
import { MapSpaceView } from './MapSpaceView';

const RELATION_HANDLE_SIZE = { width: 24, height: 24 };

type Props = {
  controller: ViewportController;
  scene: Scene;
  selectedId: string | undefined;
};

export const AccessibleElementList = memo(function AccessibleElementList({
  controller,
  scene,
  selectedId,
}: Props) {
  const { t } = useTranslation('canvas');
  const coveredNodeIds = useAppSelector(selectCoveredNodeIds);
  const visibleRect = getVisibleRect(
    useSettledViewport(controller),
    useWindowDimensions(),
  );
  const { nodes, decorations, relations } = listAccessibleElements(
    scene,
    visibleRect,
    selectedId,
  );
  const levelLabel = t('elements.level');
  const getNodeLabel = (nodeId: string) =>
    describeNode(t, scene.tree.nodesById.get(nodeId), coveredNodeIds);
  const getCommonProps = (id: string, rect: Rect) => ({
    id,
    isSelected: id === selectedId,
    ...translateRect(rect, { x: -visibleRect.x, y: -visibleRect.y }),
  });

  return (
    <MapSpaceView controller={controller} rect={visibleRect}>
      {decorations.map(({ id, record, bounds }) => (
        <AccessibleElement
          key={id}
          kind="decoration"
          label={describeDecoration(t, record)}
          {...getCommonProps(id, bounds)}
        />
      ))}
      {relations.map(({ id, record, getRoute }) => (
        <AccessibleElement
          key={id}
          kind="relation"
          label={t(
            record.label ? 'elements.labeledRelation' : 'elements.relation',
            {
              from: getNodeLabel(record.fromNodeId),
              to: getNodeLabel(record.toNodeId),
              label: record.label ?? '',
            },
          )}
          {...getCommonProps(
            id,
            createCenteredRect(
              getCurvePoint(getRoute().curve, 0.5),
              RELATION_HANDLE_SIZE,
            ),
          )}
        />
      ))}
      <View role="tree" aria-label={t('elements.tree')} style={styles.tree}>
        {nodes.map(node => {
          const { id, depth, record, children } = node.treeNode;
          return (
            <AccessibleElement
              key={id}
              kind="node"
              label={getNodeLabel(id)}
              level={depth + 1}
              levelHint={`${levelLabel} ${depth + 1}`}
              isExpanded={children.length > 0 ? !record.collapsed : undefined}
              {...getCommonProps(id, node)}
            />
          );
        })}
      </View>
    </MapSpaceView>
  );
});

const styles = StyleSheet.create({
  tree: { flex: 1, pointerEvents: 'box-none' },
});
