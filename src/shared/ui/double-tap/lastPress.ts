import { createEmitter } from '@shared/lib/createEmitter';

import type { PressSource } from './types';

type Press = {
  source: PressSource;
  /** Handles the second tap or click of a double tap that this press began. */
  handleSecondTap: () => void;
};

const emitter = createEmitter();
let lastPress: Press | null = null;

export const subscribeToLastPress = emitter.subscribe;
export const getLastPress = () => lastPress;

export function setLastPress(press: Press | null): void {
  lastPress = press;
  emitter.emit();
}
