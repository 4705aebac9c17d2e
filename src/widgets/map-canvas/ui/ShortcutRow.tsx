import { XStack } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';

type Props = { label: string; keys: string[] };

export function ShortcutRow({ label, keys }: Props) {
  return (
    <XStack gap={4}>
      <Text fontSize={14} flex={1}>
        {label}
      </Text>
      {keys.map(key => (
        <Text
          key={key}
          fontSize={13}
          minWidth={26}
          textAlign="center"
          paddingHorizontal={6}
          paddingVertical={2}
          borderRadius={6}
          borderWidth={1}
          borderColor="$border"
          backgroundColor="$surfaceMuted"
        >
          {key}
        </Text>
      ))}
    </XStack>
  );
}
