import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  selectMembership,
  selectPairCode,
} from '@entities/sync-space/model/selectors';
import { SyncIntroCard } from '@entities/sync-space/ui/SyncIntroCard';
import { SyncStatusSection } from '@entities/sync-space/ui/SyncStatusSection';
import { useAppSelector } from '@shared/lib/store/hooks';
import { Section } from '@shared/ui/Section';
import { YStack } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';

import { selectPairingStage } from '../model/selectors';
import { EnterCodeDialog } from './EnterCodeDialog';
import { PairCodeCard } from './PairCodeCard';
import { PairingButtons } from './PairingButtons';

export function PairingPanel() {
  const { t } = useTranslation('sync');
  const stage = useAppSelector(selectPairingStage);
  const pairCode = useAppSelector(selectPairCode);
  const spaceId = useAppSelector(selectMembership)?.spaceId;
  const [codeEntry, setCodeEntry] = useState<{ spaceId?: string } | null>(null);
  const openCodeEntry = () => setCodeEntry({ spaceId });

  // A pairing that the dialog reported as failed can still be recovered.
  if (codeEntry && spaceId && spaceId !== codeEntry.spaceId) {
    setCodeEntry(null);
  }

  return (
    <>
      {stage === 'off' && (
        <SyncIntroCard
          ownerKind="pair"
          title={t('intro.title')}
          message={t('intro.message')}
        >
          <PairingButtons onEnterCode={openCodeEntry} />
        </SyncIntroCard>
      )}
      {pairCode && (
        <PairCodeCard pairCode={pairCode} onEnterCode={openCodeEntry} />
      )}
      <SyncStatusSection />
      {(stage === 'unpaired' || stage === 'lapsed') && (
        <Section title={t(`pairing.${stage}Title`)}>
          <YStack gap={10} padding={16}>
            <Text variant="secondary" marginBottom={4}>
              {t(`pairing.${stage}Message`)}
            </Text>
            <PairingButtons onEnterCode={openCodeEntry} />
          </YStack>
        </Section>
      )}
      {codeEntry && <EnterCodeDialog onClose={() => setCodeEntry(null)} />}
    </>
  );
}
