import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { listMemberIds } from '@abstract/records/drawings';
import { selectIsEditable } from '@entities/editor/model/editorModes';
import type { Selection } from '@entities/editor/model/types';
import { getCurvePoint } from '@entities/scene/lib/geometry/polylines';
import {
  createCenteredRect,
  getRectCenter,
  getVisibleRect,
  rectsIntersect,
  translateRect,
} from '@entities/scene/lib/geometry/rects';
import type { Rect } from '@entities/scene/lib/geometry/types';
import { getElementDefinition } from '@entities/scene/lib/layout/elements/elementKinds';
import { listControlParts } from '@entities/scene/lib/layout/queries/findPartAt';
import type {
  Scene,
  SceneElement,
  SceneRelation,
} from '@entities/scene/lib/layout/types';
import { describeContent } from '@features/edit-content/lib/describeContent';
import { useLabelFade } from '@features/review-map/model/fading';
import { selectQuestion } from '@features/review-map/model/roundSelectors';
import { selectCoveredNodeIds } from '@features/study-map/model/studySelectors';
import { useAppSelector } from '@shared/lib/store/hooks';

import { cacheTranslations } from '../lib/cacheTranslations';
import { listAccessibleElements } from '../lib/listAccessibleElements';
import type { ViewportController } from '../model/createViewportController';
import { useSettledViewport } from '../model/useSettledViewport';
import { AccessibleControl } from './AccessibleControl';
import { AccessibleElement } from './AccessibleElement';
import { MapSpaceView } from './MapSpaceView';

const RELATION_HANDLE_SIZE = { width: 24, height: 24 };

/** A relation that cannot be in view is not routed. */
function getHandleCenter(
  { maxBounds, getRoute }: SceneRelation,
  visibleRect: Rect,
) {
  return rectsIntersect(maxBounds, visibleRect)
    ? getCurvePoint(getRoute().curve, 0.5)
    : getRectCenter(maxBounds);
}

type Props = {
  controller: ViewportController;
  scene: Scene;
  selection: Selection;
};

export const AccessibleElementList = memo(function AccessibleElementList({
  controller,
  scene,
  selection,
}: Props) {
  const { t: translate } = useTranslation('canvas');
  const t = useMemo(() => cacheTranslations(translate), [translate]);
  const coveredNodeIds = useAppSelector(selectCoveredNodeIds);
  const question = useAppSelector(selectQuestion);
  const isEditable = useAppSelector(selectIsEditable);
  const getLabelFade = useLabelFade();
  const visibleRect = getVisibleRect(
    useSettledViewport(controller),
    useWindowDimensions(),
  );
  const { nodes, decorations, relations } = listAccessibleElements(
    scene,
    visibleRect,
    (selection.primaryElement ?? question?.node)?.id,
  );
  const selectedIds = new Set(
    selection.elements.flatMap(({ id }) =>
      listMemberIds(scene.tree.decorations, id),
    ),
  );
  const levelLabel = t('elements.level');
  const context = { t, tree: scene.tree, coveredNodeIds, question };
  const convertRect = (rect: Rect) =>
    translateRect(rect, { x: -visibleRect.x, y: -visibleRect.y });
  const getCommonProps = (element: SceneElement, rect: Rect) => ({
    id: element.id,
    kind: element.kind,
    label: getElementDefinition(element).getAccessibleText(element, context),
    isSelected: selectedIds.has(element.id),
    ...convertRect(rect),
  });

  return (
    <MapSpaceView controller={controller} rect={visibleRect}>
      {decorations.map(decoration => (
        <AccessibleElement
          key={decoration.id}
          {...getCommonProps(decoration, decoration.bounds)}
        />
      ))}
      {relations.map(relation => (
        <AccessibleElement
          key={relation.id}
          {...getCommonProps(
            relation,
            createCenteredRect(
              getHandleCenter(relation, visibleRect),
              RELATION_HANDLE_SIZE,
            ),
          )}
        />
      ))}
      <View
        role="tree"
        aria-multiselectable
        aria-label={t('elements.tree')}
        style={styles.tree}
      >
        {nodes.map(node => {
          const { id, depth, record, children } = node.treeNode;
          return (
            <AccessibleElement
              key={id}
              level={depth + 1}
              levelHint={`${levelLabel} ${depth + 1}`}
              isExpanded={children.length > 0 ? !record.collapsed : undefined}
              isChecked={record.taskState && record.taskState === 'done'}
              description={describeContent(
                node.metrics.subtree,
                node.metrics.ordinal,
                getLabelFade?.(record),
              )}
              {...getCommonProps(node, node)}
            />
          );
        })}
      </View>
      {isEditable &&
        nodes.flatMap(node =>
          listControlParts(node).map(({ kind, rect }) => (
            <AccessibleControl
              key={node.id + kind}
              record={node.treeNode.record}
              kind={kind}
              {...convertRect(rect)}
            />
          )),
        )}
    </MapSpaceView>
  );
});

const styles = StyleSheet.create({
  tree: { flex: 1, pointerEvents: 'box-none' },
});
