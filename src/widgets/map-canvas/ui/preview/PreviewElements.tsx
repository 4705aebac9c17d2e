import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { getVisibleRect } from '@entities/scene/lib/geometry/rects';
import type { Size } from '@entities/scene/lib/geometry/types';
import { getElementDefinition } from '@entities/scene/lib/layout/elements/elementKinds';
import type { SceneElement, SceneNode } from '@entities/scene/lib/layout/types';
import { describeContent } from '@features/edit-content/lib/describeContent';
import { HiddenDescription } from '@shared/ui/HiddenDescription';

import { createActivationProps } from '../../lib/createActivationProps';
import { listAccessibleElements } from '../../lib/listAccessibleElements';
import type { PreviewContent } from '../../model/preview/types';
import type { Preview } from '../../model/preview/usePreview';
import { useSettledViewport } from '../../model/useSettledViewport';
import { MapSpaceView } from '../MapSpaceView';

type Props = { preview: Preview; content: PreviewContent; size: Size };

/** Mirrors a preview for screen readers. Its tree also takes the keyboard focus. */
export function PreviewElements({ preview, content, size }: Props) {
  const { t } = useTranslation('canvas');
  const { t: translateMark } = useTranslation('versions');
  const idPrefix = useId();
  const { controller, scene, selectedNode } = preview;
  const visibleRect = getVisibleRect(useSettledViewport(controller), size);
  const elements = listAccessibleElements(scene, visibleRect, selectedNode?.id);

  const createNodeProps = (node: SceneNode) => ({
    role: 'treeitem' as const,
    'aria-selected': node.id === selectedNode?.id,
    'aria-expanded':
      node.treeNode.descendantCount > 0 ? node.children.length > 0 : undefined,
    ...Platform.select<object>({
      web: { 'aria-level': node.treeNode.depth + 1 },
      default: {
        accessibilityHint: `${t('elements.level')} ${node.treeNode.depth + 1}`,
      },
    }),
    ...createActivationProps(() =>
      node.id === selectedNode?.id
        ? preview.toggleCollapse(node)
        : preview.selectNode(node),
    ),
  });

  const renderElement = (element: SceneElement) => {
    const definition = getElementDefinition(element);
    const { x, y, width, height } = definition.getBounds(element);
    const id = idPrefix + element.id;
    const description = [
      content.removedIds.has(element.id) && translateMark('preview.removed'),
      content.editedIds.has(element.id) && translateMark('preview.edited'),
      element.kind === 'node' &&
        describeContent(element.metrics.subtree, element.metrics.ordinal),
    ]
      .filter(Boolean)
      .join('\n');
    return (
      <View
        key={id}
        id={id}
        role="img"
        aria-label={definition.getAccessibleText(element, {
          t,
          tree: scene.tree,
          coveredNodeIds: null,
          question: null,
        })}
        {...Platform.select<object>({
          web: {
            'aria-describedby': description ? `${id}-description` : undefined,
          },
          default: { accessible: true, 'aria-valuetext': description },
        })}
        {...(element.kind === 'node' && createNodeProps(element))}
        style={{
          position: 'absolute',
          left: x - visibleRect.x,
          top: y - visibleRect.y,
          width,
          height,
        }}
      >
        <HiddenDescription id={`${id}-description`} text={description} />
      </View>
    );
  };

  return (
    <>
      <MapSpaceView controller={controller} rect={visibleRect}>
        {[...elements.relations, ...elements.decorations].map(renderElement)}
      </MapSpaceView>
      <View
        role="tree"
        aria-label={translateMark('preview.label')}
        {...Platform.select<object>({
          web: {
            tabIndex: 0,
            'aria-activedescendant': selectedNode && idPrefix + selectedNode.id,
          },
        })}
        style={[StyleSheet.absoluteFill, { outlineOffset: -2 }]}
      >
        <MapSpaceView controller={controller} rect={visibleRect}>
          {elements.nodes.map(renderElement)}
        </MapSpaceView>
      </View>
    </>
  );
}
