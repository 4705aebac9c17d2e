import { useTranslation } from 'react-i18next';

import { abbreviateText } from '@shared/lib/text/abbreviateText';
import { Switch } from '@shared/ui/Switch';

import type { ExportScope } from '../../model/useExportScope';

type Props = { scope: ExportScope };

/** Shows each switch only while it has an effect. */
export function ScopeOptions({ scope }: Props) {
  const { t } = useTranslation('export');

  return (
    <>
      {scope.branchNode && (
        <Switch
          label={t('selectedBranch')}
          description={abbreviateText(scope.branchNode.record.text)}
          value={scope.isBranchOnly}
          onChange={scope.setIsBranchOnly}
        />
      )}
      {scope.hasHiddenNodes && (
        <Switch
          label={t('includeFolded')}
          value={scope.includesHiddenNodes}
          onChange={scope.setIncludesHiddenNodes}
        />
      )}
    </>
  );
}
