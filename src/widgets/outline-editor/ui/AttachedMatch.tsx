import type { NoteRecord, RelationRecord } from '@abstract/records/types';
import { NOTE_COLOR_VALUES } from '@shared/config/mapColors';
import { Icon } from '@shared/ui/Icon';
import { XStack } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';

type Props = { record: NoteRecord | RelationRecord };

/** A note or a relation's label has no row, so it appears under one while Find is on it. */
export function AttachedMatch({ record }: Props) {
  const isNote = 'kind' in record;

  return (
    <XStack
      role="note"
      alignSelf="flex-start"
      gap={8}
      maxWidth="100%"
      marginBottom={10}
      paddingHorizontal={10}
      paddingVertical={6}
      borderRadius={6}
      boxShadow="0 0 0 3px $highlight"
      backgroundColor="$surface"
      style={
        isNote
          ? { backgroundColor: NOTE_COLOR_VALUES[record.color] }
          : undefined
      }
    >
      <Icon name={isNote ? 'file' : 'corner-up-right'} size={16} />
      <Text flexShrink={1}>{isNote ? record.text : record.label}</Text>
    </XStack>
  );
}
