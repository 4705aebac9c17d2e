import type { ReactNode } from 'react';

import type { SpaceOwnerKind } from '@abstract/spaces/types';
import { Card } from '@shared/ui/Card';
import { EmptyState } from '@shared/ui/EmptyState';
import { YStack } from '@shared/ui/Stacks';

import { SyncIllustration } from './SyncIllustration';

type Props = {
  ownerKind: SpaceOwnerKind;
  title: string;
  message: string;
  /** The controls that start this kind of sync. */
  children: ReactNode;
};

export function SyncIntroCard({ ownerKind, title, message, children }: Props) {
  return (
    <Card paddingBottom={24}>
      <EmptyState
        title={title}
        message={message}
        illustration={<SyncIllustration variant={ownerKind} />}
      />
      <YStack
        alignSelf="center"
        gap={10}
        width="100%"
        maxWidth={380}
        paddingHorizontal={20}
      >
        {children}
      </YStack>
    </Card>
  );
}
