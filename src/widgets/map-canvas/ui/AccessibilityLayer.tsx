import { use } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectSelection } from '@entities/map/model/selectionSlice';
import { useValueAfterPaint } from '@shared/lib/hooks/useValueAfterPaint';
import { useAppSelector } from '@shared/lib/store/hooks';

import { ACCESSIBILITY_LAYER_ID } from '../lib/elementIds';
import type { ViewportController } from '../model/createViewportController';
import { SceneContext } from '../model/SceneContext';
import { AccessibleElementList } from './AccessibleElementList';

type Props = { controller: ViewportController };

/** Mirrors the drawn elements for screen readers, after an edit is on screen. */
export function AccessibilityLayer({ controller }: Props) {
  const currentScene = use(SceneContext);
  const currentSelectedId = useAppSelector(selectSelection)?.id;
  const scene = useValueAfterPaint(currentScene);
  const selectedId = useValueAfterPaint(currentSelectedId);
  const isStale = scene !== currentScene || selectedId !== currentSelectedId;

  return (
    <View
      id={ACCESSIBILITY_LAYER_ID}
      aria-busy={isStale || scene?.isProvisional}
      style={StyleSheet.absoluteFill}
    >
      {scene && (
        <AccessibleElementList
          controller={controller}
          scene={scene}
          selectedId={selectedId}
        />
      )}
    </View>
  );
}
