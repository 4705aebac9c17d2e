import { useState } from 'react';

import { Sheet } from '@shared/ui/Sheet';
import { Box } from '@shared/ui/Stacks';
import { Touchable } from '@shared/ui/Touchable';

import type { FakeBilling } from '../billing/createFakeBilling';
import { FakeStoreDialog } from '../billing/FakeStoreDialog';
import type { TestIdentityService } from '../identity/createTestIdentityService';
import { TestIdentitySection } from '../identity/TestIdentitySection';
import { FakeStoreSection } from './FakeStoreSection';
import { ScheduledFunctionButton } from './ScheduledFunctionButton';

const TITLE = 'Developer panel';
/** Narrower than every screen's margin, so that it covers no control. */
const HANDLE_WIDTH = 12;

type Props = { billing: FakeBilling; identity: TestIdentityService };

export function DeveloperPanel({ billing, identity }: Props) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Box role="complementary" position="absolute" top="45%" left={0}>
        <Touchable
          aria-label={TITLE}
          onPress={() => setIsOpen(true)}
          hitSlop={4}
          width={HANDLE_WIDTH}
          paddingVertical={12}
        >
          <Box
            width={6}
            height={48}
            borderTopRightRadius={6}
            borderBottomRightRadius={6}
            backgroundColor="$borderStrong"
            opacity={0.5}
          />
        </Touchable>
      </Box>
      <Sheet isOpen={isOpen} title={TITLE} onClose={() => setIsOpen(false)}>
        <TestIdentitySection identity={identity} />
        <FakeStoreSection store={billing.store} />
        <ScheduledFunctionButton />
      </Sheet>
      <FakeStoreDialog store={billing.store} />
    </>
  );
}
