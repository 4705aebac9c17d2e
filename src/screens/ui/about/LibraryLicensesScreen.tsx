import { useTranslation } from 'react-i18next';

import licenses from '@assets/licenses/libraries.json';

import { LicenseList } from './LicenseList';

export function LibraryLicensesScreen() {
  const { t } = useTranslation('common');

  return (
    <LicenseList title={t('screens.LibraryLicenses')} licenses={licenses} />
  );
}
