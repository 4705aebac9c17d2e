import { useTranslation } from 'react-i18next';

import { ChoiceList } from '@entities/sync-space/ui/ChoiceList';
import { Text } from '@shared/ui/Text';

import { answerLinkPrompt, type LinkAnswer } from '../model/promptThunks';
import { useLinkedAccountName } from '../model/useLinkedAccountName';
import type { QuestionProps } from './types';

const CHOICES = [
  { value: 'removeMaps', icon: 'scissors' },
  { value: 'keepMaps', icon: 'book-open' },
  { value: 'keepLink', icon: 'link' },
] as const;

export function LinkQuestion({
  spaceId,
  isPending,
  sendRequest,
}: QuestionProps) {
  const { t } = useTranslation('account');
  const account = useLinkedAccountName();

  return (
    <>
      <Text variant="body">{t('link.question', { account })}</Text>
      <ChoiceList<LinkAnswer>
        isPending={isPending}
        onSelect={answer => sendRequest(answerLinkPrompt(spaceId, answer))}
        choices={CHOICES.map(choice => ({
          ...choice,
          label: t(`link.${choice.value}`),
          description: t(`link.${choice.value}Description`),
        }))}
      />
    </>
  );
}
