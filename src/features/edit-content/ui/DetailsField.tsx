import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, useWindowDimensions } from 'react-native';

import { MAX_DETAILS_LENGTH } from '@abstract/records/limits';
import type { NodeRecord } from '@abstract/records/types';
import { setNodeDetails } from '@entities/map/model/commands/contentCommands';
import { executeCommand } from '@entities/map/model/executeCommand';
import { useDraftProtection } from '@entities/map/model/useDraftProtection';
import { createId } from '@shared/lib/createId';
import { useIsWideLayout } from '@shared/lib/hooks/useIsWideLayout';
import { useAppDispatch } from '@shared/lib/store/hooks';
import { describeTextChange } from '@shared/lib/text/describeTextChange';
import type { TextRange } from '@shared/lib/text/findInsertedRange';
import { focusRange } from '@shared/lib/text/textCaret';
import { LengthCounter } from '@shared/ui/LengthCounter';
import { YStack } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';
import { TextField } from '@shared/ui/TextField';

/** Parts of the window height. On a phone the field must fit above the keyboard. */
const HEIGHT_RATIOS = { wide: 0.45, narrow: 0.26 };

export type DetailsFieldProps = {
  record: NodeRecord;
  selectedRange?: TextRange;
};

/** Stores each keystroke. The typing of one visit is one undo step. */
export function DetailsField({
  record: { id, text, details = '' },
  selectedRange = { start: details.length, end: details.length },
}: DetailsFieldProps) {
  const { t } = useTranslation('content');
  const dispatch = useAppDispatch();
  const inputRef = useRef<TextInput>(null);
  const [historyKey] = useState(createId);
  const [initialRange] = useState(selectedRange);
  const [isTruncated, setIsTruncated] = useState(false);
  const heightRatio = HEIGHT_RATIOS[useIsWideLayout() ? 'wide' : 'narrow'];
  const height = Math.round(useWindowDimensions().height * heightRatio);
  useDraftProtection({ kind: 'node', id });

  useEffect(() => {
    if (inputRef.current) {
      focusRange(inputRef.current, initialRange);
    }
  }, [initialRange]);

  const handleTextChange = (inputText: string) => {
    const isTooLong = inputText.length > MAX_DETAILS_LENGTH;
    const fittingText = isTooLong
      ? describeTextChange(details, inputText, MAX_DETAILS_LENGTH).text
      : inputText;
    setIsTruncated(isTooLong);
    dispatch(executeCommand(setNodeDetails(id, fittingText), historyKey));
  };

  return (
    <YStack gap={8}>
      {text !== '' && (
        <Text variant="secondary" numberOfLines={2}>
          {text}
        </Text>
      )}
      <TextField
        ref={inputRef}
        label={t('actions.details')}
        isLabelHidden
        placeholder={t('details.placeholder')}
        autoFocus
        multiline
        value={details}
        error={
          isTruncated
            ? t('details.tooLong', { maxLength: MAX_DETAILS_LENGTH })
            : null
        }
        onChangeText={handleTextChange}
        style={{
          height,
          paddingVertical: 10,
          lineHeight: 23,
          verticalAlign: 'top',
        }}
      />
      <LengthCounter
        length={details.length}
        maxLength={MAX_DETAILS_LENGTH}
        alignSelf="flex-end"
      />
    </YStack>
  );
}
