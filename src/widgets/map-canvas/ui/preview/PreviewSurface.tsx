import { type ReactNode, useEffect, useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';

import type { Point } from '@entities/scene/lib/geometry/types';
import { createEmitter } from '@shared/lib/createEmitter';
import { gestureTargetProps } from '@shared/lib/gestures/gestureTargetProps';

import type { ViewportController } from '../../model/createViewportController';
import { createPreviewGesture } from '../../model/preview/createPreviewGesture';
import { usePreviewWheel } from '../../model/preview/usePreviewWheel';

type Props = {
  controller: ViewportController;
  onTap: (point: Point) => void;
  children: ReactNode;
};

export function PreviewSurface({ controller, onTap, children }: Props) {
  const id = useId();
  // The gesture holds its pointers, so it must outlast a change of `onTap`.
  const [tapEmitter] = useState(createEmitter<Point>);
  const [config] = useState(() =>
    createPreviewGesture(controller, tapEmitter.emit),
  );
  const gesture = usePanGesture(config);
  useEffect(() => tapEmitter.subscribe(onTap), [tapEmitter, onTap]);
  usePreviewWheel(controller, id);

  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture}>
        <View id={id} {...gestureTargetProps} style={StyleSheet.absoluteFill}>
          {children}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
