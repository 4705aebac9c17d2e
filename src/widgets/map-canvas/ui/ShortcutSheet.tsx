import { useTranslation } from 'react-i18next';

import { Sheet } from '@shared/ui/Sheet';
import { YStack } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';

import { SHORTCUT_GROUPS } from '../lib/shortcutGroups';
import { ShortcutRow } from './ShortcutRow';

type Props = { onClose: () => void };

export function ShortcutSheet({ onClose }: Props) {
  const { t } = useTranslation('canvas');

  return (
    <Sheet isOpen title={t('shortcuts.title')} onClose={onClose}>
      {SHORTCUT_GROUPS.map(({ name, shortcuts }) => (
        <YStack key={name} gap={6}>
          <Text variant="label">{t(`shortcuts.groups.${name}`)}</Text>
          {shortcuts.map(([action, ...keys]) => (
            <ShortcutRow
              key={action}
              label={t(`shortcuts.actions.${action}`)}
              keys={keys}
            />
          ))}
        </YStack>
      ))}
      <Text variant="secondary">{t('shortcuts.macNote')}</Text>
    </Sheet>
  );
}
