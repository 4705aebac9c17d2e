import { i18n } from '../i18n/i18n';
import { OMISSION_KINDS, type OmissionKind } from './types';

export function formatOmissions(omissions: OmissionKind[]): string {
  const items = OMISSION_KINDS.flatMap(kind => {
    const count = omissions.filter(omission => omission === kind).length;
    return count > 0
      ? i18n.t(`transfer:import.omissions.${kind}`, { count })
      : [];
  });
  return [
    items.length > 0 &&
      i18n.t('transfer:import.omitted', {
        items: items.join(i18n.t('transfer:import.listSeparator')),
      }),
    omissions.includes('tableHeader') && i18n.t('transfer:import.tableHeader'),
  ]
    .filter(Boolean)
    .join('\n');
}
