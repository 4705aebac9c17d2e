import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { ViewportController } from '../model/createViewportController';
import type { GestureListener, GesturePolicy } from '../model/pointer/types';

export type GestureTargetProps = {
  id: string;
  controller: ViewportController;
  policy: GesturePolicy;
  onEvent: GestureListener;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
};
