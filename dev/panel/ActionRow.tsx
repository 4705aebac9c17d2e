import { Button } from '@shared/ui/Button';
import { XStack } from '@shared/ui/Stacks';

type Props = { actionsByLabel: Record<string, () => void> };

export function ActionRow({ actionsByLabel }: Props) {
  return (
    <XStack flexWrap="wrap" gap={8}>
      {Object.entries(actionsByLabel).map(([label, action]) => (
        <Button
          key={label}
          variant="secondary"
          label={label}
          onPress={action}
          flexGrow={1}
          paddingHorizontal={8}
        />
      ))}
    </XStack>
  );
}
