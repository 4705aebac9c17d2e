import { useTranslation } from 'react-i18next';

import { IconButton } from '@shared/ui/IconButton';
import { Panel } from '@shared/ui/Panel';
import { Box, XStack } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';
import { TextField } from '@shared/ui/TextField';

import { createSearchInputProps } from '../lib/createSearchInputProps';
import { type FindOptions, useFindInMap } from '../model/useFindInMap';
import { DetailsMatch } from './DetailsMatch';
import { ReplaceRow } from './ReplaceRow';

type Props = FindOptions & { onClose: () => void };

export function FindBar({ onClose, ...options }: Props) {
  const { t } = useTranslation('search');
  const search = useFindInMap(options);
  const {
    query,
    activeIndex,
    matches: { length: matchCount },
    changeQuery,
    showNextMatch,
    showPreviousMatch,
  } = search;
  const activeMatch = search.matches[activeIndex];
  const statusText =
    matchCount > 0
      ? t('position', { position: activeIndex + 1, total: matchCount })
      : t('noMatches');

  return (
    <Panel padding={4} gap={4}>
      <XStack alignItems="center">
        <Box flex={1} marginRight={2}>
          <TextField
            {...createSearchInputProps({
              Escape: onClose,
              'Shift+Enter': showPreviousMatch,
              'Mod+f': showNextMatch,
            })}
            label={t('findInMap')}
            placeholder={t('findInMap')}
            isLabelHidden
            // A soft keyboard would cover the result that opened the map.
            autoFocus={!options.initialQuery}
            blurOnSubmit={false}
            value={query}
            onChangeText={changeQuery}
            onSubmitEditing={showNextMatch}
            trailing={
              <Text role="status" variant="caption" paddingRight={8}>
                {query.trim() && statusText}
              </Text>
            }
          />
        </Box>
        <IconButton
          icon="chevron-up"
          label={t('previous')}
          isDisabled={matchCount === 0}
          keepsFocus
          onPress={showPreviousMatch}
        />
        <IconButton
          icon="chevron-down"
          label={t('next')}
          isDisabled={matchCount === 0}
          keepsFocus
          onPress={showNextMatch}
        />
        <IconButton icon="x" label={t('close')} onPress={onClose} />
      </XStack>
      <ReplaceRow search={search} onClose={onClose} />
      {activeMatch?.element.field === 'details' && (
        <DetailsMatch match={activeMatch} query={query} />
      )}
    </Panel>
  );
}
