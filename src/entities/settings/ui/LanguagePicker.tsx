import { useTranslation } from 'react-i18next';

import { LANGUAGES } from '@shared/lib/i18n/languages';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';
import { OptionGroup } from '@shared/ui/OptionGroup';

import { selectSettings, settingsActions } from '../model/settingsSlice';

const PREFERENCES = ['system', ...LANGUAGES] as const;

export function LanguagePicker() {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);

  return (
    <OptionGroup
      label={t('language.label')}
      options={PREFERENCES.map(value => ({
        value,
        label: t(`language.${value}`),
      }))}
      value={settings.language}
      onChange={language =>
        dispatch(settingsActions.updateSettings({ language }))
      }
    />
  );
}
