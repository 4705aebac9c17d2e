import type { DecorationContent } from '@abstract/records/types';

import type { DecorationKind, MeasureContext, SceneElement } from '../types';
import { nodeElement } from './nodeElement';
import { noteElement } from './noteElement';
import { relationElement } from './relationElement';
import { stickerElement } from './stickerElement';
import { strokeElement } from './strokeElement';
import type {
  DecorationDefinition,
  DecorationMetrics,
  ElementDefinition,
} from './types';

type ElementKind = 'node' | 'relation' | DecorationKind;

const DECORATION_DEFINITIONS: Record<DecorationKind, DecorationDefinition> = {
  note: noteElement,
  sticker: stickerElement,
  stroke: strokeElement,
};

const ELEMENT_DEFINITIONS: Record<ElementKind, ElementDefinition> = {
  node: nodeElement,
  relation: relationElement,
  ...DECORATION_DEFINITIONS,
};

export function getElementDefinition(element: SceneElement): ElementDefinition {
  return ELEMENT_DEFINITIONS[
    element.kind === 'decoration' ? element.record.kind : element.kind
  ];
}

export function measureDecoration(
  content: DecorationContent,
  context: MeasureContext,
): DecorationMetrics {
  return DECORATION_DEFINITIONS[content.kind].measureContent(content, context);
}
