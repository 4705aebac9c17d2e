import { useTranslation } from 'react-i18next';

import { IconButton } from '@shared/ui/IconButton';
import { TextField } from '@shared/ui/TextField';

import { createSearchInputProps } from '../lib/createSearchInputProps';

type Props = {
  query: string;
  onChange: (query: string) => void;
  onFocus: () => void;
  onBlur: () => void;
};

export function SearchField({ query, onChange, ...focusProps }: Props) {
  const { t } = useTranslation('search');
  const clearQuery = () => onChange('');

  return (
    <TextField
      {...createSearchInputProps({ Escape: clearQuery })}
      {...focusProps}
      label={t('searchMaps')}
      placeholder={t('searchMaps')}
      isLabelHidden
      icon="search"
      value={query}
      onChangeText={onChange}
      trailing={
        query !== '' && (
          <IconButton
            icon="x"
            label={t('clear')}
            keepsFocus
            onPress={clearQuery}
          />
        )
      }
    />
  );
}
