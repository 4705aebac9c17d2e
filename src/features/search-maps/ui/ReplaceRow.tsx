import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '@shared/lib/store/hooks';
import { Button } from '@shared/ui/Button';
import { Box, XStack } from '@shared/ui/Stacks';
import { TextField } from '@shared/ui/TextField';

import { createSearchInputProps } from '../lib/createSearchInputProps';
import { foldText } from '../lib/foldText';
import { replaceAllText, replaceText } from '../model/replaceText';
import type { useFindInMap } from '../model/useFindInMap';

type Props = { search: ReturnType<typeof useFindInMap>; onClose: () => void };

export function ReplaceRow({ search, onClose }: Props) {
  const { t } = useTranslation('search');
  const dispatch = useAppDispatch();
  const [replacement, setReplacement] = useState('');
  const { query, matches, activeIndex, activateMatch } = search;

  if (!query.trim()) {
    return null;
  }
  // Find also lists texts that have the words of `query` in another order.
  const foldedQuery = foldText(query);
  const targets = matches.filter(
    ({ element, foldedText }) =>
      element.field !== 'linkUrl' && foldedText.includes(foldedQuery),
  );
  const buttonProps = {
    keepsFocus: true,
    variant: 'ghost',
    paddingHorizontal: 8,
    isDisabled: targets.length === 0,
  } as const;

  /** Replaces only in a match that is shown, and then shows the next. */
  const replaceActiveMatch = () => {
    const index = targets.findIndex(match => match === matches[activeIndex]);
    const element = targets[index]?.element;
    if (
      !element ||
      dispatch(replaceText([element], query, replacement)).isApplied
    ) {
      activateMatch(targets[index + 1] ?? targets[0]);
    }
  };

  return (
    <XStack alignItems="center" gap={2}>
      <Box flex={1}>
        <TextField
          {...createSearchInputProps({ Escape: onClose })}
          role={undefined}
          enterKeyHint="done"
          label={t('replaceWith')}
          placeholder={t('replacementPlaceholder')}
          isLabelHidden
          blurOnSubmit={false}
          value={replacement}
          onChangeText={setReplacement}
          onSubmitEditing={replaceActiveMatch}
        />
      </Box>
      <Button
        {...buttonProps}
        label={t('replace')}
        onPress={replaceActiveMatch}
      />
      <Button
        {...buttonProps}
        label={t('replaceAll')}
        isRepeatable={false}
        onPress={() =>
          dispatch(
            replaceAllText(
              targets.map(({ element }) => element),
              query,
              replacement,
            ),
          )
        }
      />
    </XStack>
  );
}
