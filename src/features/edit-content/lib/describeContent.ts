import { formatLinkHost, getLinkUrl } from '@abstract/records/links';
import { formatTaskProgress, type Subtree } from '@abstract/records/subtree';
import type { NodeRecord } from '@abstract/records/types';
import type { ControlKind } from '@entities/scene/lib/layout/queries/findPartAt';
import { i18n } from '@shared/lib/i18n/i18n';

const CONTROL_ROLES = {
  checkbox: 'checkbox',
  details: 'button',
  image: 'button',
  link: 'link',
  mapLink: 'link',
} as const;

export function getControlProps(record: NodeRecord, kind: ControlKind) {
  return {
    role: CONTROL_ROLES[kind],
    'aria-label': i18n.t(`content:controls.${kind}`, {
      text: record.text,
      host: formatLinkHost(getLinkUrl(record) ?? ''),
    }),
    'aria-checked':
      kind === 'checkbox' ? record.taskState === 'done' : undefined,
  };
}

/** Tells a screen reader what is drawn with a node's label. */
export function describeContent(
  subtree: Subtree,
  ordinal: number,
  labelFade = 0,
): string {
  const { textStyles = [], hasBoundary, details, linkedMapId } = subtree.record;
  const progress = formatTaskProgress(subtree);
  return [
    ordinal > 0 && i18n.t('content:states.ordinal', { ordinal }),
    progress && i18n.t('content:states.progress', { progress }),
    ...textStyles.map(style => i18n.t(`content:actions.${style}`)),
    subtree.record.imageId && i18n.t('photos:photo'),
    hasBoundary && i18n.t('content:actions.cloud'),
    details && i18n.t('content:actions.details'),
    (linkedMapId ?? getLinkUrl(subtree.record)) &&
      i18n.t('content:actions.link'),
    labelFade > 0 && i18n.t('review:fadingState'),
  ]
    .filter(Boolean)
    .join(', ');
}
