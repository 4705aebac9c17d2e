import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputKeyPressEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWideLayout } from '@shared/lib/hooks/useIsWideLayout';
import { isComposingKey } from '@shared/lib/keyboard/isComposingKey';
import { Overlay } from '@shared/ui/Overlay';
import { Panel } from '@shared/ui/Panel';
import { Text } from '@shared/ui/Text';
import { TextField } from '@shared/ui/TextField';

import { type Command, searchCommands } from '../model/searchCommands';
import { useCommands } from '../model/useCommands';
import { COMMAND_LIST_ID, CommandList } from './CommandList';
import { getCommandElementId } from './CommandRow';

const INDEX_STEPS: Partial<Record<string, number>> = {
  ArrowUp: -1,
  ArrowDown: 1,
};

type Props = { onClose: () => void };

export function CommandSearch({ onClose }: Props) {
  const { t } = useTranslation('canvas');
  const safeArea = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const [{ query, index }, setInput] = useState({ query: '', index: 0 });
  const commands = searchCommands(useCommands(), query);
  const activeCommand = commands[index];

  // Runs after the closed overlay has restored the focus. A timer would let the
  // next keystroke reach the map before the command.
  const pendingCommandRef = useRef<Command>(null);
  useEffect(
    () => () => void Promise.resolve().then(pendingCommandRef.current?.run),
    [],
  );

  const runCommand = (command: Command | undefined) => {
    if (command && !command.isDisabled) {
      pendingCommandRef.current = command;
      onClose();
    }
  };
  const handleKeyPress = (event: TextInputKeyPressEvent) => {
    const step = INDEX_STEPS[event.nativeEvent.key];
    if (step && commands.length > 0 && !isComposingKey(event.nativeEvent)) {
      event.preventDefault();
      setInput({
        query,
        index: (index + step + commands.length) % commands.length,
      });
    }
  };

  return (
    <Overlay
      isOpen
      isDimmed
      label={t('commandSearch.title')}
      onClose={onClose}
      alignItems="center"
      padding={12}
      paddingTop={safeArea.top + (isWide ? 96 : 12)}
    >
      <Panel
        width="100%"
        maxWidth={560}
        maxHeight={444}
        flexShrink={1}
        padding={8}
        gap={6}
      >
        <TextField
          label={t('commandSearch.title')}
          isLabelHidden
          icon="search"
          placeholder={t('commandSearch.placeholder')}
          role="combobox"
          aria-expanded={commands.length > 0}
          aria-controls={COMMAND_LIST_ID}
          aria-activedescendant={
            activeCommand && getCommandElementId(activeCommand)
          }
          autoFocus
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="go"
          blurOnSubmit={false}
          value={query}
          onChangeText={text => setInput({ query: text, index: 0 })}
          onKeyPress={handleKeyPress}
          onSubmitEditing={() => runCommand(activeCommand)}
        />
        {commands.length > 0 ? (
          <CommandList
            commands={commands}
            activeIndex={index}
            onSelect={runCommand}
          />
        ) : (
          <Text role="status" variant="secondary" padding={12}>
            {t('commandSearch.empty')}
          </Text>
        )}
      </Panel>
    </Overlay>
  );
}
