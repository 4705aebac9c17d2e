import { useTranslation } from 'react-i18next';

import { Panel } from '@shared/ui/Panel';
import { Text } from '@shared/ui/Text';

type Props = { isNode: boolean };

export function TypingHint({ isNode }: Props) {
  const { t } = useTranslation('canvas');

  return (
    <Panel paddingHorizontal={14} paddingVertical={5}>
      <Text variant="secondary">
        {t(isNode ? 'hints.nodeKeys' : 'hints.textKeys')}
      </Text>
    </Panel>
  );
}
