import { useTranslation } from 'react-i18next';

import licenses from '@assets/licenses/fonts.json';

import { LicenseList } from './LicenseList';

export function FontLicensesScreen() {
  const { t } = useTranslation('common');

  return <LicenseList title={t('screens.FontLicenses')} licenses={licenses} />;
}
