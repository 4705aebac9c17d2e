import { useTranslation } from 'react-i18next';

import { useSessionRequest } from '@entities/sync-space/model/useSessionRequest';
import { useAppDispatch } from '@shared/lib/store/hooks';
import { Button } from '@shared/ui/Button';
import { Dialog } from '@shared/ui/Dialog';

import {
  accountSetupActions,
  type SetupPrompt,
} from '../model/accountSetupSlice';
import { JoinQuestion } from './JoinQuestion';
import { LinkQuestion } from './LinkQuestion';
import { UpgradeQuestion } from './UpgradeQuestion';

const QUESTIONS = {
  join: { titleKey: 'sync:join.title', Question: JoinQuestion },
  pair: { titleKey: 'sync:join.title', Question: JoinQuestion },
  move: { titleKey: 'upgrade.title', Question: JoinQuestion },
  upgrade: { titleKey: 'upgrade.title', Question: UpgradeQuestion },
  link: { titleKey: 'link.title', Question: LinkQuestion },
} as const;

type Props = { prompt: SetupPrompt };

export function AccountSetupDialog({ prompt }: Props) {
  const { t } = useTranslation(['account', 'sync']);
  const dispatch = useAppDispatch();
  const deferPrompt = () => dispatch(accountSetupActions.deferPrompt());
  const request = useSessionRequest();
  const { titleKey, Question } = QUESTIONS[prompt.kind];

  return (
    <Dialog
      isOpen
      isNotice
      title={t(titleKey)}
      actions={
        !request.isPending && (
          <Button variant="ghost" label={t('notNow')} onPress={deferPrompt} />
        )
      }
      onClose={request.isPending ? null : deferPrompt}
    >
      <Question {...prompt} {...request} />
    </Dialog>
  );
}
