import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@shared/config/routes';
import { Card } from '@shared/ui/Card';
import { Heading } from '@shared/ui/Heading';
import { ScreenLayout } from '@shared/ui/ScreenLayout';
import { YStack } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';

export function PolicyScreen({ route }: ScreenProps<'Privacy' | 'Terms'>) {
  const { t } = useTranslation(['settings', 'common']);
  const sections: Record<string, { title: string; text: string }> = t(
    route.name === 'Privacy' ? 'privacy' : 'terms',
    { returnObjects: true },
  );

  return (
    <ScreenLayout title={t(`common:screens.${route.name}`)}>
      <Card gap={22} padding={20}>
        {Object.entries(sections).map(([key, { title, text }]) => (
          <YStack key={key} gap={4}>
            <Heading level={3} aria-level={2}>
              {title}
            </Heading>
            <Text variant="paragraph" userSelect="text">
              {text}
            </Text>
          </YStack>
        ))}
      </Card>
    </ScreenLayout>
  );
}
