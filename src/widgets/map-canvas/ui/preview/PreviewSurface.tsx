import { type ReactNode, useId } from 'react';
import { StyleSheet } from 'react-native';

import type { Point } from '@entities/scene/lib/geometry/types';
import { GestureRoot } from '@shared/lib/gestures/GestureRoot';

import type { ViewportController } from '../../model/createViewportController';
import type { GesturePolicy } from '../../model/pointer/types';
import { usePreviewWheel } from '../../model/preview/usePreviewWheel';
import { GestureTarget } from '../GestureTarget';

/** Every drag pans. */
const POLICY: GesturePolicy = { rejectsPalm: false, panTimeoutMs: 0 };

type Props = {
  controller: ViewportController;
  onTap: (point: Point) => void;
  children: ReactNode;
};

export function PreviewSurface({ controller, onTap, children }: Props) {
  const id = useId();
  usePreviewWheel(controller, id);

  return (
    <GestureRoot style={StyleSheet.absoluteFill}>
      <GestureTarget
        id={id}
        controller={controller}
        policy={POLICY}
        onEvent={event => event.kind === 'tap' && onTap(event.input)}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </GestureTarget>
    </GestureRoot>
  );
}
