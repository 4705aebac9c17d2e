import { useState } from 'react';

import { OptionGroup } from '@shared/ui/OptionGroup';
import { YStack } from '@shared/ui/Stacks';
import { TextField } from '@shared/ui/TextField';

import type {
  TestIdentityOptions,
  TestIdentityService,
} from './createTestIdentityService';

type Props = { identity: TestIdentityService };

export function TestIdentitySection({ identity }: Props) {
  const [options, setOptions] = useState(identity.getOptions);

  function updateOptions(changes: Partial<TestIdentityOptions>) {
    identity.setOptions({ ...options, ...changes });
    setOptions(identity.getOptions());
  }

  return (
    <YStack gap={16}>
      <TextField
        label="Test account email"
        hint="The same address signs in to the same account on every device."
        autoCapitalize="none"
        inputMode="email"
        value={options.email}
        onChangeText={email => updateOptions({ email })}
      />
      <OptionGroup<TestIdentityOptions['behavior']>
        label="Sign-in response"
        options={[
          { value: 'accept', label: 'Accept' },
          { value: 'slow', label: 'Slow' },
          { value: 'refuse', label: 'Refuse' },
          { value: 'dismiss', label: 'Dismiss' },
        ]}
        value={options.behavior}
        onChange={behavior => updateOptions({ behavior })}
      />
    </YStack>
  );
}
