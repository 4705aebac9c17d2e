import { useTranslation } from 'react-i18next';

import type { JoinMode } from '../model/types';
import { ChoiceList } from './ChoiceList';

type Props = { isPending: boolean; onSelect: (mode: JoinMode) => void };

export function JoinModeChoices(props: Props) {
  const { t } = useTranslation('sync');

  return (
    <ChoiceList<JoinMode>
      {...props}
      choices={[
        {
          value: 'merge',
          icon: 'git-merge',
          label: t('join.merge'),
          description: t('join.mergeDescription'),
        },
        {
          value: 'replace',
          icon: 'repeat',
          label: t('join.replace'),
          description: t('join.replaceDescription'),
        },
      ]}
    />
  );
}
