import { XStack } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';

import { KeyCap } from './KeyCap';

type Props = { label: string; keys: string[] };

export function ShortcutRow({ label, keys }: Props) {
  return (
    <XStack gap={12}>
      <Text fontSize={14} flex={1}>
        {label}
      </Text>
      <XStack flexWrap="wrap" justifyContent="flex-end" gap={4} maxWidth={160}>
        {keys.map(key => (
          <KeyCap key={key} combination={key} />
        ))}
      </XStack>
    </XStack>
  );
}
