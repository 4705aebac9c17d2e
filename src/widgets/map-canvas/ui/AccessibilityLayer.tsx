import { use } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectStoredSelection } from '@entities/editor/model/selectionSelectors';
import { useValueAfterDraw } from '@entities/scene/model/useValueAfterDraw';
import { useAppSelector } from '@shared/lib/store/hooks';

import { ACCESSIBILITY_LAYER_ID } from '../lib/elementIds';
import type { ViewportController } from '../model/createViewportController';
import { SceneContext } from '../model/SceneContext';
import { AccessibleElementList } from './AccessibleElementList';

type Props = { controller: ViewportController };

/** Mirrors the drawn elements for screen readers, after an edit is on screen. */
export function AccessibilityLayer({ controller }: Props) {
  const currentScene = use(SceneContext);
  const currentSelection = useAppSelector(selectStoredSelection);
  const scene = useValueAfterDraw(currentScene);
  const selection = useValueAfterDraw(currentSelection);
  const isStale = scene !== currentScene || selection !== currentSelection;

  return (
    <View
      id={ACCESSIBILITY_LAYER_ID}
      aria-busy={isStale || scene?.isProvisional}
      style={StyleSheet.absoluteFill}
    >
      {scene && selection && (
        <AccessibleElementList
          controller={controller}
          scene={scene}
          selection={selection}
        />
      )}
    </View>
  );
}
