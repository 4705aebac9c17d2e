import { lazy, Suspense } from 'react';

import { useAppSelector } from '@shared/lib/store/hooks';

import { selectVisiblePrompt } from '../model/accountSetupSlice';

const AccountSetupDialog = lazy(async () => ({
  default: (await import('./AccountSetupDialog')).AccountSetupDialog,
}));

/** Asks the questions that lead to an account space, over any screen. */
export function AccountDialogHost() {
  const prompt = useAppSelector(selectVisiblePrompt);

  return (
    prompt && (
      <Suspense>
        <AccountSetupDialog prompt={prompt} />
      </Suspense>
    )
  );
}
