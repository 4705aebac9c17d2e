import { Text } from '@shared/ui/Text';

type Props = { children: string };

export function ToolHint({ children }: Props) {
  return (
    <Text variant="secondary" aria-live="polite" flex={1} paddingLeft={10}>
      {children}
    </Text>
  );
}
