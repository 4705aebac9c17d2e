import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '@shared/lib/store/hooks';
import { Button } from '@shared/ui/Button';
import { Dialog } from '@shared/ui/Dialog';

import {
  accountSetupActions,
  type SetupPrompt,
} from '../model/accountSetupSlice';
import { JoinQuestion } from './JoinQuestion';
import { UpgradeQuestion } from './UpgradeQuestion';

type Props = { prompt: SetupPrompt };

export function AccountSetupDialog({ prompt: { kind, spaceId } }: Props) {
  const { t } = useTranslation(['account', 'sync']);
  const dispatch = useAppDispatch();
  const deferPrompt = () => dispatch(accountSetupActions.deferPrompt());
  const Question = kind === 'join' ? JoinQuestion : UpgradeQuestion;

  return (
    <Dialog
      isOpen
      title={kind === 'join' ? t('sync:join.title') : t('upgrade.title')}
      actions={
        <Button variant="ghost" label={t('notNow')} onPress={deferPrompt} />
      }
      onClose={deferPrompt}
    >
      <Question spaceId={spaceId} />
    </Dialog>
  );
}
