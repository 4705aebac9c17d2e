import type { ElementReference } from '@abstract/records/tree';

import { getElementDefinition } from '../elements/elementKinds';
import type { LabelFrame, Scene } from '../types';
import { findElement } from './findElements';

/** Returns `null` for an element that is hidden or cannot have text. */
export function getLabelFrame(
  scene: Scene,
  reference: ElementReference,
): LabelFrame | null {
  const element = findElement(scene, reference);
  return (
    (element &&
      getElementDefinition(element).getLabelFrame?.(element, scene)) ??
    null
  );
}
