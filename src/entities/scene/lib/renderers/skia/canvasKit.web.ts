import type { CanvasKit } from 'canvaskit-wasm';

/** Set by `loadSkia`. */
export const canvasKit = Reflect.get(globalThis, 'CanvasKit') as CanvasKit;

/** On the web, each React Native Skia object wraps a CanvasKit object. */
export function getCanvasKitObject<Value>(skiaObject: object): Value {
  return (skiaObject as { ref: Value }).ref;
}
