import { useTranslation } from 'react-i18next';

import { useServices } from '@shared/lib/store/hooks';
import { Heading } from '@shared/ui/Heading';
import { MapIllustration } from '@shared/ui/MapIllustration';
import { ScreenLayout } from '@shared/ui/ScreenLayout';
import { Section } from '@shared/ui/Section';
import { YStack } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';

import { RouteRow } from '../navigation/RouteRow';

export function AboutScreen() {
  const { t } = useTranslation(['settings', 'common']);
  const { deviceInfo } = useServices();

  return (
    <ScreenLayout title={t('common:screens.About')}>
      <YStack alignItems="center" gap={2}>
        <MapIllustration width={200} />
        <Heading level={1} aria-level={2}>
          {t('common:appName')}
        </Heading>
        <Text variant="body">{t('tagline')}</Text>
        <Text variant="secondary" userSelect="text">
          {t('version', { version: deviceInfo.appVersion })}
        </Text>
      </YStack>
      <Section>
        <RouteRow route="Privacy" icon="shield" />
        <RouteRow route="Terms" icon="file-text" />
      </Section>
      <Section>
        <RouteRow route="FontLicenses" icon="type" />
        <RouteRow route="LibraryLicenses" icon="package" />
      </Section>
    </ScreenLayout>
  );
}
