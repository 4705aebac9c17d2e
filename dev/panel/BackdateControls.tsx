import { useState } from 'react';

import { YStack } from '@shared/ui/Stacks';
import { TextField } from '@shared/ui/TextField';

import type { FakeStore } from '../billing/createFakeStore';
import { backdatePurchases, lapsePurchases } from '../billing/fakeStoreAccount';
import { ActionRow } from './ActionRow';

type Props = { store: FakeStore };

export function BackdateControls({ store: { applyEvent } }: Props) {
  const [dayCountText, setDayCountText] = useState('12');
  const dayCount = Number(dayCountText);

  return (
    <YStack gap={8}>
      <TextField
        label="Days"
        hint="Backdate a trial by 12 for the reminder. Lapse by 1, 30, 335 or 365 for each stage. Reload to see the notice."
        inputMode="numeric"
        maxLength={4}
        value={dayCountText}
        onChangeText={text => setDayCountText(text.replace(/\D/g, ''))}
      />
      <ActionRow
        actionsByLabel={{
          Backdate: () => applyEvent(backdatePurchases(dayCount)),
          Lapse: () => applyEvent(lapsePurchases(dayCount)),
        }}
      />
    </YStack>
  );
}
