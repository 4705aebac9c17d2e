import type { TFunction } from 'i18next';

import type { MapTree } from '@abstract/records/tree';
import type { DecorationContent } from '@abstract/records/types';

import type { Point, Rect } from '../../geometry/types';
import type { Body } from '../packing/types';
import type { Question } from '../queries/questions';
import type {
  DecorationKind,
  LabelFrame,
  MeasureContext,
  Scene,
  SceneDecoration,
  SceneElement,
} from '../types';

/** Of the elements under a point, the one on the earliest layer is hit. */
export const HIT_LAYERS = [
  'label',
  'opaque',
  'box',
  'relation',
  'stroke',
] as const;

export type AccessibilityContext = {
  t: TFunction<'canvas'>;
  tree: MapTree;
  /** Nodes whose text must not be revealed. */
  coveredNodeIds: ReadonlySet<string> | null;
  question: Question | null;
};

export type ElementDefinition<Element extends SceneElement = SceneElement> = {
  getBounds(element: Element): Rect;
  /** Returns radians about the centre of the bounds. */
  getRotation?(element: Element): number;
  /** Returns `null` when `point` is farther than `tolerance` from `element`. */
  getHitLayer(
    element: Element,
    point: Point,
    tolerance: number,
  ): (typeof HIT_LAYERS)[number] | null;
  /** Absent for a kind without text. */
  getLabelFrame?(element: Element, scene: Scene): LabelFrame;
  getAccessibleText(element: Element, context: AccessibilityContext): string;
};

/** Relative to the decoration's position. A decoration that hides nothing has no `body`. */
export type DecorationMetrics = { bounds: Rect; body: Body | null };

export type DecorationDefinition<Kind extends DecorationKind = DecorationKind> =
  ElementDefinition<SceneDecoration<Kind>> & {
    measureContent(
      content: DecorationContent & { kind: Kind },
      context: MeasureContext,
    ): DecorationMetrics;
  };
