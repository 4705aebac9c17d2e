import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView } from 'react-native';

import { TOUCH_TARGET_SIZE } from '@shared/config/theme/metrics';

import type { Command } from '../model/searchCommands';
import { CommandRow } from './CommandRow';

export const COMMAND_LIST_ID = 'command-list';
const LEADING_ROW_COUNT = 3;

type Props = {
  commands: Command[];
  activeIndex: number;
  onSelect: (command: Command) => void;
};

export function CommandList({ commands, activeIndex, onSelect }: Props) {
  const { t } = useTranslation('canvas');
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => {
    const y = Math.max(0, activeIndex - LEADING_ROW_COUNT) * TOUCH_TARGET_SIZE;
    scrollViewRef.current?.scrollTo({ y, animated: false });
  }, [activeIndex, commands.length]);

  return (
    <ScrollView
      ref={scrollViewRef}
      id={COMMAND_LIST_ID}
      keyboardShouldPersistTaps="handled"
      {...Platform.select<object>({
        web: { role: 'listbox', 'aria-label': t('commandSearch.results') },
      })}
    >
      {commands.map((command, index) => (
        <CommandRow
          key={command.id}
          command={command}
          isActive={index === activeIndex}
          onPress={() => onSelect(command)}
        />
      ))}
    </ScrollView>
  );
}
