import type { ElementReference } from '@abstract/records/tree';

import type { Rect } from '../../geometry/types';
import { getElementDefinition } from '../elements/elementKinds';
import type { Scene } from '../types';
import { findElement } from './findElements';

/** Returns `null` for an element that is deleted or hidden. */
export function getElementBounds(
  scene: Scene,
  reference: ElementReference,
): Rect | null {
  const element = findElement(scene, reference);
  return element ? getElementDefinition(element).getBounds(element) : null;
}
