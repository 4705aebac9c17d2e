import { useRef } from 'react';

import { selectEditedElement } from '@entities/editor/model/editorSlice';
import { selectPrimaryElement } from '@entities/editor/model/selectionSelectors';
import { TEXT_FIELDS } from '@entities/map/model/editableText';
import { useDraftProtection } from '@entities/map/model/useDraftProtection';
import { getLabelFrame } from '@entities/scene/lib/layout/queries/getLabelFrame';
import type { LabelFrame, Scene } from '@entities/scene/lib/layout/types';
import { selectInputText } from '@features/edit-node/model/textEditThunks';
import { useAppSelector } from '@shared/lib/store/hooks';
import { LengthCounter } from '@shared/ui/LengthCounter';

import { computeInputRect } from '../lib/computeInputRect';
import type { ViewportController } from '../model/createViewportController';
import { CanvasTextInput } from './CanvasTextInput';
import { MapSpaceView } from './MapSpaceView';

const PLACEHOLDER_WIDTH = 180;

type Props = {
  controller: ViewportController;
  scene: Scene;
  hasIdleInput: boolean;
};

/**
 * One input serves every edit, so no keystroke falls between two of them and
 * the soft keyboard stays open from one node to the next. With `hasIdleInput`
 * it also has the focus between edits, so that an input method can compose on
 * the selected node from its first key.
 */
export function InPlaceEditor({ controller, scene, hasIdleInput }: Props) {
  const element = useAppSelector(selectEditedElement);
  const selection = useAppSelector(selectPrimaryElement);
  const text = useAppSelector(selectInputText);
  useDraftProtection(element);

  // The last frame remains in use when a remote edit hides the element.
  const frameRef = useRef<LabelFrame>(null);
  const target = element ?? selection;
  const frame =
    (target && getLabelFrame(scene, target)) ??
    frameRef.current ??
    getLabelFrame(scene, { kind: 'node', id: scene.root.id });
  frameRef.current = frame;

  if (!frame || !(element || hasIdleInput)) {
    return null;
  }
  const minWidth = text === '' ? PLACEHOLDER_WIDTH : 0;
  const rect = element
    ? computeInputRect(frame, scene.isProvisional ? frame.maxWidth : minWidth)
    : { x: frame.x, y: frame.y, width: 1, height: 1 };

  return (
    <MapSpaceView controller={controller} rect={rect}>
      <CanvasTextInput
        scene={scene}
        element={element}
        frame={frame}
        text={text}
      />
      {element && (
        <LengthCounter
          length={text.length}
          maxLength={TEXT_FIELDS[element.kind].maxLength}
          position="absolute"
          top={rect.height + 6}
          right={0}
        />
      )}
    </MapSpaceView>
  );
}
