import { createEmitter } from '@shared/lib/createEmitter';

const emitter = createEmitter();
let percentage = 0;

export const subscribeToDownloadProgress = emitter.subscribe;

/** Returns the downloaded part of CanvasKit, from 0 to 1. */
export function getDownloadProgress(): number {
  return percentage / 100;
}

export function setDownloadProgress(progress: number): void {
  percentage = Math.floor(progress * 100);
  emitter.emit();
}
