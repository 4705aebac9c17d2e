import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MARKER_COLORS } from '@abstract/records/constants';
import { MAX_NOTEBOOK_NAME_LENGTH } from '@abstract/records/limits';
import {
  findNotebook,
  normalizeNotebookName,
  type Notebook,
} from '@entities/map/lib/notebooks';
import { selectNotebooks } from '@entities/map/model/notebookSelectors';
import { MARKER_COLOR_VALUES } from '@shared/config/mapColors';
import { useTextDraft } from '@shared/lib/hooks/useTextDraft';
import { useAppSelector } from '@shared/lib/store/hooks';
import { ColorSwatch } from '@shared/ui/ColorSwatch';
import { Dialog } from '@shared/ui/Dialog';
import { FormActions } from '@shared/ui/FormActions';
import { RadioGroup } from '@shared/ui/RadioGroup';
import { Text } from '@shared/ui/Text';
import { TextField } from '@shared/ui/TextField';

/** Two rows of six swatches. */
const SWATCH_GROUP_WIDTH = 300;

type Props = {
  title: string;
  submitLabel: string;
  initialValue: Notebook;
  /** A soft keyboard would cover the colours. */
  focusesName?: boolean;
  onSubmit: (notebook: Notebook) => void;
  onClose: () => void;
};

export function NotebookDialog({
  title,
  submitLabel,
  initialValue,
  focusesName = true,
  onSubmit,
  onClose,
}: Props) {
  const { t } = useTranslation(['library', 'common']);
  const notebooks = useAppSelector(selectNotebooks);
  const { draft, isUnchanged, setError, fieldProps } = useTextDraft(
    initialValue.name,
  );
  const [color, setColor] = useState(initialValue.color);

  const submitNotebook = () => {
    const name = normalizeNotebookName(draft);
    const otherNotebooks = notebooks.filter(
      other => other.name !== initialValue.name,
    );
    if (!name) {
      setError(t('notebooks.emptyError'));
    } else if (name.length > MAX_NOTEBOOK_NAME_LENGTH) {
      setError(
        t('notebooks.lengthError', { maxLength: MAX_NOTEBOOK_NAME_LENGTH }),
      );
    } else if (
      name !== initialValue.name &&
      findNotebook(otherNotebooks, name)
    ) {
      setError(t('notebooks.duplicateError'));
    } else {
      onSubmit({ name, color });
    }
  };

  return (
    <Dialog
      isOpen
      title={title}
      closesOnBackdrop={isUnchanged}
      onClose={onClose}
      actions={
        <FormActions
          submitLabel={submitLabel}
          onSubmit={submitNotebook}
          onCancel={onClose}
        />
      }
    >
      <TextField
        {...fieldProps}
        label={t('notebooks.name')}
        autoFocus={focusesName}
        onSubmitEditing={submitNotebook}
      />
      <Text variant="label" marginBottom={-6}>
        {t('notebooks.color')}
      </Text>
      <RadioGroup
        label={t('notebooks.color')}
        maxWidth={SWATCH_GROUP_WIDTH}
        marginLeft={-6}
        marginRight={-18}
      >
        {MARKER_COLORS.map(option => (
          <ColorSwatch
            key={option}
            color={MARKER_COLOR_VALUES[option]}
            label={t(`common:colors.${option}`)}
            isSelected={option === color}
            {...(!focusesName &&
              option === initialValue.color && { autoFocus: true })}
            onPress={() => setColor(option)}
          />
        ))}
      </RadioGroup>
    </Dialog>
  );
}
