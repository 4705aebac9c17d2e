import { useState } from 'react';
import { FlatList } from 'react-native';

import { Card } from '@shared/ui/Card';
import { Divider } from '@shared/ui/Divider';
import { ListRow } from '@shared/ui/ListRow';
import { ScreenLayout } from '@shared/ui/ScreenLayout';
import { Sheet } from '@shared/ui/Sheet';
import { Text } from '@shared/ui/Text';

import type { License } from './types';

type Props = { title: string; licenses: License[] };

export function LicenseList({ title, licenses }: Props) {
  const [openLicense, setOpenLicense] = useState<License | null>(null);

  return (
    <ScreenLayout title={title} isScrollable={false}>
      <Card flexShrink={1} margin={16} marginTop={8} overflow="hidden">
        <FlatList
          data={licenses}
          initialNumToRender={16}
          keyExtractor={license => license.name}
          renderItem={({ item: license, index }) => (
            <>
              {index > 0 && <Divider />}
              <ListRow
                title={license.name}
                description={license.summary}
                hasChevron={license.text !== ''}
                onPress={
                  license.text ? () => setOpenLicense(license) : undefined
                }
              />
            </>
          )}
        />
      </Card>
      {openLicense && (
        <Sheet
          isOpen
          title={openLicense.name}
          onClose={() => setOpenLicense(null)}
        >
          <Text variant="secondary" color="$text" userSelect="text">
            {openLicense.text}
          </Text>
        </Sheet>
      )}
    </ScreenLayout>
  );
}
