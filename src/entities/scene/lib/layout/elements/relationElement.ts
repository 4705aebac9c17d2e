import { RELATION_COLOR } from '@shared/config/mapColors';

import {
  getCurvePoint,
  getDistanceToPolyline,
  sampleCurve,
} from '../../geometry/polylines';
import { getDistanceToRect } from '../../geometry/rects';
import { isConcealed } from '../queries/questions';
import { RELATION_TEXT_STYLE } from '../relations/computeRoute';
import type { SceneRelation } from '../types';
import { createLabelFrame } from './createLabelFrame';
import { describeNode } from './nodeElement';
import type { ElementDefinition } from './types';

const HIT_RADIUS = 3;

export const relationElement: ElementDefinition<SceneRelation> = {
  getBounds: ({ getRoute }) => getRoute().bounds,
  getHitLayer({ record, maxBounds, getRoute }, point, tolerance) {
    if (getDistanceToRect(point, maxBounds) > tolerance) {
      return null;
    }
    const { curve, labelBounds } = getRoute();
    return (record.label &&
      getDistanceToRect(point, labelBounds) <= tolerance) ||
      getDistanceToPolyline(point, sampleCurve(curve)) <= tolerance + HIT_RADIUS
      ? 'relation'
      : null;
  },
  getLabelFrame({ record, getRoute }) {
    const { curve, labelBounds } = getRoute();
    // The placeholder of an empty label extends away from the curve.
    const placeholderAlign =
      labelBounds.x > getCurvePoint(curve, 0.5).x ? 'left' : 'right';
    return createLabelFrame(
      record.label ?? '',
      labelBounds,
      RELATION_TEXT_STYLE,
      {
        color: RELATION_COLOR,
        textAlign: record.label ? 'center' : placeholderAlign,
      },
    );
  },
  getAccessibleText(relation, context) {
    const { record } = relation;
    const { t, question } = context;
    return t(record.label ? 'elements.labeledRelation' : 'elements.relation', {
      from: describeNode(record.fromNodeId, context),
      to: describeNode(record.toNodeId, context),
      label: isConcealed(relation, question)
        ? t('elements.concealed')
        : (record.label ?? ''),
    });
  },
};
