import { use } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectEditedElement } from '@entities/editor/model/editorSlice';
import { selectStoredSelection } from '@entities/editor/model/selectionSelectors';
import { requestDrawnFrame } from '@entities/scene/lib/renderers/pendingScenes';
import {
  type Scheduler,
  useScheduledValue,
} from '@shared/lib/hooks/useScheduledValue';
import { useAppSelector } from '@shared/lib/store/hooks';

import { ACCESSIBILITY_LAYER_ID } from '../lib/elementIds';
import type { ViewportController } from '../model/createViewportController';
import { SceneContext } from '../model/SceneContext';
import { AccessibleElementList } from './AccessibleElementList';

/** Exceeds the interval between the keys of a word. */
const TYPING_PAUSE_MS = 300;

const scheduleAtPause: Scheduler = callback => {
  const timeoutId = setTimeout(callback, TYPING_PAUSE_MS);
  return () => clearTimeout(timeoutId);
};

type Props = { controller: ViewportController };

/**
 * Mirrors the drawn elements for screen readers, after an edit is on screen.
 * While they read the text input, it waits for a pause in the typing.
 */
export function AccessibilityLayer({ controller }: Props) {
  const currentScene = use(SceneContext);
  const currentSelection = useAppSelector(selectStoredSelection);
  const isTyping = useAppSelector(state => !!selectEditedElement(state));
  const scheduleUpdate = isTyping ? scheduleAtPause : requestDrawnFrame;
  const scene = useScheduledValue(currentScene, scheduleUpdate);
  const selection = useScheduledValue(currentSelection, scheduleUpdate);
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
