import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { normalizePairCode } from '@abstract/spaces/pairCode';
import { selectMapSummaries } from '@entities/map/model/librarySlice';
import type { JoinMode } from '@entities/sync-space/model/types';
import { useSessionRequest } from '@entities/sync-space/model/useSessionRequest';
import { JoinModeChoices } from '@entities/sync-space/ui/JoinModeChoices';
import { useAppSelector } from '@shared/lib/store/hooks';
import { Banner } from '@shared/ui/Banner';
import { Button } from '@shared/ui/Button';
import { Dialog } from '@shared/ui/Dialog';
import { TextField } from '@shared/ui/TextField';

import { findCodeInputError } from '../lib/findCodeInputError';
import { detectSubstitution } from '../model/detectSubstitution';
import { redeemPairCode } from '../model/pairingThunks';

type Props = { onClose: () => void };

/** Takes a code, then asks merge or replace before the code is consumed. */
export function EnterCodeDialog({ onClose }: Props) {
  const { t } = useTranslation(['sync', 'common']);
  const mapCount = useAppSelector(selectMapSummaries).length;
  const [input, setInput] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [question, setQuestion] = useState<{ hasSubstitution: boolean }>();
  const { isPending, sendRequest } = useSessionRequest(message => {
    setErrorMessage(message);
    setQuestion(undefined);
  });
  const code = normalizePairCode(input);

  function redeemCode(mode: JoinMode) {
    sendRequest(redeemPairCode(code, mode), onClose);
  }

  function submitCode() {
    const inputError = findCodeInputError(code);
    setErrorMessage(inputError && t(`errors.${inputError}`));
    if (inputError || isPending) {
      return;
    }
    if (mapCount === 0) {
      redeemCode('merge');
    } else {
      sendRequest(detectSubstitution(), hasSubstitution =>
        setQuestion({ hasSubstitution }),
      );
    }
  }

  // A request that was sent cannot be cancelled.
  const cancelEntry = isPending ? null : onClose;
  const cancelButton = cancelEntry && (
    <Button variant="ghost" label={t('common:cancel')} onPress={cancelEntry} />
  );

  return question ? (
    <Dialog
      isOpen
      title={t('join.title')}
      closesOnBackdrop={false}
      message={t('join.pairMessage', { count: mapCount })}
      actions={cancelButton}
      onClose={cancelEntry}
    >
      {question.hasSubstitution && (
        <Banner tone="warning" message={t('substitution.mergeMessage')} />
      )}
      <JoinModeChoices isPending={isPending} onSelect={redeemCode} />
    </Dialog>
  ) : (
    <Dialog
      isOpen
      title={t('pairing.enterCode')}
      closesOnBackdrop={input === ''}
      actions={
        <>
          {cancelButton}
          <Button
            label={t('pairing.link')}
            isLoading={isPending}
            onPress={submitCode}
          />
        </>
      }
      onClose={cancelEntry}
    >
      <TextField
        label={t('code.label')}
        hint={t('pairing.codeHint')}
        error={errorMessage}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        keyboardType="ascii-capable"
        enterKeyHint="go"
        blurOnSubmit={false}
        style={styles.input}
        value={input}
        onChangeText={text => {
          setInput(text);
          setErrorMessage(null);
        }}
        onSubmitEditing={submitCode}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 56,
    fontSize: 24,
    fontWeight: '600',
    letterSpacing: 3,
    textAlign: 'center',
    // A hardware keyboard ignores `autoCapitalize`.
    textTransform: Platform.OS === 'web' ? 'uppercase' : 'none',
  },
});
