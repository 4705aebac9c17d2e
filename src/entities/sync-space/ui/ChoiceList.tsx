import { useState } from 'react';

import { YStack } from '@shared/ui/Stacks';

import { type Choice, ChoiceButton } from './ChoiceButton';

type Props<Value> = {
  choices: (Choice & { value: Value })[];
  /** The request that `onSelect` started has not finished. */
  isPending: boolean;
  onSelect: (value: Value) => void;
};

/** The answers to a dialog's question, each with its consequence. */
export function ChoiceList<Value>({
  choices,
  isPending,
  onSelect,
}: Props<Value>) {
  const [selectedValue, setSelectedValue] = useState<Value>();

  return (
    <YStack gap={10}>
      {choices.map(({ value, ...choice }) => (
        <ChoiceButton
          key={choice.label}
          {...choice}
          isLoading={isPending && value === selectedValue}
          isDisabled={isPending && value !== selectedValue}
          onPress={() => {
            setSelectedValue(value);
            onSelect(value);
          }}
        />
      ))}
    </YStack>
  );
}
