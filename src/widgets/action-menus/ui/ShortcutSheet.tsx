import { useTranslation } from 'react-i18next';

import { useActionTable } from '@entities/editor/model/actions/useAction';
import { useAppStore } from '@shared/lib/store/hooks';
import { Sheet } from '@shared/ui/Sheet';
import { YStack } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';

import { listShortcutGroups } from '../model/listShortcutGroups';
import { ShortcutRow } from './ShortcutRow';

type Props = { onClose: () => void };

export function ShortcutSheet({ onClose }: Props) {
  const { t, i18n } = useTranslation('canvas');
  const groups = listShortcutGroups(useAppStore().getState(), useActionTable());

  return (
    <Sheet isOpen title={t('shortcuts.title')} onClose={onClose}>
      {groups.map(({ groupLabel, rows }) => (
        <YStack key={groupLabel} gap={6}>
          <Text variant="label">{i18n.t(groupLabel)}</Text>
          {rows.map(({ label, keys }) => (
            <ShortcutRow key={label} label={i18n.t(label)} keys={keys} />
          ))}
        </YStack>
      ))}
    </Sheet>
  );
}
